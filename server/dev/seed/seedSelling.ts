import type { Page } from '../../src/http/pagination.ts';
import type { Item } from '../../src/modules/items/schemas.ts';
import {
  type Member,
  postPhoto,
  signUpMember,
  unwrapResponse,
} from '../apiClient.ts';
import { DEMO_PASSWORD } from './members.ts';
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

/** A member of its own, so that the other members' listings stay on sale. */
async function seedPausedSeller(
  { app, members }: SeedContext,
  source: Item,
): Promise<void> {
  const seller = await signUpMember(app, 'isla_b', DEMO_PASSWORD);
  const { pathname } = new URL(String(source.photoUrls[0]));
  const photo = await unwrapResponse(seller.get<Buffer>(pathname));
  const { url } = await unwrapResponse(postPhoto(seller, photo));

  await unwrapResponse(seller.patch('/me/inventory', { listingsPaused: true }));

  const item = await unwrapResponse(
    seller.post<Item>('/items', { ...source, photoUrls: [url] }),
  );
  await unwrapResponse(members.jo_22.put(`/items/${item.id}/favourite`));
}

/** Leaves a reserved item, a price-drop alert and a favourite whose seller is away. */
export async function seedSelling(seed: SeedContext): Promise<void> {
  const { maya_k: seller, jo_22: buyer } = seed.members;

  const reservedItem = await getOldestActiveItem(seller);
  await unwrapResponse(seller.put(`/items/${reservedItem.id}/reservation`));

  const { id } = await getOldestActiveItem(seller);
  await unwrapResponse(buyer.put(`/items/${id}/favourite`));
  await unwrapResponse(
    seller.post('/me/inventory/price-changes', {
      itemIds: [id],
      discountPercent: 20,
    }),
  );

  await seedPausedSeller(seed, reservedItem);
}
