import type { ReactElement } from 'react';
import { Text } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ItemDetail } from '../../../shared/api/generatedApi';

function getAdvice({ availableActions }: ItemDetail): string {
  if (availableActions.includes('edit')) {
    return 'Reconnect to change this listing.';
  }

  return availableActions.includes('buy')
    ? 'Reconnect to buy this item.'
    : 'These details may be out of date.';
}

/** Replaces the offline banner, because the photo covers the top of this screen. */
export function OfflineNote({
  item,
}: {
  item: ItemDetail;
}): ReactElement | null {
  return useIsOnline() ? null : (
    <Text role="status" variant="caption" color="warning" align="center">
      You're offline. {getAdvice(item)}
    </Text>
  );
}
