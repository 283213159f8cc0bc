import { expect, test } from 'vitest';
import { createListings, getTitles } from '../../support/search.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createScenario() {
  const { seller, items } = await createListings(server, ['Skirt', 'Top']);
  const paths = items.map(item => `/items/${item.id}/favourite`);

  return { user: await createUser(server), seller, items, paths };
}

async function getFavouriteCount(item) {
  return (await server.guest.get(`/items/${item.id}`)).body.favouriteCount;
}

test('concurrent requests count each user once', async () => {
  const { user, items, paths } = await createScenario();
  const otherUser = await createUser(server);

  await Promise.all(
    [user, user, otherUser].map(member => member.put(paths[0])),
  );

  expect(await getFavouriteCount(items[0])).toBe(2);
});

test("removing twice leaves other users' favourites counted", async () => {
  const { user, paths } = await createScenario();
  await (await createUser(server)).put(paths[0]);
  await user.put(paths[0]);

  await user.delete(paths[0]);

  expect((await user.delete(paths[0])).body).toEqual({ favouriteCount: 1 });
});

test('the list has the latest favourite first', async () => {
  const { user, paths } = await createScenario();

  await user.put(paths[1]);
  await user.put(paths[0]);

  expect(await getTitles(user, '/favourites', { limit: 1 })).toEqual([
    'Skirt',
    'Top',
  ]);
});

test('the list keeps a reserved item and drops a removed one', async () => {
  const { user, seller, items, paths } = await createScenario();
  await Promise.all(paths.map(path => user.put(path)));

  await seller.put(`/items/${items[0].id}/reservation`);
  await seller.delete(`/items/${items[1].id}`);

  expect(await getTitles(user, '/favourites')).toEqual(['Skirt']);
});

test("the ids are the caller's own", async () => {
  const { user, items, paths } = await createScenario();
  await user.put(paths[0]);
  await (await createUser(server)).put(paths[1]);

  expect((await user.get('/favourites/ids')).body).toEqual({
    ids: [items[0].id],
  });
});

test.each(['put', 'delete'])(
  '%s for an unknown item is a 404',
  async method => {
    const user = await createUser(server);

    expect((await user[method]('/items/999/favourite')).status).toBe(404);
  },
);
