import { describe, expect, test } from 'vitest';
import { SCAN_WINDOW_SIZE } from '../../../src/modules/search/queries.ts';
import { SAMPLE_SIZE } from '../../../src/modules/search/sampling.ts';
import {
  copyItem,
  createListings,
  getAllItems,
  getPage,
  getTitles,
} from '../../support/search.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

const SORTS = ['relevance', 'newest', 'price_asc', 'price_desc'];

function searchTitles(parameters) {
  return getTitles(server.guest, '/items', { limit: 1, ...parameters });
}

describe('sorting', () => {
  test.each([
    ['newest', ['£20', '£5', '£10']],
    ['price_asc', ['£5', '£10', '£20']],
    ['price_desc', ['£20', '£10', '£5']],
  ])('%s lists %j', async (sort, expectedTitles) => {
    await createListings(server, [
      { title: '£10', priceMinor: 1000 },
      { title: '£5', priceMinor: 500 },
      { title: '£20', priceMinor: 2000 },
    ]);

    expect(await searchTitles({ sort })).toEqual(expectedTitles);
  });

  test('a title match precedes a newer description match', async () => {
    await createListings(server, [
      'Blue jeans',
      { title: 'White shirt', description: 'Goes well with jeans' },
    ]);

    expect(await searchTitles({ query: 'jeans' })).toEqual([
      'Blue jeans',
      'White shirt',
    ]);
  });

  test('a rare search pages through its title matches, then its description matches', async () => {
    const { items } = await createListings(server, [
      'Old kimono',
      { title: 'Old sash', description: 'For a kimono' },
      'New kimono',
      { title: 'New sash', description: 'For a kimono' },
      'Plain top',
    ]);
    await copyItem(server, items[4], SAMPLE_SIZE);

    expect(await searchTitles({ query: 'kimono' })).toEqual([
      'New kimono',
      'Old kimono',
      'New sash',
      'Old sash',
    ]);
  });

  test('suggested item types come first and filter nothing', async () => {
    await createListings(server, ['Green fleece', 'Summer dress']);

    expect(await searchTitles({ suggestedItemType: 'fleece' })).toEqual([
      'Green fleece',
      'Summer dress',
    ]);
  });
});

describe('pagination', () => {
  test.each(SORTS)(
    '%s returns each of 45 equal items once when one leaves between pages',
    async sort => {
      const { seller, items } = await createListings(server, [
        { title: 'Red top', priceMinor: 500 },
      ]);
      await copyItem(server, items[0], 44);
      const parameters = { query: 'top', sort, limit: 20 };

      const firstPage = await getPage(server.guest, '/items', parameters);
      await seller.delete(`/items/${firstPage.items[0].id}`);
      const laterItems = await getAllItems(server.guest, '/items', {
        ...parameters,
        cursor: firstPage.nextCursor,
      });

      const ids = [...firstPage.items, ...laterItems].map(item => item.id);
      expect([ids.length, new Set(ids).size]).toEqual([45, 45]);
    },
  );

  test.each(SORTS)('%s finds a match beyond the scan window', async sort => {
    const { items } = await createListings(server, [
      { title: 'Silk kimono', priceMinor: 1000 },
      { title: 'Cheap top', priceMinor: 500 },
      { title: 'Dear top', priceMinor: 2000 },
    ]);
    await copyItem(server, items[1], SCAN_WINDOW_SIZE);
    await copyItem(server, items[2], SCAN_WINDOW_SIZE);

    expect(await searchTitles({ query: 'kimono', sort })).toEqual([
      'Silk kimono',
    ]);
  });

  test.each([
    ['price_asc', ['Coat 10', 'Coat 11', 'Coat 30']],
    ['price_desc', ['Coat 90', 'Coat 31', 'Coat 30']],
  ])(
    '%s orders a common term that is absent at both ends of the price range',
    async (sort, expectedTitles) => {
      const { items } = await createListings(server, [
        { title: 'Cheap top', priceMinor: 500 },
        { title: 'Dear top', priceMinor: 20_000 },
        ...[31, 10, 90, 11, 30].map(pounds => ({
          title: `Coat ${pounds}`,
          priceMinor: pounds * 100,
        })),
      ]);
      await copyItem(server, items[0], SCAN_WINDOW_SIZE);
      await copyItem(server, items[1], SCAN_WINDOW_SIZE);
      await copyItem(server, items[6], 30);

      const page = await getPage(server.guest, '/items', {
        query: 'coat',
        sort,
        limit: 3,
      });

      expect(page.items.map(item => item.title)).toEqual(expectedTitles);
    },
  );

  test('a keyword search in clothing leaves out other categories', async () => {
    await createListings(server, [
      { title: 'Velvet jacket', category: 'clothing' },
      { title: 'Velvet clutch', category: 'bags' },
    ]);

    expect(
      await searchTitles({ query: 'velvet', category: 'clothing' }),
    ).toEqual(['Velvet jacket']);
  });

  test.each([
    'cursor=abc',
    'cursor=99999999999_1&sort=price_asc',
    'sort=random',
    'maxPriceMinor=99999999999',
    'colour=octarine',
    'query=%00',
  ])('%s is a bad request', async queryString => {
    expect((await server.guest.get(`/items?${queryString}`)).status).toBe(400);
  });
});
