import { expect, test } from 'vitest';
import { withTransaction } from '../../../src/database/transaction.ts';
import { removeMessage } from '../../../src/modules/chat/messages.ts';
import { addSystemMessage } from '../../../src/modules/chat/systemMessages.ts';
import {
  createChat,
  createMessage,
  listMessages,
  sendOverSocket,
} from '../../support/chats.ts';
import { createPhotoUrl, downloadMedia } from '../../support/photos.ts';
import { openSocket } from '../../support/sockets.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

async function createConnectedChat() {
  const chat = await createChat(server);
  return { ...chat, buyerSocket: await openSocket(server, chat.buyer) };
}

test("a message reaches the recipient's socket on another process", async () => {
  const { buyer, buyerSocket, seller, thread } = await createConnectedChat();
  const sellerSocket = await openSocket(
    await startSecondServer(server),
    seller,
  );

  await sendOverSocket(buyerSocket, thread, { text: ' Any wear? ' });

  expect(await sellerSocket.waitForFrame('message.new')).toMatchObject({
    threadId: thread.id,
    senderId: buyer.id,
    text: 'Any wear?',
  });
});

test('a resent message is acknowledged again and stored once', async () => {
  const { buyer, buyerSocket, thread } = await createConnectedChat();
  const request = { threadId: thread.id, clientMessageId: 'a', text: 'Hi' };

  buyerSocket.sendFrame('message.send', request);
  buyerSocket.sendFrame('message.send', request);

  await expect.poll(() => buyerSocket.getFrames('message.new')).toHaveLength(2);
  expect(await listMessages(buyer, thread)).toHaveLength(1);
});

test.each([
  ['no text or photo', {}, 'Write a message or add a photo.'],
  ['only spaces', { text: '  ' }, 'Write a message or add a photo.'],
  [
    '2,001 characters',
    { text: 'a'.repeat(2001) },
    'Use 2,000 characters or fewer.',
  ],
])('a message with %s is refused', async (_, fields, message) => {
  const { buyerSocket, thread } = await createConnectedChat();

  expect(await sendOverSocket(buyerSocket, thread, fields)).toMatchObject({
    message,
  });
});

test('2,000 emoji fit in a message', async () => {
  const { buyerSocket, thread } = await createConnectedChat();
  const text = '👗'.repeat(2000);

  expect(await sendOverSocket(buyerSocket, thread, { text })).toMatchObject({
    text,
  });
});

test('a message about a removed item is refused', async () => {
  const { buyerSocket, seller, item, thread } = await createConnectedChat();
  await seller.delete(`/items/${item.id}`);

  expect(await sendOverSocket(buyerSocket, thread)).toMatchObject({
    code: 'item_removed',
  });
});

test('a user cannot imitate a system message', async () => {
  const { buyer, buyerSocket, thread } = await createConnectedChat();
  const fields = {
    text: 'The buyer paid.',
    kind: 'system',
    senderId: null,
    orderId: '1',
  };

  expect(await sendOverSocket(buyerSocket, thread, fields)).toMatchObject({
    kind: 'user',
    senderId: buyer.id,
    orderId: null,
  });
});

test('a system message has no sender and is not unread', async () => {
  const { seller, thread } = await createChat(server);
  const { itemId, buyerId, sellerId } = thread;

  await withTransaction(server.context.pool, transaction =>
    addSystemMessage(server.context, transaction, {
      itemId,
      buyerId,
      sellerId,
      text: 'The buyer paid.',
    }),
  );

  expect((await seller.get('/threads')).body.items).toMatchObject([
    { lastMessage: { kind: 'system', senderId: null }, unreadCount: 0 },
  ]);
});

test("a photo's signed URL works until it expires", async () => {
  const { buyer, buyerSocket, thread } = await createConnectedChat();
  const photoUrl = await createPhotoUrl(buyer, 'message');
  const { photo } = await sendOverSocket(buyerSocket, thread, { photoUrl });
  expect((await downloadMedia(server, photo.zoomUrl)).status).toBe(200);

  await server.advanceClock({ hours: 1 });

  expect((await downloadMedia(server, photo.zoomUrl)).status).toBe(404);
});

test("another user's upload cannot be attached", async () => {
  const { buyerSocket, seller, thread } = await createConnectedChat();
  const photoUrl = await createPhotoUrl(seller, 'message');

  expect(await sendOverSocket(buyerSocket, thread, { photoUrl })).toMatchObject(
    { code: 'photo_not_found' },
  );
});

test('a message with bank details carries a payment warning', async () => {
  const { buyerSocket, thread } = await createConnectedChat();

  const message = await sendOverSocket(buyerSocket, thread, {
    text: 'Pay 20-00-00 55779911',
  });

  expect(message.hasPaymentWarning).toBe(true);
});

test.each([
  ['afterId', ['4', '5']],
  ['beforeId', ['2', '1']],
])('%s of the third message lists %j', async (parameter, expectedTexts) => {
  const { buyer, thread } = await createChat(server);
  const messages = [];

  for (const text of ['1', '2', '3', '4', '5']) {
    messages.push(await createMessage(server, buyer, thread, { text }));
  }

  const page = await listMessages(
    buyer,
    thread,
    `${parameter}=${messages[2].id}`,
  );

  expect(page.map(message => message.text)).toEqual(expectedTexts);
});

test('a removed message loses its content on the open sockets', async () => {
  const { buyerSocket, seller, thread } = await createConnectedChat();
  const photoUrl = await createPhotoUrl(seller, 'message');
  const { id } = await createMessage(server, seller, thread, {
    text: 'Rude',
    photoUrl,
  });

  await withTransaction(server.context.pool, transaction =>
    removeMessage(server.context, transaction, id),
  );

  expect(await buyerSocket.waitForFrame('message.removed')).toMatchObject({
    id,
    kind: 'removed',
    text: null,
    photo: null,
  });
});
