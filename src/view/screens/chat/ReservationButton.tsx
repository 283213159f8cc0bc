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

  const { label, title, message, request, sendRequest } =
    thread.isReservedForBuyer
      ? {
          label: 'Unreserve',
          title: 'Put it back on sale?',
          message: 'Anyone will be able to find and buy this item again.',
          request: unreserveRequest,
          sendRequest: () => unreserveItem({ id: thread.itemId }),
        }
      : {
          label: 'Reserve',
          title: `Reserve for ${username}?`,
          message: `Only ${username} will be able to buy this item, until you undo it.`,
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
        confirmLabel={label}
        isLoading={request.isLoading}
        error={getErrorMessage(request.error)}
        onConfirm={confirmChange}
      />
    </>
  );
}
