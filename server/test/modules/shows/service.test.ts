import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { createItem } from '../../support/items.ts';
import { createOrder } from '../../support/orders.ts';
import {
  createLiveShow,
  createShow,
  getShow,
  joinShow,
  startShow,
} from '../../support/shows.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createTwoItemShow() {
  const host = await createUser(server);
  const items = [await createItem(host), await createItem(host)];
  const itemIds = items.map(item => item.id);

  return { host, items, itemIds, show: await startShow(host, { itemIds }) };
}

test('the list pages through live shows, then scheduled ones by time', async () => {
  const host = await createUser(server);
  const laterShow = await createShow(host, {
    scheduledAt: addDays(new Date(), 2),
  });
  const soonerShow = await createShow(host, {
    scheduledAt: addDays(new Date(), 1),
  });
  const liveShow = await startShow(host);

  const firstPage = (await host.get('/shows?limit=2')).body;
  const secondPage = (await host.get(`/shows?cursor=${firstPage.nextCursor}`))
    .body;

  expect(
    [...firstPage.items, ...secondPage.items].map(show => show.id),
  ).toEqual([liveShow.id, soonerShow.id, laterShow.id]);
});

test('the list omits an ended show', async () => {
  const { host, show } = await createLiveShow(server);

  await host.post(`/shows/${show.id}/end`);

  expect((await server.guest.get('/shows')).body.items).toEqual([]);
});

test("the list omits a blocked host's show", async () => {
  const { host } = await createLiveShow(server);
  const viewer = await createUser(server);

  await viewer.put(`/users/${host.id}/block`);

  expect((await viewer.get('/shows')).body.items).toEqual([]);
});

test('a share slug resolves to its show', async () => {
  const { show } = await createLiveShow(server);

  const { body } = await server.guest.get(`/shared-shows/${show.shareSlug}`);

  expect(body.id).toBe(show.id);
});

test('pinning an item puts it first for viewers', async () => {
  const { host, itemIds, show } = await createTwoItemShow();
  const socket = await joinShow(server, await createUser(server), show.id);

  await host.put(`/shows/${show.id}/pins/${itemIds[1]}`);

  const { pinnedItemIds } = await socket.waitForFrame('show.pinned');
  expect(pinnedItemIds).toEqual(itemIds.toReversed());
});

test('an unpinned item stays in the show', async () => {
  const { host, itemIds, show } = await createTwoItemShow();

  const { body } = await host.delete(`/shows/${show.id}/pins/${itemIds[0]}`);

  expect(body).toMatchObject({ pinnedItemIds: [itemIds[1]], itemCount: 2 });
});

test('an item outside the show cannot be pinned', async () => {
  const { host, show } = await createLiveShow(server);
  const item = await createItem(host);

  expect((await host.put(`/shows/${show.id}/pins/${item.id}`)).status).toBe(
    404,
  );
});

test('a viewer cannot unpin an item', async () => {
  const { itemIds, show } = await createTwoItemShow();
  const viewer = await createUser(server);

  expect(
    (await viewer.delete(`/shows/${show.id}/pins/${itemIds[0]}`)).status,
  ).toBe(404);
});

test('a deleted listing leaves the show', async () => {
  const { host, itemIds, show } = await createTwoItemShow();

  await host.delete(`/items/${itemIds[0]}`);

  expect(await getShow(server, show.id)).toMatchObject({
    items: [{ id: itemIds[1] }],
    pinnedItemIds: [itemIds[1]],
  });
});

test('a bought item turns sold for other viewers', async () => {
  const { host, items, show } = await createTwoItemShow();
  const socket = await joinShow(server, await createUser(server), show.id);

  await createOrder(server, { seller: host, item: items[0] });

  const frame = await socket.waitForFrame('show.pinned');
  expect(frame.changedItems).toMatchObject([
    { id: items[0].id, displayStatus: 'sold' },
  ]);
});

test("a deleted listing leaves the viewers' list of items", async () => {
  const { host, itemIds, show } = await createTwoItemShow();
  const socket = await joinShow(server, await createUser(server), show.id);

  await host.delete(`/items/${itemIds[0]}`);

  expect(await socket.waitForFrame('show.pinned')).toMatchObject({
    itemIds: [itemIds[1]],
    changedItems: [],
  });
});

test('the summary counts only the sales made during the show', async () => {
  const { host, items, show } = await createTwoItemShow();
  await createOrder(server, { seller: host, item: items[0] });
  await host.post(`/shows/${show.id}/end`);
  await createOrder(server, { seller: host, item: items[1] });

  const { body } = await host.get(`/shows/${show.id}/summary`);

  expect(body).toMatchObject({ soldItemCount: 1, salesMinor: 1200 });
});

test('only the host can read the summary', async () => {
  const { show } = await createLiveShow(server);
  const viewer = await createUser(server);

  expect((await viewer.get(`/shows/${show.id}/summary`)).status).toBe(404);
});
