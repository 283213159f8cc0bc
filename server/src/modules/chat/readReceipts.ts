import type { Context } from '../../context.ts';
import { queryOptionalRow, sql } from '../../database/query.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { publishAfterCommit } from '../../realtime/events.ts';
import type { ThreadRead } from './schemas.ts';
import { lockThread } from './threadLocks.ts';

interface ReadReceipt {
  threadId: string;
  userId: string;
  lastReadId: string;
  readAt: string;
}

declare module '../../realtime/events.ts' {
  interface EventPayloads {
    thread_read: { receipt: ReadReceipt; userIds: string[] };
  }
}

/** Returns undefined when the user had already read that far. */
function updateLastReadId(
  transaction: Transaction,
  userId: string,
  { threadId, lastReadId }: ThreadRead,
  now: Date,
): Promise<{ lastReadId: string } | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      WITH last_read AS (
        SELECT max(id) AS id
        FROM messages
        WHERE thread_id = ${threadId} ${lastReadId ? sql`AND id <= ${lastReadId}` : sql``}
      ), unread AS (
        SELECT count(*) AS message_count
        FROM messages
        WHERE thread_id = ${threadId} AND id > (SELECT id FROM last_read) AND sender_id <> ${userId}
      )
      UPDATE thread_participants
      SET last_read_id = last_read.id,
        read_at = ${now},
        unread_count = unread.message_count,
        email_due_at = CASE WHEN unread.message_count > 0 THEN email_due_at END
      FROM last_read, unread
      WHERE thread_id = ${threadId} AND user_id = ${userId}
        AND coalesce(last_read_id, 0) < last_read.id
      RETURNING last_read_id
    `,
  );
}

/** Without `lastReadId`, marks the whole thread read. */
export async function markThreadRead(
  context: Context,
  userId: string,
  request: ThreadRead,
): Promise<void> {
  const now = context.clock.now();

  await withTransaction(context.pool, async transaction => {
    // The row lock keeps a concurrent message out of the recount.
    const thread = await lockThread(transaction, request.threadId, userId);
    const row = await updateLastReadId(transaction, userId, request, now);

    if (row) {
      publishAfterCommit(context, transaction, 'thread_read', {
        receipt: {
          threadId: thread.id,
          userId,
          lastReadId: row.lastReadId,
          readAt: now.toISOString(),
        },
        userIds: [thread.buyerId, thread.sellerId],
      });
    }
  });
}
