import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/errors.ts';
import { reserveItem } from '../items/service.ts';
import { createNotification } from '../notifications/service.ts';
import type { ThreadDetail } from './schemas.ts';
import { addSystemMessage } from './systemMessages.ts';
import { assertThreadWritable, isReservedForBuyer } from './threadAccess.ts';
import { getThread, getThreadItem, getThreadRow } from './threads.ts';

/** Reserves the thread's item for the thread's buyer, and tells that buyer. */
export async function reserveForBuyer(
  context: Context,
  userId: string,
  threadId: string,
): Promise<ThreadDetail> {
  const thread = await getThreadRow(context, userId, threadId);
  const { itemId, buyerId, sellerId } = thread;

  if (userId !== sellerId) {
    throw new ApiError(
      403,
      'not_seller',
      'Only the seller can reserve an item.',
    );
  }

  await assertThreadWritable(context.pool, thread);
  const item = await getThreadItem(context.pool, itemId);

  if (!isReservedForBuyer(item, buyerId)) {
    await reserveItem(context, sellerId, itemId, buyerId);
    await withTransaction(context.pool, async transaction => {
      await addSystemMessage(context, transaction, {
        itemId,
        buyerId,
        sellerId,
        text: 'The seller reserved this item for the buyer.',
      });
      await createNotification(context, transaction, {
        userId: buyerId,
        type: 'item_reserved',
        title: 'Reserved for you',
        body: `The seller is holding “${item.title}” for you.`,
        path: `/threads/${threadId}`,
        listingPhoto: item.photos[0],
        topic: 'messages',
        shouldEmail: false,
      });
    });
  }

  return getThread(context, userId, threadId);
}
