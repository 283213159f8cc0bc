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
import { createUser } from '../../support/users.ts';

const server = useTestServer();

const SHOES = { title: 'Loafers', category: 'shoes' };

describe('the personalized feed', () => {
  const PATH = '/feeds/personalized';

  async function createUserWithFavourite(title) {
    const user = await createUser(server);
    const { seller, items } = await createListings(server, [title]);
    await user.put(`/items/${items[0].id}/favourite`);
    await seller.put(`/items/${items[0].id}/reservation`);

    return user;
  }

  test('is newest first without favourites', async () => {
    await createListings(server, ['Old', 'New']);

    expect(await getTitles(await createUser(server), PATH)).toEqual([
      'New',
      'Old',
    ]);
  });

  test.each(['Zara scarf', 'Plain skirt'])(
    'lifts "%s" for a user who favourited a Zara skirt',
    async title => {
      const user = await createUserWithFavourite('Zara skirt');
      await createListings(server, [title, 'Nike hoodie']);

      expect(await getTitles(user, PATH)).toEqual([title, 'Nike hoodie']);
    },
  );

  test('returns every item once across pages', async () => {
    const user = await createUserWithFavourite('Zara skirt');
    const { items } = await createListings(server, ['Zara skirt', 'Hoodie']);
    for (const item of [...items, ...items]) {
      await copyItem(server, item, 50);
    }

    const ids = (await getAllItems(user, PATH, { limit: 7 })).map(
      item => item.id,
    );

    expect([ids.length, new Set(ids).size]).toEqual([202, 202]);
  });

  test('a favourite added between pages skips nothing', async () => {
    const user = await createUser(server);
    const { items } = await createListings(server, ['Zara top', 'Zara skirt']);
    const { nextCursor: cursor } = await getPage(user, PATH, { limit: 1 });

    await user.put(`/items/${items[1].id}/favourite`);

    expect(await getTitles(user, PATH, { cursor })).toEqual(['Zara top']);
  });

  test('filters by category', async () => {
    const { seller } = await createListings(server, [SHOES, 'Skirt']);

    expect(await getTitles(seller, PATH, { category: 'shoes' })).toEqual([
      'Loafers',
    ]);
  });

  test('ranks and pages through the items in a rare size', async () => {
    const user = await createUserWithFavourite('Zara skirt');
    const rareShoes = { ...SHOES, size: 'UK 3' };
    const { items } = await createListings(server, [
      { ...rareShoes, title: 'Old' },
      { ...rareShoes, title: 'Zara loafers' },
      { ...rareShoes, title: 'New' },
      SHOES,
    ]);
    await copyItem(server, items[3], SAMPLE_SIZE);

    expect(
      await getTitles(user, PATH, {
        category: 'shoes',
        shoeSize: '3',
        limit: 1,
      }),
    ).toEqual(['Zara loafers', 'New', 'Old']);
  });
});

describe('the following feed', () => {
  const PATH = '/feeds/following';

  async function createFollower(...listingsBySeller) {
    const follower = await createUser(server);
    const sellers = [];

    for (const listings of listingsBySeller) {
      const { seller } = await createListings(server, listings);
      await follower.put(`/users/${seller.id}/follow`);
      sellers.push(seller);
    }

    return { follower, sellers };
  }

  test("lists only followed sellers' items, newest first", async () => {
    const { follower } = await createFollower(['1', '2'], ['3'], ['4', '5']);
    await createListings(server, ['Not followed']);

    expect(await getTitles(follower, PATH, { limit: 1 })).toEqual([...'54321']);
  });

  test('filters by category', async () => {
    const { follower } = await createFollower([SHOES, 'Skirt']);

    expect(await getTitles(follower, PATH, { category: 'shoes' })).toEqual([
      'Loafers',
    ]);
  });

  test("pages through only followed sellers' items in a rare size", async () => {
    const rareShoes = { ...SHOES, size: 'UK 3' };
    const { follower } = await createFollower([
      { ...rareShoes, title: 'Old' },
      SHOES,
      { ...rareShoes, title: 'New' },
    ]);
    const { items } = await createListings(server, [rareShoes, 'Skirt']);
    await copyItem(server, items[1], SAMPLE_SIZE);

    expect(
      await getTitles(follower, PATH, {
        category: 'shoes',
        shoeSize: '3',
        limit: 1,
      }),
    ).toEqual(['New', 'Old']);
  });

  test('omits a seller who blocked the follower', async () => {
    const { follower, sellers } = await createFollower(['Skirt']);

    await sellers[0].put(`/users/${follower.id}/block`);

    expect(await getTitles(follower, PATH)).toEqual([]);
  });
});
