import { expect, test } from 'vitest';
import { markThreadRead } from '../../../src/modules/chat/readReceipts.ts';
import { createChat, createMessage } from '../../support/chats.ts';
import { openSocket } from '../../support/sockets.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

async function createUnreadChat() {
  const chat = await createChat(server);
  const first = await createMessage(server, chat.buyer, chat.thread);
  const second = await createMessage(server, chat.buyer, chat.thread);
  const markRead = lastReadId =>
    markThreadRead(server.context, chat.seller.id, {
      threadId: chat.thread.id,
      lastReadId,
    });
  const getThread = async user =>
    (await user.get(`/threads/${chat.thread.id}`)).body;

  return { ...chat, first, second, markRead, getThread };
}

test("thread.read reaches the sender's socket", async () => {
  const { buyer, seller, thread, second } = await createUnreadChat();
  const buyerSocket = await openSocket(server, buyer);
  const sellerSocket = await openSocket(server, seller);

  sellerSocket.sendFrame('thread.read', { threadId: thread.id });

  expect(await buyerSocket.waitForFrame('thread.read')).toMatchObject({
    userId: seller.id,
    lastReadId: second.id,
  });
});

test('messages after lastReadId stay unread', async () => {
  const { seller, first, markRead, getThread } = await createUnreadChat();

  await markRead(first.id);

  expect((await getThread(seller)).unreadCount).toBe(1);
});

test('the read position never moves backwards', async () => {
  const { buyer, first, second, markRead, getThread } =
    await createUnreadChat();

  await markRead(second.id);
  await markRead(first.id);

  expect((await getThread(buyer)).otherUserLastReadId).toBe(second.id);
});

test('a lastReadId past the last message marks no future message read', async () => {
  const { buyer, second, markRead, getThread } = await createUnreadChat();

  await markRead('999999999');

  expect((await getThread(buyer)).otherUserLastReadId).toBe(second.id);
});
