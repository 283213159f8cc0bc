import { describe, expect, test } from 'vitest';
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

/** Lists a coat at each price, behind enough newer tops to make "coat" a rare search. */
async function createRareCoats(...pricesMinor) {
  const { items } = await createListings(server, [
    ...pricesMinor.map(priceMinor => ({ title: 'Coat', priceMinor })),
    'Plain top',
  ]);
  await copyItem(server, items.at(-1), SAMPLE_SIZE);
}

async function getCoatPrices(parameters) {
  const items = await getAllItems(server.guest, '/items', {
    query: 'coat',
    limit: 1,
    ...parameters,
  });

  return items.map(item => item.priceMinor);
}

describe('a rare search in a rare price range', () => {
  test.each([
    ['relevance', [10_000, 500_000]],
    ['newest', [10_000, 500_000]],
    ['price_asc', [10_000, 500_000]],
    ['price_desc', [500_000, 10_000]],
  ])('by %s lists the prices from the minimum up', async (sort, expected) => {
    await createRareCoats(500_000, 10_000, 9999);

    expect(await getCoatPrices({ sort, minPriceMinor: 10_000 })).toEqual(
      expected,
    );
  });

  test('lists the prices up to the maximum', async () => {
    await createRareCoats(100, 300, 301);

    expect(await getCoatPrices({ maxPriceMinor: 300 })).toEqual([300, 100]);
  });

  test('counts only the prices in the range', async () => {
    await createRareCoats(500_000, 10_000, 9999);

    const { count } = await getPage(server.guest, '/search/count', {
      query: 'coat',
      minPriceMinor: 10_000,
    });

    expect(count).toBe(2);
  });
});

test.each([
  ['price_asc', [100, 100, 1000, 9000, 9000]],
  ['price_desc', [9000, 9000, 1000, 100, 100]],
])('%s pages through equal prices at both ends', async (sort, expected) => {
  await createRareCoats(9000, 100, 1000, 100, 9000);

  expect(await getCoatPrices({ sort })).toEqual(expected);
});

test.each([
  { minPriceMinor: 2000, maxPriceMinor: 1000 },
  { query: 'coat', minPriceMinor: 9000, maxPriceMinor: 100 },
  { query: 'coat', minPriceMinor: 600_000 },
  { query: 'coat', maxPriceMinor: 0 },
])('%j matches nothing', async parameters => {
  await createListings(server, [{ title: 'Coat', priceMinor: 1500 }]);

  expect(await getTitles(server.guest, '/items', parameters)).toEqual([]);
});
