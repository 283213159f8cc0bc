import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { type Member, unwrapResponse } from '../../dev/apiClient.ts';
import { sendMessage } from '../../src/modules/chat/messages.ts';
import { createItem } from './items.ts';
import type { TestServer } from './testServer.ts';
import { createUser } from './users.ts';

export async function createChat(server: TestServer, itemFields = {}) {
  const seller = await createUser(server);
  const buyer = await createUser(server);
  const item = await createItem(seller, itemFields);
  const thread = await unwrapResponse(
    buyer.post('/threads', { itemId: item.id }),
  );

  return { seller, buyer, item, thread };
}

export async function listMessages(user: Member, thread, query = 'afterId=0') {
  const page = await unwrapResponse(
    user.get(`/threads/${thread.id}/messages?${query}`),
  );
  return page.items;
}

/** Stores a message without a socket. */
export async function createMessage(
  server: TestServer,
  sender: Member,
  thread,
  fields = { text: 'Is it still available?' },
) {
  await sendMessage(server.context, sender.id, {
    threadId: thread.id,
    clientMessageId: randomUUID(),
    ...fields,
  });
  const [message] = await listMessages(sender, thread, 'limit=1');

  return message;
}

/** Sends `message.send`, and resolves with the `message.new` or `error` frame that answers it. */
export async function sendOverSocket(
  socket,
  thread,
  fields = { text: 'Hello' },
) {
  const clientMessageId = randomUUID();
  socket.sendFrame('message.send', {
    threadId: thread.id,
    clientMessageId,
    ...fields,
  });

  return vi.waitUntil(
    () =>
      socket
        .getFrames('message.new')
        .find(message => message.clientMessageId === clientMessageId) ??
      socket
        .getFrames('error')
        .find(error => error.request.data.clientMessageId === clientMessageId),
    { timeout: 10_000, interval: 10 },
  );
}
