import type { ReactElement } from 'react';
import { Row, Text } from '../../design-system';
import type { Item } from '../../shared/api/generatedApi';
import { formatPrice, formatShortPrice } from '../../shared/utils/price';

/** UK law requires the total with all mandatory fees wherever a buyer sees a price. */
export function PriceLine({
  item,
}: {
  item: Pick<Item, 'priceMinor' | 'totalMinor'>;
}): ReactElement {
  return (
    <Row align="baseline" isWrapping style={{ columnGap: 6 }}>
      <Text weight="bold">{formatShortPrice(item.priceMinor)}</Text>
      <Text variant="footnote" weight="semibold" color="link">
        {formatPrice(item.totalMinor)} delivered
      </Text>
    </Row>
  );
}
