import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { IconButton, useSheet } from '../../../design-system';
import type { ItemDetail } from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';
import { ShareSheet } from '../../elements/ShareSheet';

export function ShareButton({ item }: { item: ItemDetail }): ReactElement {
  const sheet = useSheet();
  const message = `${item.title}, ${formatPrice(item.totalMinor)} delivered on Rehang`;

  return (
    <>
      <IconButton
        icon={Share}
        accessibilityLabel="Share"
        variant="photo"
        onPress={sheet.open}
      />
      <ShareSheet
        {...sheet}
        title="Share this item"
        link={{ message, url: item.shareUrl }}
      />
    </>
  );
}
