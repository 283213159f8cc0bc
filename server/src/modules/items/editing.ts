import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { getItemActions } from './availability.ts';
import { publishItemsChanged } from './events.ts';
import {
  type ItemRow,
  type ItemState,
  type Listing,
  lockItems,
  updateItemState,
  updateListing,
} from './queries.ts';

declare module '../../jobs/jobTypes.ts' {
  interface JobPayloads {
    notify_price_drop: { itemId: string; previousPriceMinor: number };
  }
}

/** The row locks serialise the seller's change with a checkout's purchase lock. */
export async function lockEditableItems(
  transaction: Transaction,
  sellerId: string,
  itemIds: string[],
): Promise<ItemRow[]> {
  const items = (await lockItems(transaction, itemIds)).filter(
    item => item.sellerId === sellerId && item.status !== 'removed',
  );

  if (items.length < itemIds.length) {
    throw createNotFoundError('item');
  }

  const lockedItem = items.find(
    item => !getItemActions(item, sellerId).includes('edit'),
  );

  if (lockedItem) {
    const subject = items.length === 1 ? 'this' : `“${lockedItem.title}”`;
    throw new ApiError(
      409,
      'item_locked',
      `Someone has bought ${subject}, so it can't be changed.`,
    );
  }

  return items;
}

/** The caller holds the row lock of `item`. */
export async function applyListingChanges(
  context: Context,
  transaction: Transaction,
  item: ItemRow,
  changes: Partial<Listing>,
): Promise<void> {
  const listing = { ...item, ...changes };

  await updateListing(transaction, item.id, listing);
  publishItemsChanged(context, transaction, [item.id]);

  if (listing.priceMinor < item.priceMinor && !item.isPaused) {
    await enqueueJob(transaction, 'notify_price_drop', {
      itemId: item.id,
      previousPriceMinor: item.priceMinor,
    });
  }
}

/** Changes all of the seller's `itemIds`, or throws and changes none. */
export async function changeItemsStatus(
  context: Context,
  transaction: Transaction,
  { sellerId, itemIds }: { sellerId: string; itemIds: string[] },
  status: ItemState['status'],
  reservedForUserId: string | null = null,
): Promise<void> {
  const state = {
    status,
    isReservedBySeller: status === 'reserved',
    reservedForUserId,
  };

  for (const item of await lockEditableItems(transaction, sellerId, itemIds)) {
    await updateItemState(transaction, item.id, state);
  }

  publishItemsChanged(context, transaction, itemIds);
}
