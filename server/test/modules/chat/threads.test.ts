import { expect, test } from 'vitest';
import {
  createChat,
  createMessage,
  listMessages,
} from '../../support/chats.ts';
import { createItem } from '../../support/items.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function listThreadIds(user, query = '') {
  return (await user.get(`/threads?${query}`)).body.items.map(({ id }) => id);
}

async function createActiveThread(buyer, item) {
  const { body: thread } = await buyer.post('/threads', { itemId: item.id });
  await createMessage(server, buyer, thread);
  return thread;
}

test('concurrent requests for one item and buyer get one thread', async () => {
  const item = await createItem(await createUser(server));
  const buyer = await createUser(server);

  const [first, second] = await Promise.all([
    buyer.post('/threads', { itemId: item.id }),
    buyer.post('/threads', { itemId: item.id }),
  ]);

  expect(first.status).toBe(200);
  expect(second.body.id).toBe(first.body.id);
});

test('a seller cannot open a thread about their own item', async () => {
  const { seller, item } = await createChat(server);

  const response = await seller.post('/threads', { itemId: item.id });

  expect(response).toMatchObject({ status: 403, body: { code: 'own_item' } });
});

test('a thread without messages is in no inbox', async () => {
  const { seller } = await createChat(server);

  expect(await listThreadIds(seller)).toEqual([]);
});

test('an inbox row has the other user, the item, the last message and the unread count', async () => {
  const { buyer, seller, item, thread } = await createChat(server);
  await createMessage(server, buyer, thread, { text: 'Hi' });
  await createMessage(server, buyer, thread, { text: 'Any marks?' });

  expect((await seller.get('/threads')).body.items).toMatchObject([
    {
      otherUser: { id: buyer.id },
      item: { title: item.title },
      lastMessage: { text: 'Any marks?' },
      unreadCount: 2,
    },
  ]);
});

test('the inbox pages through both roles, most recently active first', async () => {
  const { buyer, seller, thread: saleThread } = await createChat(server);
  const olderThread = await createActiveThread(seller, await createItem(buyer));
  const newerThread = await createActiveThread(seller, await createItem(buyer));
  await createMessage(server, buyer, saleThread);

  const { nextCursor } = (await seller.get('/threads?limit=2')).body;

  expect(await listThreadIds(seller, 'limit=2')).toEqual([
    saleThread.id,
    newerThread.id,
  ]);
  expect(await listThreadIds(seller, `cursor=${nextCursor}`)).toEqual([
    olderThread.id,
  ]);
});

test("itemId limits the inbox to one item's threads", async () => {
  const { buyer, seller, item, thread } = await createChat(server);
  await createMessage(server, buyer, thread);
  await createActiveThread(buyer, await createItem(seller));

  expect(await listThreadIds(seller, `itemId=${item.id}`)).toEqual([thread.id]);
});

test('the unread total sums the messages received in all threads', async () => {
  const { buyer, seller, thread } = await createChat(server);
  await createMessage(server, buyer, thread);
  await createMessage(server, seller, thread);
  await createActiveThread(buyer, await createItem(seller));

  expect((await seller.get('/threads/unread-count')).body).toEqual({
    unreadCount: 2,
  });
});

test('a removed item gets no new thread', async () => {
  const { seller, item } = await createChat(server);
  await seller.delete(`/items/${item.id}`);
  const otherBuyer = await createUser(server);

  const response = await otherBuyer.post('/threads', { itemId: item.id });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'item_removed' },
  });
});

test("a removed item's thread stays readable, without actions", async () => {
  const { buyer, seller, item, thread } = await createChat(server);
  await createMessage(server, buyer, thread);

  await seller.delete(`/items/${item.id}`);

  expect(await listMessages(buyer, thread)).toHaveLength(1);
  expect((await buyer.get(`/threads/${thread.id}`)).body).toMatchObject({
    availableActions: [],
    readOnlyReason: expect.stringContaining('removed'),
  });
});
