import type { Context } from '../../context.ts';
import { executeStatement, queryRows, sql } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { publishAfterCommit } from '../../realtime/events.ts';
import { removeMessage } from '../chat/messages.ts';
import { publishItemsChanged } from '../items/events.ts';
import { updateItemState } from '../items/queries.ts';
import { removeReview } from '../reviews/service.ts';
import { terminateShow } from '../shows/lifecycle.ts';
import type { Target } from './targets.ts';

/** A purchase that holds the item keeps its lock, and its order runs to the end. */
async function removeListing(
  context: Context,
  transaction: Transaction,
  itemId: string,
): Promise<void> {
  await updateItemState(transaction, itemId, {
    status: 'removed',
    isReservedBySeller: false,
    reservedForUserId: null,
  });
  // Lifting the seller's suspension must not restore this listing.
  await executeStatement(
    transaction,
    sql`DELETE FROM suspended_items WHERE item_id = ${itemId}`,
  );
  publishItemsChanged(context, transaction, [itemId]);
}

async function removeShowMessage(
  context: Context,
  transaction: Transaction,
  messageId: string,
): Promise<void> {
  const rows = await queryRows<{ showId: string }>(
    transaction,
    sql`UPDATE show_messages SET is_deleted = true WHERE id = ${messageId} RETURNING show_id`,
  );

  for (const { showId } of rows) {
    publishAfterCommit(context, transaction, 'show_message_deleted', {
      showId,
      messageId,
    });
  }
}

/** Idempotent. A profile has nothing to remove: its owner is suspended instead. */
export async function removeTarget(
  context: Context,
  transaction: Transaction,
  { targetType, targetId }: Target,
): Promise<void> {
  switch (targetType) {
    case 'item':
      return removeListing(context, transaction, targetId);
    case 'review':
      return removeReview(transaction, targetId, context.clock.now());
    case 'message':
      return removeMessage(context, transaction, targetId);
    case 'show':
      return terminateShow(context, transaction, targetId, 'moderator');
    case 'show_message':
      return removeShowMessage(context, transaction, targetId);
    case 'user':
      return undefined;
  }
}
