import { describe, expect, test } from 'vitest';
import {
  createListings,
  getAllItems,
  getPage,
  getTitles,
} from '../../support/search.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

const SIZED_LISTINGS = [
  { title: 'Small dress', size: 'UK 6' },
  { title: 'Big dress', size: 'UK 12' },
  { title: 'Poncho', size: 'one size' },
  { title: 'Small boots', category: 'shoes', size: '6' },
  { title: 'Big boots', category: 'shoes', size: '12' },
  { title: 'Tote', category: 'bags' },
  { title: 'Belt', category: 'accessories', size: 'L' },
];

const SIZE_FILTERS = { clothingSize: '12', shoeSize: '6' };
const MATCHING_TITLES = ['Belt', 'Tote', 'Small boots', 'Poncho', 'Big dress'];

async function searchTitles(listings, filters) {
  const { seller } = await createListings(server, listings);
  return getTitles(seller, '/items', filters);
}

describe('size preferences', () => {
  test.each(['/items', '/feeds/personalized', '/feeds/following'])(
    '%s matches each size in its own category, and keeps bags and accessories',
    async path => {
      const { seller } = await createListings(server, SIZED_LISTINGS);
      const buyer = await createUser(server);
      await buyer.put(`/users/${seller.id}/follow`);

      expect(await getTitles(buyer, path, SIZE_FILTERS)).toEqual(
        MATCHING_TITLES,
      );
    },
  );

  test('a category with no saved size is not filtered', async () => {
    const filters = { clothingSize: '12', category: 'shoes' };

    expect(await searchTitles(SIZED_LISTINGS, filters)).toEqual([
      'Big boots',
      'Small boots',
    ]);
  });

  test("a feed's category combines with the sizes", async () => {
    const { seller } = await createListings(server, SIZED_LISTINGS);
    const filters = { ...SIZE_FILTERS, category: 'shoes' };

    expect(await getTitles(seller, '/feeds/personalized', filters)).toEqual([
      'Small boots',
    ]);
  });

  test('size matches are a subset of the given items', async () => {
    const { seller, items } = await createListings(server, SIZED_LISTINGS);
    const [smallDress, bigDress] = items;

    const { ids } = await getPage(seller, '/search/size-matches', {
      ...SIZE_FILTERS,
      itemId: [smallDress.id, bigDress.id],
    });

    expect(ids).toEqual([bigDress.id]);
  });
});

describe('reference measurements', () => {
  test.each([480, 483, 489])(
    'the tolerance around %i mm is exactly 20 mm',
    async pitToPitMm => {
      const listings = [-21, -20, 0, 20, 21].map(differenceMm => ({
        title: `Top ${differenceMm}`,
        measurements: { pitToPitMm: pitToPitMm + differenceMm },
      }));

      expect(await searchTitles(listings, { pitToPitMm })).toEqual([
        'Top 20',
        'Top 0',
        'Top -20',
      ]);
    },
  );

  test.each([
    ['a close top of any length', { pitToPitMm: 490, lengthMm: 1100 }, 1],
    ['a wide dress with a close waist', { pitToPitMm: 600, waistMm: 380 }, 0],
    ['trousers close in both', { waistMm: 390, insideLegMm: 750 }, 1],
    ['trousers with a long leg', { waistMm: 390, insideLegMm: 820 }, 0],
    ['trousers with a wide waist', { waistMm: 450, insideLegMm: 760 }, 0],
    ['a skirt with a close waist', { waistMm: 370 }, 1],
    ['an unmeasured item', null, 0],
  ])(
    'a top and trousers filter %s',
    async (title, measurements, matchCount) => {
      const filters = { pitToPitMm: 480, waistMm: 380, insideLegMm: 760 };

      expect(
        await searchTitles([{ title, measurements }], filters),
      ).toHaveLength(matchCount);
    },
  );

  test('measurements added by an edit are searchable', async () => {
    const { seller, items } = await createListings(server, ['Shirt']);

    await seller.patch(`/items/${items[0].id}`, {
      measurements: { pitToPitMm: 480 },
    });

    expect(await getTitles(seller, '/items', { pitToPitMm: 480 })).toEqual([
      'Shirt',
    ]);
  });
});

test('a saved search counts only the new items in the sizes and measurements', async () => {
  const buyer = await createUser(server);
  await buyer.post('/saved-searches', {
    filters: { clothingSize: ['M'], pitToPitMm: 480 },
  });

  await createListings(server, [
    { size: 'M', measurements: { pitToPitMm: 500 } },
    { size: 'M', measurements: { pitToPitMm: 520 } },
    { size: 'L', measurements: { pitToPitMm: 500 } },
  ]);
  await server.runJobs();

  expect(await getAllItems(buyer, '/saved-searches')).toMatchObject([
    { newItemCount: 1 },
  ]);
});
