import { type ApiClient, unwrapResponse } from '../../dev/apiClient.ts';
import { createItem } from './items.ts';
import { createPhotoUrl } from './photos.ts';
import type { TestServer } from './testServer.ts';
import { createUser } from './users.ts';

/** Publishes each listing, or each title, in order for one new seller. */
export async function createListings(server: TestServer, listings) {
  const seller = await createUser(server);
  const photoUrls = [await createPhotoUrl(seller)];
  const items = [];

  for (const listing of listings) {
    const fields = typeof listing === 'string' ? { title: listing } : listing;
    items.push(await createItem(seller, { photoUrls, ...fields }));
  }

  return { seller, items };
}

/** Inserts `copyCount` copies of an item, for tests that need many rows. */
export async function copyItem(server: TestServer, item, copyCount: number) {
  const columns = `seller_id, title, description, category, styles, price_minor,
    parcel_size, photos, search_terms, created_at`;

  await server.context.pool.query(
    `INSERT INTO items (${columns})
     SELECT ${columns} FROM items, generate_series(1, $2) WHERE id = $1`,
    [item.id, copyCount],
  );
}

export function getPage(client: ApiClient, path: string, parameters = {}) {
  const entries = Object.entries(parameters).flatMap(([name, values]) =>
    [values ?? []].flat().map(value => [name, String(value)]),
  );

  return unwrapResponse(client.get(`${path}?${new URLSearchParams(entries)}`));
}

/** Follows `nextCursor` to the end of a list. */
export async function getAllItems(
  client: ApiClient,
  path: string,
  parameters = {},
) {
  const { items, nextCursor: cursor } = await getPage(client, path, parameters);

  return cursor
    ? [
        ...items,
        ...(await getAllItems(client, path, { ...parameters, cursor })),
      ]
    : items;
}

export async function getTitles(
  client: ApiClient,
  path: string,
  parameters = {},
) {
  const items = await getAllItems(client, path, parameters);
  return items.map(item => item.title);
}
