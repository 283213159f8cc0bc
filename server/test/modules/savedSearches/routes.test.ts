import { expect, test } from 'vitest';
import { createListings, getTitles } from '../../support/search.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

const PATH = '/saved-searches';

test.each([
  [{ query: 'drses', filters: {} }, 'Dress'],
  [{ filters: { category: 'shoes' } }, 'Shoes'],
  [{ filters: { query: '501', brand: ["Levi's"] } }, "Levi's 501"],
  [
    { filters: { colour: ['black', 'red'], itemType: ['ankle_boots'] } },
    'Black or red ankle boots',
  ],
  [{ filters: { maxPriceMinor: 500 } }, 'Items'],
])('%j is listed as "%s"', async (body, title) => {
  const user = await createUser(server);

  await user.post(PATH, body);

  expect(await getTitles(user, PATH)).toEqual([title]);
});

test('an equivalent search is saved once', async () => {
  const user = await createUser(server);

  await Promise.all([
    user.post(PATH, { query: 'sneakers', filters: {} }),
    user.post(PATH, { query: 'Trainers', filters: {} }),
  ]);

  expect(await getTitles(user, PATH)).toHaveLength(1);
});

test('a search is indexed by its rarest term', async () => {
  const { seller } = await createListings(server, ['Red top', 'Red kimono']);

  await seller.post(PATH, { query: 'red kimono', filters: {} });

  const { rows } = await server.context.pool.query(
    'SELECT index_terms FROM saved_searches',
  );
  expect(rows).toEqual([{ index_terms: ['kimono'] }]);
});

test('the 101st search is refused', async () => {
  const user = await createUser(server);
  for (let maxPriceMinor = 1; maxPriceMinor <= 100; maxPriceMinor++) {
    await user.post(PATH, { filters: { maxPriceMinor } });
  }

  expect(await user.post(PATH, { query: 'top', filters: {} })).toMatchObject({
    status: 409,
    body: { code: 'saved_search_limit' },
  });
});

test('a removed search leaves the list', async () => {
  const user = await createUser(server);
  const { body } = await user.post(PATH, { query: 'top', filters: {} });

  await user.delete(`${PATH}/${body.id}`);

  expect(await getTitles(user, PATH)).toEqual([]);
});

test("another user's search is a 404", async () => {
  const owner = await createUser(server);
  const otherUser = await createUser(server);
  const { body } = await owner.post(PATH, { query: 'top', filters: {} });

  const responses = await Promise.all([
    otherUser.delete(`${PATH}/${body.id}`),
    otherUser.post(`${PATH}/${body.id}/seen`),
  ]);

  expect(responses.map(response => response.status)).toEqual([404, 404]);
});
