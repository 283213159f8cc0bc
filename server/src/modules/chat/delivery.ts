import type { Context } from '../../context.ts';
import type { EventPayloads } from '../../realtime/events.ts';
import type { Frame } from '../../realtime/socketHub.ts';
import { selectDelivery, selectMessages } from './messageQueries.ts';
import { toMessage } from './presenter.ts';

/** The latest delivery in progress, by thread id. */
const pendingDeliveries = new Map<string, Promise<void>>();

function broadcastToUsers(
  context: Context,
  userIds: string[],
  frame: Frame,
): void {
  userIds.forEach(userId => context.sockets.broadcast(`user:${userId}`, frame));
}

async function broadcastMessage(
  context: Context,
  messageId: string,
  userIds: string[],
): Promise<void> {
  const row = await selectDelivery(context.pool, messageId);

  if (!row) {
    return;
  }

  const { senderUsername, alertUserId, ...message } = row;
  broadcastToUsers(context, userIds, {
    type: 'message.new',
    data: toMessage(context, message),
  });

  // Offers and system messages come with a stored notification instead.
  if (message.kind === 'user' && alertUserId) {
    broadcastToUsers(context, [alertUserId], {
      type: 'message.alert',
      data: {
        threadId: message.threadId,
        title: senderUsername,
        body: message.text ?? 'Sent you a photo',
      },
    });
  }
}

/** Delivers one thread's messages one at a time, so that a slow read cannot reorder them. */
export async function deliverMessage(
  context: Context,
  { threadId, messageId, userIds }: EventPayloads['message_created'],
): Promise<void> {
  const hasConnection = userIds.some(
    userId => context.sockets.getConnections(`user:${userId}`).length > 0,
  );

  if (!hasConnection) {
    return;
  }

  const delivery = Promise.allSettled([pendingDeliveries.get(threadId)]).then(
    () => broadcastMessage(context, messageId, userIds),
  );
  pendingDeliveries.set(threadId, delivery);

  try {
    await delivery;
  } finally {
    if (pendingDeliveries.get(threadId) === delivery) {
      pendingDeliveries.delete(threadId);
    }
  }
}

export async function deliverRemoval(
  context: Context,
  { messageId, userIds }: EventPayloads['message_removed'],
): Promise<void> {
  const [row] = await selectMessages(context.pool, [messageId]);

  if (row) {
    broadcastToUsers(context, userIds, {
      type: 'message.removed',
      data: toMessage(context, row),
    });
  }
}

export function deliverReadReceipt(
  context: Context,
  { receipt, userIds }: EventPayloads['thread_read'],
): void {
  broadcastToUsers(context, userIds, { type: 'thread.read', data: receipt });
}
