import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { selectItems } from '../items/queries.ts';
import { toPhoto } from '../media/urls.ts';
import { getUser } from '../users/service.ts';
import { toCheckout } from './presenter.ts';
import {
  assertItemsAvailable,
  createOwnPurchaseError,
  lockParties,
  pricePurchase,
} from './purchaseRules.ts';
import { selectHoldingCheckouts } from './queries.ts';
import type { Quote } from './schemas.ts';

/** Applies the checkout's own rules and prices, and reserves nothing. */
export async function createQuote(
  context: Context,
  buyerId: string,
  itemIds: string[],
): Promise<Quote> {
  const { sellerId, bundle, openCheckout } = await withTransaction(
    context.pool,
    async transaction => {
      const parties = await lockParties(transaction, buyerId, itemIds);
      const items = await selectItems(transaction, itemIds);
      const ownCheckouts = await selectHoldingCheckouts(
        transaction,
        buyerId,
        itemIds,
      );
      const paidCheckout = ownCheckouts.find(checkout => checkout.orderId);
      const heldItemIds = ownCheckouts.flatMap(checkout => checkout.itemIds);

      if (paidCheckout) {
        throw createOwnPurchaseError(paidCheckout);
      }

      assertItemsAvailable(
        items.filter(item => !heldItemIds.includes(item.id)),
        buyerId,
      );

      const now = context.clock.now();

      return {
        sellerId: parties.sellerId,
        bundle: await pricePurchase(transaction, parties, items, now),
        openCheckout: ownCheckouts[0],
      };
    },
  );

  return {
    ...bundle,
    items: bundle.lines.map(({ item, priceMinor }) => ({
      itemId: item.id,
      title: item.title,
      brand: item.brand,
      size: item.size,
      photos: item.photos.map(photo => toPhoto(context, 'listing', photo)),
      listedPriceMinor: item.priceMinor,
      priceMinor,
    })),
    seller: await getUser(context, sellerId),
    openCheckout: openCheckout ? toCheckout(openCheckout) : null,
  };
}
