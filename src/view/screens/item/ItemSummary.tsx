import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import {
  Chip,
  Column,
  Row,
  Sheet,
  SPACING,
  Tag,
  Text,
  type Tone,
  useSheet,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { DisplayStatus, Item } from '../../../shared/api/generatedApi';
import {
  CONDITION_LABELS,
  formatSize,
  ITEM_STATUS_LABELS,
} from '../../../shared/utils/itemLabels';
import { formatPrice } from '../../../shared/utils/price';
import { joinDetails } from '../../../shared/utils/text';
import { PriceBreakdown } from '../../elements/orders/PriceBreakdown';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  active: 'success',
  paused: 'neutral',
  reserved: 'warning',
  sold: 'neutral',
  removed: 'danger',
};

export function ItemSummary({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const priceSheet = useSheet();
  const isOwnItem = item.sellerId === useAccount().id;
  const { brand, displayStatus } = item;
  const details = joinDetails([
    formatSize(item.size),
    item.condition && CONDITION_LABELS[item.condition],
  ]);

  return (
    <Column gap="xs">
      {(isOwnItem || displayStatus !== 'active') && (
        <Tag
          label={ITEM_STATUS_LABELS[displayStatus]}
          tone={STATUS_TONES[displayStatus]}
        />
      )}
      <Text role="heading" variant="title">
        {item.title}
      </Text>
      {Boolean(brand || details) && (
        <Text variant="detail" color="textSecondary">
          {brand ? (
            <Text
              role="link"
              variant="label"
              color="link"
              onPress={() =>
                navigation.navigate(
                  'Tabs',
                  { screen: 'Search', params: { brand } },
                  { pop: true },
                )
              }
            >
              {brand}
            </Text>
          ) : null}
          {brand && details ? ` · ${details}` : details}
        </Text>
      )}
      <Row isWrapping style={{ columnGap: SPACING.md }}>
        <Text variant="title">{formatPrice(item.priceMinor)}</Text>
        <Chip
          variant="tinted"
          icon={ShieldCheck}
          label={`${formatPrice(item.totalMinor)} delivered`}
          onPress={priceSheet.open}
        />
      </Row>
      <Sheet {...priceSheet} title="What a buyer pays">
        <PriceBreakdown
          amounts={{ ...item, itemMinor: item.priceMinor, discountMinor: 0 }}
          itemCount={1}
          role="buyer"
        />
      </Sheet>
    </Column>
  );
}
