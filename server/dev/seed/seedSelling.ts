import type { Page } from '../../src/http/pagination.ts';
import type { Item } from '../../src/modules/items/schemas.ts';
import { type Member, unwrapResponse } from '../apiClient.ts';
import type { SeedContext } from './seedContext.ts';

async function getOldestActiveItem(seller: Member): Promise<Item> {
  const { items } = await unwrapResponse(
    seller.get<Page<Item>>(`/users/${seller.id}/items?status=active&limit=60`),
  );
  const item = items.at(-1);

  if (!item) {
    throw new Error(`demo seller ${seller.username} has no active listing`);
  }

  return item;
}

/** Returns the seller's oldest item, which `buyer` has then favourited. */
async function addFavourite(buyer: Member, seller: Member): Promise<Item> {
  const item = await getOldestActiveItem(seller);
  await unwrapResponse(buyer.put(`/items/${item.id}/favourite`));

  return item;
}

/** Leaves a reserved item, a price-drop alert and a favourite whose seller is away. */
export async function seedSelling({ members }: SeedContext): Promise<void> {
  const { maya_k: seller, jo_22: buyer, finlay: pausedSeller } = members;

  const reservedItem = await getOldestActiveItem(seller);
  await unwrapResponse(seller.put(`/items/${reservedItem.id}/reservation`));

  const reducedItem = await addFavourite(buyer, seller);
  await unwrapResponse(
    seller.post('/me/inventory/price-changes', {
      itemIds: [reducedItem.id],
      discountPercent: 20,
    }),
  );

  await addFavourite(buyer, pausedSeller);
  await unwrapResponse(
    pausedSeller.patch('/me/inventory', { listingsPaused: true }),
  );
}
