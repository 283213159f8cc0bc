import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, useSheet } from '../../../design-system';
import {
  type Order,
  useCancelOrderMutation,
} from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';

function describeCancellation(order: Order): string {
  const relistingText =
    order.items.length === 1
      ? 'the item goes back on sale'
      : 'the items go back on sale';

  if (order.role === 'buyer') {
    return `We'll refund the whole ${formatPrice(order.totalMinor)} to your card, and ${relistingText}.`;
  }

  const refundText = `We'll refund ${order.otherParty.username} in full, and ${relistingText}.`;

  return order.trackingNo === null
    ? refundText
    : `${refundText} Your postage label will stop working.`;
}

export function CancelOrderRow({ order }: { order: Order }): ReactElement {
  const sheet = useSheet();
  const [cancelOrder] = useCancelOrderMutation();

  return (
    <>
      {order.availableActions.includes('cancel') && (
        <ListGroup>
          <ListRow
            icon={CircleX}
            title="Cancel order"
            isDestructive
            onPress={sheet.open}
          />
        </ListGroup>
      )}
      {/* Stays mounted, to show the refusal when the parcel has just been scanned. */}
      <ConfirmRequestSheet
        {...sheet}
        title="Cancel this order?"
        message={describeCancellation(order)}
        confirmLabel="Cancel and refund"
        cancelLabel="Keep order"
        isDestructive
        sendRequest={() => cancelOrder({ id: order.id }).unwrap()}
      />
    </>
  );
}
