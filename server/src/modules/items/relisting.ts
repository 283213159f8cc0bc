import { addDays } from 'date-fns';
import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { formatDeadline } from '../../formatting.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { changeItemsStatus } from './editing.ts';
import { transferFavourites } from './inventoryQueries.ts';
import { lockListingPause } from './pauseQueries.ts';
import { insertItem, type ItemRow, lockItems } from './queries.ts';
import type { ItemDetail } from './schemas.ts';
import { getItem } from './service.ts';

/** Stops a seller from holding the top of the feed. */
const RELIST_INTERVAL_DAYS = 7;

function assertRelistable(item: ItemRow, now: Date): void {
  const relistableAt = addDays(item.createdAt, RELIST_INTERVAL_DAYS);

  if (item.status === 'reserved') {
    const message =
      "You can't relist an item that is reserved or in an open order.";
    throw new ApiError(409, 'item_locked', message);
  }

  if (item.status === 'active' && now < relistableAt) {
    const message = `You can relist this from ${formatDeadline(relistableAt)}.`;
    throw new ApiError(409, 'relist_too_early', message);
  }
}

/** Publishes a copy. The copy of an active item replaces it, and triggers no alert. */
export async function relistItem(
  context: Context,
  sellerId: string,
  itemId: string,
): Promise<ItemDetail> {
  const copyId = await withTransaction(context.pool, async transaction => {
    await lockListingPause(transaction, sellerId);
    const [item] = await lockItems(transaction, [itemId]);
    const now = context.clock.now();

    if (item?.sellerId !== sellerId || item.status === 'removed') {
      throw createNotFoundError('item');
    }

    assertRelistable(item, now);

    const origin = { sellerId, idempotencyKey: `relist:${itemId}` };
    const copy = await insertItem(transaction, origin, item, now);

    if (!copy) {
      const message =
        "You've already relisted this. Duplicate it to list another.";
      throw new ApiError(409, 'already_relisted', message);
    }

    if (item.status === 'active') {
      await transferFavourites(transaction, itemId, copy.id);
      await changeItemsStatus(
        context,
        transaction,
        { sellerId, itemIds: [itemId] },
        'removed',
      );
    } else if (!copy.isPaused) {
      await enqueueJob(transaction, 'match_saved_searches', {
        itemId: copy.id,
      });
    }

    return copy.id;
  });

  return getItem(context, copyId, sellerId);
}
