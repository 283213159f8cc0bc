import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  Icon,
  Row,
  SPACING,
  Tag,
  Text,
  type Tone,
  Touchable,
} from '../../../design-system';
import type { Order, OrderStatus } from '../../../shared/api/generatedApi';
import { formatDay, formatDayAndTime } from '../../../shared/utils/dates';
import {
  formatOrderTitle,
  formatOtherParty,
  ORDER_STATUS_LABELS,
} from '../../../shared/utils/orderLabels';
import { formatPrice } from '../../../shared/utils/price';
import { joinDetails } from '../../../shared/utils/text';
import { Thumbnail } from '../../elements/PhotoView';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  paid: 'info',
  label_created: 'info',
  shipped: 'info',
  delivered: 'success',
  completed: 'success',
  disputed: 'warning',
  refunded: 'neutral',
  cancelled: 'neutral',
};

function NextStepLine({ order }: { order: Order }): ReactElement {
  const { title, deadlineAt } = order.nextStep;

  return (
    <Row gap="sm" isWrapping justify="space-between">
      <Text variant="label" color="link">
        {title}
      </Text>
      {deadlineAt !== null && (
        <Row gap="xs">
          <Icon icon={Clock} size={14} color="warning" />
          <Text variant="caption" weight="medium" color="warning">
            Due {formatDayAndTime(deadlineAt)}
          </Text>
        </Row>
      )}
    </Row>
  );
}

export function OrderRow({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const { id, items, role, status } = order;

  return (
    <Touchable
      onPress={() => navigation.navigate('OrderDetail', { orderId: id })}
      style={styles.row}
    >
      <Card style={styles.card}>
        <Row gap="md">
          <Thumbnail photo={items[0]?.photos[0]} size={72} />
          <Column isFlexible gap="xs">
            <Column>
              <Text weight="bold" numberOfLines={2}>
                {formatOrderTitle(items)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {joinDetails([
                  formatDay(order.paidAt),
                  formatOtherParty(order),
                ])}
              </Text>
            </Column>
            <Row gap="sm" justify="space-between" isWrapping>
              <Tag
                label={ORDER_STATUS_LABELS[status]}
                tone={STATUS_TONES[status]}
              />
              <Text variant="label" weight="bold">
                {formatPrice(
                  role === 'buyer' ? order.totalMinor : order.itemMinor,
                )}
              </Text>
            </Row>
          </Column>
        </Row>
        {order.isActionNeeded && (
          <>
            <Divider />
            <NextStepLine order={order} />
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.md },
  card: { padding: SPACING.md },
});
