import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar, ListGroup, ListRow } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { Order } from '../../../shared/api/generatedApi';
import {
  formatOtherParty,
  ORDER_STATUS_LABELS,
} from '../../../shared/utils/orderLabels';
import { OrderLines } from '../../elements/orders/OrderLines';
import { PriceBreakdown } from '../../elements/orders/PriceBreakdown';
import { StatusCard } from '../../elements/orders/StatusCard';
import { ReviewCard } from '../../elements/ReviewCard';
import { CancelOrderRow } from './CancelOrderRow';
import { OrderTimeline } from './OrderTimeline';
import { ShippingDetails } from './ShippingDetails';

function getTotalLabel({ role, status }: Order): string {
  if (status === 'cancelled' || status === 'refunded') {
    return role === 'buyer' ? 'Your refund' : 'Not paid out';
  }

  return role === 'buyer' ? 'Total' : 'You get';
}

export function OrderDetails({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const { otherParty, nextStep, role } = order;

  return (
    <>
      <StatusCard
        statusLabel={ORDER_STATUS_LABELS[order.status]}
        title={nextStep.title}
        body={nextStep.body}
        deadlineText={nextStep.deadlineText}
      />
      <OrderLines
        lines={order.items}
        partyText={formatOtherParty(order)}
        onPressLine={itemId => navigation.navigate('ItemDetail', { itemId })}
      />
      {order.reviews.map(review => (
        <ReviewCard
          key={review.id}
          review={{
            ...review,
            author: review.authorId === account.id ? account : otherParty,
            authorRole: review.authorId === order.buyerId ? 'buyer' : 'seller',
          }}
        />
      ))}
      <OrderTimeline order={order} />
      <ShippingDetails order={order} />
      <PriceBreakdown
        amounts={order}
        itemCount={order.items.length}
        role={role}
        totalLabel={getTotalLabel(order)}
      />
      {otherParty.deletedAt === null && (
        <ListGroup>
          <ListRow
            leading={
              <Avatar
                name={otherParty.username}
                imageUrl={otherParty.avatarUrl}
                size={36}
              />
            }
            title={otherParty.username}
            subtitle={role === 'buyer' ? 'Your seller' : 'Your buyer'}
            onPress={() =>
              navigation.navigate('Profile', { userId: otherParty.id })
            }
          />
        </ListGroup>
      )}
      <CancelOrderRow order={order} />
    </>
  );
}
