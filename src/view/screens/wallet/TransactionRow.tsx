import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ColorRole,
  IconTile,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import type { WalletTransaction } from '../../../shared/api/generatedApi';
import { formatDay } from '../../../shared/utils/dates';
import { formatPrice } from '../../../shared/utils/price';
import { Thumbnail } from '../../elements/PhotoView';
import { SplitRow } from '../../elements/SplitRow';

const THUMBNAIL_SIZE = 44;

/** A transaction without a sign was undone, and left the balances as they were. */
const APPEARANCES: Record<
  WalletTransaction['status'],
  { label: string; color: ColorRole; sign?: string }
> = {
  sale_pending: { label: 'Pending', color: 'textTertiary', sign: '+' },
  sale_released: { label: 'Released', color: 'success', sign: '+' },
  sale_refunded: { label: 'Refunded', color: 'textTertiary' },
  withdrawal_pending: { label: 'On its way', color: 'text', sign: '−' },
  withdrawal_paid: { label: 'Paid', color: 'text', sign: '−' },
  withdrawal_failed: { label: 'Returned', color: 'textTertiary' },
};

export function TransactionRow({
  transaction: { status, title, photo, orderId, amountMinor, createdAt },
}: {
  transaction: WalletTransaction;
}): ReactElement {
  const navigation = useNavigation();
  const { label, color, sign } = APPEARANCES[status];
  // The month's heading already names an earlier year.
  const day = isThisYear(createdAt)
    ? formatDay(createdAt)
    : format(createdAt, 'd MMM');

  const amount = (
    <Text
      variant="label"
      weight="bold"
      color={color}
      style={!sign && styles.undone}
    >
      {sign}
      {formatPrice(amountMinor)}
    </Text>
  );

  const content = (
    <>
      {orderId ? (
        <Thumbnail photo={photo} size={THUMBNAIL_SIZE} />
      ) : (
        <IconTile
          icon={Landmark}
          size={THUMBNAIL_SIZE}
          tone={status === 'withdrawal_failed' ? 'warning' : 'info'}
        />
      )}
      <SplitRow trailing={amount}>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {label} · {day}
        </Text>
      </SplitRow>
    </>
  );

  return orderId ? (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  undone: { textDecorationLine: 'line-through' },
});
