import type { SavedSearchBody } from '../../src/modules/savedSearches/schemas.ts';
import { type Member, unwrapResponse } from '../apiClient.ts';
import { type SeedContext, setHoursAgo } from './seedContext.ts';

const SAVED_SEARCHES: SavedSearchBody[] = [
  { filters: { itemType: ['boots'], colour: ['black'], maxPriceMinor: 6000 } },
  { query: 'denim', filters: {} },
  { filters: { category: ['bags'], maxPriceMinor: 4000 } },
  { filters: { itemType: ['dress'] } },
];

const SAVED_SEARCH_AGE_HOURS = 10 * 24;

/** Each member picks every nth row, with a different n, so that the counts vary. */
function pickRows<Row>(rows: Row[], memberIndex: number): Row[] {
  const stride = 2 + (memberIndex % 5);
  return rows.filter((_, index) => (index + memberIndex) % stride === 0);
}

async function seedInterests(
  { items, members }: SeedContext,
  member: Member,
  memberIndex: number,
): Promise<void> {
  const otherItems = items.filter(item => item.sellerId !== member.id);
  const sellers = Object.values(members).filter(
    seller => seller !== member && seller !== members.sam_mod,
  );
  const followedSellers = sellers.filter(
    seller =>
      seller === members.maya_k ||
      pickRows(sellers, memberIndex).includes(seller),
  );

  for (const item of pickRows(otherItems, memberIndex + 3).toReversed()) {
    await unwrapResponse(member.put(`/items/${item.id}/favourite`));
  }

  for (const seller of followedSellers) {
    await unwrapResponse(member.put(`/users/${seller.id}/follow`));
  }
}

export async function seedDiscovery(seed: SeedContext): Promise<void> {
  const { maya_k: seller, jo_22: buyer } = seed.members;

  for (const [index, member] of Object.values(seed.members).entries()) {
    await seedInterests(seed, member, index);
  }

  // The listings' matching jobs run after the seed, and count the newer items as new.
  setHoursAgo(seed, SAVED_SEARCH_AGE_HOURS);

  for (const search of SAVED_SEARCHES) {
    await unwrapResponse(buyer.post('/saved-searches', search));
  }

  await unwrapResponse(
    seller.post('/saved-searches', { filters: { itemType: ['jacket'] } }),
  );
}
