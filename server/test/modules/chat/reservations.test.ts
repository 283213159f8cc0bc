import { expect, test } from 'vitest';
import { createChat, listMessages } from '../../support/chats.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function getItemActions(user, item) {
  return (await user.get(`/items/${item.id}`)).body.availableActions;
}

test("only the thread's buyer can buy an item that is reserved for them", async () => {
  const { buyer, seller, item, thread } = await createChat(server);

  await seller.put(`/threads/${thread.id}/reservation`);

  expect(await getItemActions(buyer, item)).toContain('buy');
  expect(await getItemActions(await createUser(server), item)).not.toContain(
    'buy',
  );
});

test('a repeated reservation is announced once', async () => {
  const { buyer, seller, thread } = await createChat(server);

  await seller.put(`/threads/${thread.id}/reservation`);
  await seller.put(`/threads/${thread.id}/reservation`);

  expect(await listMessages(buyer, thread)).toMatchObject([{ kind: 'system' }]);
  expect((await buyer.get('/notifications')).body.items).toMatchObject([
    { type: 'item_reserved' },
  ]);
});

test('the buyer cannot reserve the item', async () => {
  const { buyer, thread } = await createChat(server);

  expect((await buyer.put(`/threads/${thread.id}/reservation`)).status).toBe(
    403,
  );
});

test('the seller can undo a reservation after blocking its buyer', async () => {
  const { buyer, seller, thread } = await createChat(server);
  await seller.put(`/threads/${thread.id}/reservation`);

  await seller.put(`/users/${buyer.id}/block`);

  expect(
    (await seller.get(`/threads/${thread.id}`)).body.availableActions,
  ).toEqual(['unreserve']);
});
