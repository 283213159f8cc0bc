import { addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import {
  executeStatement,
  prepareStatement,
  queryRow,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { publishAfterCommit } from '../../realtime/events.ts';
import type { StoredPhoto } from '../media/schemas.ts';
import { getOtherUserId, type LockedThread } from './threadLocks.ts';

declare module '../../realtime/events.ts' {
  interface EventPayloads {
    message_created: { threadId: string; messageId: string; userIds: string[] };
  }
}

const UNREAD_EMAIL_DELAY_MINUTES = 30;

interface NewMessage {
  kind: 'user' | 'offer' | 'system';
  senderId?: string;
  clientMessageId?: string;
  text?: string;
  photo?: StoredPhoto;
  offerId?: string;
  orderId?: string;
}

function insertMessage(
  transaction: Transaction,
  threadId: string,
  message: NewMessage,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    transaction,
    prepareStatement(
      'insert_message',
      sql`
        WITH message AS (
          INSERT INTO messages (
            thread_id, previous_id, kind, sender_id, client_message_id,
            text, photo, offer_id, order_id, created_at
          )
          SELECT id, last_message_id, ${message.kind}, ${message.senderId}, ${message.clientMessageId},
            ${message.text}, ${message.photo}, ${message.offerId}, ${message.orderId}, ${now}
          FROM threads
          WHERE id = ${threadId}
          RETURNING id
        )
        UPDATE threads
        SET last_message_id = message.id
        FROM message
        WHERE threads.id = ${threadId}
        RETURNING message.id
      `,
    ),
  );
}

async function incrementUnreadCount(
  transaction: Transaction,
  threadId: string,
  recipientId: string,
  emailDueAt: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      UPDATE thread_participants
      SET unread_count = unread_count + 1,
        email_due_at = CASE WHEN unread_count = 0 THEN ${emailDueAt} ELSE email_due_at END
      WHERE thread_id = ${threadId} AND user_id = ${recipientId}
    `,
  );
}

/** Stores a message of any kind, and sends it to both users if `transaction` commits. */
export async function appendMessage(
  context: Context,
  transaction: Transaction,
  thread: LockedThread,
  message: NewMessage,
): Promise<void> {
  const now = context.clock.now();
  const { id } = await insertMessage(transaction, thread.id, message, now);

  // A system message is never unread: its event has a notification of its own.
  if (message.senderId) {
    await incrementUnreadCount(
      transaction,
      thread.id,
      getOtherUserId(thread, message.senderId),
      addMinutes(now, UNREAD_EMAIL_DELAY_MINUTES),
    );
  }

  publishAfterCommit(context, transaction, 'message_created', {
    threadId: thread.id,
    messageId: id,
    userIds: [thread.buyerId, thread.sellerId],
  });
}
