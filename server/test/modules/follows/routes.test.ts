import { expect, test } from 'vitest';
import { getAllItems } from '../../support/search.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createScenario() {
  const seller = await createUser(server);
  const follower = await createUser(server);

  return { seller, follower, path: `/users/${seller.id}/follow` };
}

test('concurrent requests count a follower once', async () => {
  const { seller, follower, path } = await createScenario();

  await Promise.all([follower.put(path), follower.put(path)]);

  expect((await seller.get('/me')).body.followerCount).toBe(1);
});

test('two members can follow each other at once', async () => {
  const { seller, follower, path } = await createScenario();

  const responses = await Promise.all([
    follower.put(path),
    seller.put(`/users/${follower.id}/follow`),
  ]);

  expect(responses.map(({ body }) => body.followerCount)).toEqual([1, 1]);
});

test('unfollowing twice leaves other followers counted', async () => {
  const { follower, path } = await createScenario();
  await (await createUser(server)).put(path);
  await follower.put(path);

  await follower.delete(path);

  expect((await follower.delete(path)).body.followerCount).toBe(1);
});

test('the list has the latest followed member first', async () => {
  const { seller, follower, path } = await createScenario();
  const otherSeller = await createUser(server);
  await follower.put(`/users/${otherSeller.id}/follow`);
  await follower.put(path);

  expect(await getAllItems(follower, '/follows', { limit: 1 })).toMatchObject([
    { id: seller.id },
    { id: otherSeller.id },
  ]);
});

test('the ids name the followed members', async () => {
  const { seller, follower, path } = await createScenario();

  await follower.put(path);

  expect((await follower.get('/follows/ids')).body).toEqual({
    ids: [seller.id],
  });
});

test('members cannot follow themselves', async () => {
  const { seller, path } = await createScenario();

  expect((await seller.put(path)).body.code).toBe('own_profile');
});

test('a block refuses a follow', async () => {
  const { seller, follower, path } = await createScenario();

  await seller.put(`/users/${follower.id}/block`);

  expect((await follower.put(path)).status).toBe(403);
});

test.each(['put', 'delete'])(
  '%s for an unknown member is a 404',
  async method => {
    const user = await createUser(server);

    expect((await user[method]('/users/999/follow')).status).toBe(404);
  },
);
