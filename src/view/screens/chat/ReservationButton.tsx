import type { ReactElement } from 'react';
import { Button, ConfirmSheet, useSheet } from '../../../design-system';
import { getErrorMessage } from '../../../shared/api/apiError';
import {
  type ThreadDetail,
  useReserveForBuyerMutation,
  useUnreserveItemMutation,
} from '../../../shared/api/generatedApi';

/** Lets the seller reserve the item for this thread's buyer, or undo that. */
export function ReservationButton({
  thread,
}: {
  thread: ThreadDetail;
}): ReactElement {
  const sheet = useSheet();
  const [reserveForBuyer, reserveRequest] = useReserveForBuyerMutation();
  const [unreserveItem, unreserveRequest] = useUnreserveItemMutation();
  const { username } = thread.otherUser;

  const { label, title, message, confirmLabel, request, sendRequest } =
    thread.isReservedForBuyer
      ? {
          label: 'Unreserve',
          title: 'Put it back on sale?',
          message: 'Anyone will be able to find and buy this item again.',
          confirmLabel: 'Put back on sale',
          request: unreserveRequest,
          sendRequest: () => unreserveItem({ id: thread.itemId }),
        }
      : {
          label: 'Reserve',
          title: 'Reserve this item?',
          message: `Only ${username} will be able to buy this item, until you undo it.`,
          confirmLabel: `Reserve for ${username}`,
          request: reserveRequest,
          sendRequest: () => reserveForBuyer({ id: thread.id }),
        };

  async function confirmChange(): Promise<void> {
    if (!(await sendRequest()).error) {
      sheet.onClose();
    }
  }

  return (
    <>
      <Button
        label={label}
        variant="secondary"
        size="small"
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet}
        title={title}
        message={message}
        confirmLabel={confirmLabel}
        isLoading={request.isLoading}
        error={getErrorMessage(request.error)}
        onConfirm={confirmChange}
      />
    </>
  );
}
