import type { ReactElement } from 'react';
import { Button, useSheet } from '../../../design-system';
import {
  type ThreadDetail,
  useReserveForBuyerMutation,
  useUnreserveItemMutation,
} from '../../../shared/api/generatedApi';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';

/** Lets the seller reserve the item for this thread's buyer, or undo that. */
export function ReservationButton({
  thread,
}: {
  thread: ThreadDetail;
}): ReactElement {
  const reserveSheet = useSheet();
  const unreserveSheet = useSheet();
  const [reserveForBuyer] = useReserveForBuyerMutation();
  const [unreserveItem] = useUnreserveItemMutation();
  const { isReservedForBuyer, otherUser } = thread;

  return (
    <>
      <Button
        label={isReservedForBuyer ? 'Unreserve' : 'Reserve'}
        variant="secondary"
        size="small"
        onPress={isReservedForBuyer ? unreserveSheet.open : reserveSheet.open}
      />
      <ConfirmRequestSheet
        {...reserveSheet}
        title="Reserve this item?"
        message={`Only ${otherUser.username} will be able to buy it, until you undo this.`}
        confirmLabel={`Reserve for ${otherUser.username}`}
        sendRequest={() => reserveForBuyer({ id: thread.id }).unwrap()}
      />
      <ConfirmRequestSheet
        {...unreserveSheet}
        title="Put it back on sale?"
        message="Anyone will be able to find and buy this item again."
        confirmLabel="Put back on sale"
        sendRequest={() => unreserveItem({ id: thread.itemId }).unwrap()}
      />
    </>
  );
}
