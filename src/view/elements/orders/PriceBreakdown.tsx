import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  type ColorRole,
  Divider,
  IconButton,
  Row,
  Sheet,
  SPACING,
  Text,
  useSheet,
} from '../../../design-system';
import type { Order, OrderRole } from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';

interface PriceRowProps {
  label: string;
  value: string;
  color?: ColorRole;
  children?: ReactNode;
}

function PriceRow({
  label,
  value,
  color = 'textSecondary',
  children,
}: PriceRowProps): ReactElement {
  return (
    <Row justify="space-between" gap="md">
      <Row isFlexible>
        <Text color={color}>{label}</Text>
        {children}
      </Row>
      <Text color={color}>{value}</Text>
    </Row>
  );
}

function ProtectionRow({ value }: { value: string }): ReactElement {
  const sheet = useSheet();

  return (
    <PriceRow label="Buyer protection" value={value}>
      <Row style={styles.infoButton}>
        <IconButton
          icon={Info}
          variant="plain"
          accessibilityLabel="About buyer protection"
          onPress={sheet.open}
        />
      </Row>
      <Sheet {...sheet} title="Buyer protection">
        <Text color="textSecondary">
          We hold your money until you've got your order and you're happy with
          it. If it doesn't arrive, is damaged or isn't as described, report it
          within 2 days of delivery. When a moderator upholds your report, you
          get the whole total back.
        </Text>
        <Text color="textSecondary">
          The fee is £0.70 plus 5% of the item price.
        </Text>
      </Sheet>
    </PriceRow>
  );
}

interface PriceBreakdownProps {
  amounts: Pick<
    Order,
    | 'itemMinor'
    | 'discountMinor'
    | 'shippingMinor'
    | 'protectionMinor'
    | 'totalMinor'
  >;
  itemCount: number;
  /** The buyer sees what they pay, and the seller what they earn. */
  role: OrderRole;
  totalLabel?: string;
}

export function PriceBreakdown({
  amounts,
  itemCount,
  role,
  totalLabel = 'Total',
}: PriceBreakdownProps): ReactElement {
  const { itemMinor, discountMinor, shippingMinor, totalMinor } = amounts;
  const isBuyer = role === 'buyer';

  return (
    <Card style={styles.card}>
      <PriceRow
        label={itemCount === 1 ? 'Item' : `${itemCount} items`}
        value={formatPrice(itemMinor + discountMinor)}
      />
      {discountMinor > 0 && (
        <PriceRow
          label="Bundle discount"
          value={`−${formatPrice(discountMinor)}`}
          color="success"
        />
      )}
      <PriceRow
        label="Shipping"
        value={isBuyer ? formatPrice(shippingMinor) : 'Prepaid'}
      />
      {isBuyer && (
        <ProtectionRow value={formatPrice(amounts.protectionMinor)} />
      )}
      <Divider />
      <Row justify="space-between" gap="md">
        <Text variant="heading">{totalLabel}</Text>
        <Text variant="heading" style={styles.total}>
          {formatPrice(isBuyer ? totalMinor : itemMinor)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm + 2 },
  total: { flexShrink: 0 },
  // The 44-point target must not make its row taller than the others.
  infoButton: { marginVertical: -SPACING.md, marginLeft: -SPACING.xs },
});
