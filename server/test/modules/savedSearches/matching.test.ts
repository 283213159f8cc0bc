import { describe, expect, test } from 'vitest';
import { matchSavedSearches } from '../../../src/modules/savedSearches/matching.ts';
import { createItem } from '../../support/items.ts';
import { createListings, getAllItems } from '../../support/search.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createSubscriber(filters = { query: 'skirt' }) {
  const user = await createUser(server);
  const { body: search } = await user.post('/saved-searches', { filters });

  return { user, search };
}

async function publishAndMatch(...listings) {
  const result = await createListings(server, listings);
  await server.runJobs();

  return result;
}

function getAlerts(user) {
  return getAllItems(user, '/notifications');
}

async function getNewItemCount(user) {
  const [search] = await getAllItems(user, '/saved-searches');
  return search.newItemCount;
}

describe('alerts', () => {
  test('a match sends an alert that opens the search', async () => {
    const { user, search } = await createSubscriber();

    await publishAndMatch('Red skirt');

    expect(await getAlerts(user)).toMatchObject([
      {
        type: 'saved_search_match',
        title: 'New match for “Skirt”',
        path: `/saved-searches/${search.id}`,
      },
    ]);
  });

  test.each([
    [{ hours: 5, minutes: 59 }, 1],
    [{ hours: 6 }, 2],
  ])('a second match after %j makes %i in all', async (delay, alertCount) => {
    const { user } = await createSubscriber();
    await publishAndMatch('Red skirt');

    await server.advanceClock(delay);
    await publishAndMatch('Blue skirt');

    expect(await getAlerts(user)).toHaveLength(alertCount);
  });

  test('concurrent matches send one alert and count every item', async () => {
    const { user } = await createSubscriber();
    const { items } = await createListings(server, Array(6).fill('Red skirt'));

    await Promise.all(
      items.map(item =>
        matchSavedSearches(server.context, { itemId: item.id }),
      ),
    );

    expect(await getAlerts(user)).toHaveLength(1);
    expect(await getNewItemCount(user)).toBe(6);
  });

  test("the user's own item does not match", async () => {
    const { user } = await createSubscriber();

    await createItem(user, { title: 'Red skirt' });
    await server.runJobs();

    expect(await getAlerts(user)).toEqual([]);
  });

  test("a blocked seller's item does not match", async () => {
    const { user } = await createSubscriber();
    const { seller } = await createListings(server, ['Red skirt']);

    await user.put(`/users/${seller.id}/block`);
    await server.runJobs();

    expect(await getAlerts(user)).toEqual([]);
  });

  test('an item published before the search was saved does not match', async () => {
    await createListings(server, ['Red skirt']);
    server.context.clock.offsetMs += 1000;
    const { user } = await createSubscriber();

    await server.runJobs();

    expect(await getAlerts(user)).toEqual([]);
  });
});

describe('the new item count', () => {
  test.each([
    [{ query: 'sezane' }, 1],
    [{ query: 'CHLOE' }, 1],
    [{ query: 'blouse', excludedColour: ['red'] }, 1],
    [{ brand: ['Sezane', 'Chloe'], itemType: ['blouse'] }, 2],
    [{ maxPriceMinor: 1000 }, 1],
    [{ query: 'blouse', minPriceMinor: 5000 }, 0],
  ])('%j counts the %i items that a search finds', async (filters, count) => {
    const { user } = await createSubscriber(filters);

    await publishAndMatch(
      { title: 'Sézane red blouse', priceMinor: 1000 },
      'Chloé blouse',
      'Wool scarf',
    );

    expect(await getNewItemCount(user)).toBe(count);
    expect(await getAllItems(user, '/items', filters)).toHaveLength(count);
  });

  test('a repeated job counts the item once', async () => {
    const { user } = await createSubscriber();
    const { items } = await publishAndMatch('Red skirt');

    await matchSavedSearches(server.context, { itemId: items[0].id });

    expect(await getNewItemCount(user)).toBe(1);
  });

  test('an item that is no longer listed is not counted', async () => {
    const { user } = await createSubscriber();
    const { seller, items } = await publishAndMatch('Red skirt');

    await seller.delete(`/items/${items[0].id}`);

    expect(await getNewItemCount(user)).toBe(0);
  });

  test('opening the search resets it', async () => {
    const { user, search } = await createSubscriber();
    await publishAndMatch('Red skirt');

    await user.post(`/saved-searches/${search.id}/seen`);

    expect(await getNewItemCount(user)).toBe(0);
  });
});
