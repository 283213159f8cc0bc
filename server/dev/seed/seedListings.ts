import pLimit from 'p-limit';
import type { Item } from '../../src/modules/items/schemas.ts';
import { type Member, postPhoto, unwrapResponse } from '../apiClient.ts';
import type { DevApp } from '../buildDevApp.ts';
import type { ListingSource } from './listingSources.ts';
import { type SeedContext, setHoursAgo } from './seedContext.ts';

const HOURS_BETWEEN_LISTINGS = 12;

async function uploadPhotos(
  seller: Member,
  source: ListingSource,
): Promise<string[]> {
  const uploads = (await source.loadPhotos()).map(content =>
    unwrapResponse(postPhoto(seller, content)),
  );

  return (await Promise.all(uploads)).map(upload => upload.url);
}

/** maya_k sells every third listing, so that one profile is well stocked. */
function getSeller(members: SeedContext['members'], index: number): Member {
  const otherSellers = Object.values(members).filter(
    member => member !== members.maya_k && member !== members.sam_mod,
  );

  return (
    (index % 3 !== 0 && otherSellers[index % otherSellers.length]) ||
    members.maya_k
  );
}

export async function seedListings(
  devApp: DevApp,
  members: SeedContext['members'],
  sources: ListingSource[],
): Promise<Item[]> {
  const listings = await pLimit(3).map(sources, async (source, index) => {
    const seller = getSeller(members, index);
    const photoUrls = await uploadPhotos(seller, source);
    return { index, seller, body: { ...source.listing, photoUrls } };
  });
  const items: Item[] = [];

  for (const { index, seller, body } of listings.toReversed()) {
    setHoursAgo(devApp, 1 + index * HOURS_BETWEEN_LISTINGS);
    items.unshift(await unwrapResponse(seller.post<Item>('/items', body)));
  }

  return items;
}
