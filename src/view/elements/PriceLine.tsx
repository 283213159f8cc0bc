import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../design-system';
import type { Item } from '../../shared/api/generatedApi';
import { formatPrice, formatShortPrice } from '../../shared/utils/price';

interface PriceLineProps {
  item: Pick<Item, 'priceMinor' | 'totalMinor'>;
  /** Puts the total on its own line even where it would fit beside the price. */
  isStacked?: boolean;
}

/** UK law requires the total with all mandatory fees wherever a buyer sees a price. */
export function PriceLine({ item, isStacked }: PriceLineProps): ReactElement {
  return (
    <Row align="baseline" isWrapping style={styles.line}>
      <Text weight="bold" style={isStacked && styles.fullWidth}>
        {formatShortPrice(item.priceMinor)}
      </Text>
      <Text variant="footnote" weight="semibold" color="link">
        {formatPrice(item.totalMinor)} delivered
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: 6 },
  fullWidth: { width: '100%' },
});
