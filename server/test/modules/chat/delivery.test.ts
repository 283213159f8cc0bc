import { expect, test } from 'vitest';
import {
  createChat,
  createMessage,
  sendOverSocket,
} from '../../support/chats.ts';
import { openSocket } from '../../support/sockets.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

test('a message alerts its recipient alone', async () => {
  const { buyer, seller, thread } = await createChat(server);
  const sellerSocket = await openSocket(server, seller);

  await createMessage(server, seller, thread, { text: 'Hello' });
  await createMessage(server, buyer, thread, { text: 'Any marks?' });

  expect(await sellerSocket.waitForFrame('message.alert')).toEqual({
    threadId: thread.id,
    title: buyer.username,
    body: 'Any marks?',
  });
});

test('a recipient who muted messages gets the message without an alert', async () => {
  const { buyer, seller, thread } = await createChat(server);
  await server.context.pool.query(
    "UPDATE users SET muted_push_topics = '{messages}' WHERE id = $1",
    [seller.id],
  );
  const sellerSocket = await openSocket(server, seller);

  await createMessage(server, buyer, thread);
  await sendOverSocket(sellerSocket, thread);

  expect(sellerSocket.getFrames('message.new')).toHaveLength(2);
  expect(sellerSocket.getFrames('message.alert')).toEqual([]);
});
