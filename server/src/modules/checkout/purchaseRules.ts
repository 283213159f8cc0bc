import type { Transaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { isAvailableTo } from '../items/availability.ts';
import { type ItemRow, selectItems } from '../items/queries.ts';
import { selectAcceptedOfferPrices } from '../offers/acceptedOffers.ts';
import { isEitherBlocked } from '../users/queries.ts';
import { selectBundleDiscounts } from './bundleDiscounts.ts';
import { priceBundle, type PricedBundle } from './bundlePricing.ts';
import { type CheckoutRow, lockTradingUser } from './queries.ts';

interface Parties {
  buyerId: string;
  sellerId: string;
}

/** Finds the items' one seller, and checks that the two users may trade. */
export async function lockParties(
  transaction: Transaction,
  buyerId: string,
  itemIds: string[],
): Promise<Parties> {
  const items = await selectItems(transaction, itemIds);
  const sellerId = items[0]?.sellerId;

  if (!sellerId || items.length < itemIds.length) {
    throw createNotFoundError('item');
  }

  if (items.some(item => item.sellerId === buyerId)) {
    throw new ApiError(403, 'own_item', "You can't buy your own item.");
  }

  if (items.some(item => item.sellerId !== sellerId)) {
    const message = 'Everything in a bundle must come from the same seller.';
    throw new ApiError(400, 'different_sellers', message);
  }

  if (!(await lockTradingUser(transaction, buyerId))) {
    const message = "Your account can't make purchases.";
    throw new ApiError(403, 'account_suspended', message);
  }

  if (!(await lockTradingUser(transaction, sellerId))) {
    const message = "This seller isn't selling at the moment.";
    throw new ApiError(409, 'seller_unavailable', message);
  }

  if (await isEitherBlocked(transaction, buyerId, sellerId)) {
    throw new ApiError(403, 'blocked', "You can't buy from this member.");
  }

  return { buyerId, sellerId };
}

export function assertItemsAvailable(items: ItemRow[], buyerId: string): void {
  if (items.some(item => item.isPaused && item.checkoutId === null)) {
    const message =
      "This seller is away, so their items can't be bought for now.";
    throw new ApiError(409, 'seller_unavailable', message);
  }

  const itemIds = items
    .filter(item => !isAvailableTo(item, buyerId))
    .map(item => item.id);

  if (itemIds.length > 0) {
    throw new ApiError(409, 'item_unavailable', 'Just sold', { itemIds });
  }
}

/** For an item that the buyer's own checkout or order holds, which is never "Just sold". */
export function createOwnPurchaseError({
  id: checkoutId,
  orderId,
}: CheckoutRow): ApiError {
  return orderId
    ? new ApiError(409, 'already_bought', "You've already bought this.", {
        orderId,
      })
    : new ApiError(
        409,
        'checkout_in_progress',
        "You've already started paying for this. Finish or cancel that payment first.",
        { checkoutId },
      );
}

export async function pricePurchase(
  transaction: Transaction,
  { buyerId, sellerId }: Parties,
  items: ItemRow[],
  now: Date,
): Promise<PricedBundle> {
  const itemIds = items.map(item => item.id);

  return priceBundle(
    items,
    await selectAcceptedOfferPrices(transaction, buyerId, itemIds, now),
    await selectBundleDiscounts(transaction, sellerId),
  );
}
