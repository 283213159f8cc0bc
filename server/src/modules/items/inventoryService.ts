import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { createFieldError } from '../../http/errors.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import {
  applyListingChanges,
  changeItemsStatus,
  lockEditableItems,
} from './editing.ts';
import { publishItemsChanged } from './events.ts';
import {
  selectInventorySummary,
  selectSellerItemPage,
} from './inventoryQueries.ts';
import type {
  InventorySummary,
  PriceChange,
  SellerItemsQuery,
} from './inventorySchemas.ts';
import {
  lockListingPause,
  updateItemsPaused,
  updateListingPause,
} from './pauseQueries.ts';
import { toItem } from './presenter.ts';
import { MIN_PRICE_MINOR } from './pricing.ts';
import type { Item } from './schemas.ts';

export async function listSellerItems(
  context: Context,
  sellerId: string,
  query: SellerItemsQuery,
): Promise<Page<Item>> {
  const rows = await selectSellerItemPage(context.pool, sellerId, query);
  return createPage(rows, query, row => toItem(context, row));
}

export function getInventorySummary(
  context: Context,
  sellerId: string,
): Promise<InventorySummary> {
  return selectInventorySummary(context.pool, sellerId);
}

export async function setListingsPaused(
  context: Context,
  sellerId: string,
  isPaused: boolean,
): Promise<InventorySummary> {
  await withTransaction(context.pool, async transaction => {
    await lockListingPause(transaction, sellerId);
    await updateListingPause(
      transaction,
      sellerId,
      isPaused,
      context.clock.now(),
    );

    const itemIds = await updateItemsPaused(transaction, sellerId, isPaused);
    publishItemsChanged(context, transaction, itemIds);
  });

  return getInventorySummary(context, sellerId);
}

function calculateNewPrice(
  currentPriceMinor: number,
  { priceMinor, discountPercent = 0 }: PriceChange,
): number {
  const reducedPriceMinor = Math.round(
    (currentPriceMinor * (100 - discountPercent)) / 100,
  );
  return priceMinor ?? Math.max(MIN_PRICE_MINOR, reducedPriceMinor);
}

export async function changeItemPrices(
  context: Context,
  sellerId: string,
  change: PriceChange,
): Promise<InventorySummary> {
  if (
    (change.priceMinor === undefined) ===
    (change.discountPercent === undefined)
  ) {
    throw createFieldError(
      'priceMinor',
      'Choose either a new price or a reduction.',
    );
  }

  await withTransaction(context.pool, async transaction => {
    const items = await lockEditableItems(
      transaction,
      sellerId,
      change.itemIds,
    );

    for (const item of items) {
      const priceMinor = calculateNewPrice(item.priceMinor, change);
      await applyListingChanges(context, transaction, item, { priceMinor });
    }
  });

  return getInventorySummary(context, sellerId);
}

export async function removeItems(
  context: Context,
  sellerId: string,
  itemIds: string[],
): Promise<InventorySummary> {
  await withTransaction(context.pool, transaction =>
    changeItemsStatus(context, transaction, { sellerId, itemIds }, 'removed'),
  );

  return getInventorySummary(context, sellerId);
}
