import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/errors.ts';

export interface ThreadKey {
  itemId: string;
  buyerId: string;
  sellerId: string;
}

/** A thread whose row lock is held. Every write to a thread's messages or offers needs it. */
export interface LockedThread extends ThreadKey {
  id: string;
}

export function getOtherUserId(thread: ThreadKey, userId: string): string {
  return thread.buyerId === userId ? thread.sellerId : thread.buyerId;
}

/** Throws a 404 unless `userId` is the thread's buyer or seller. */
export async function lockThread(
  transaction: Transaction,
  threadId: string,
  userId: string,
): Promise<LockedThread> {
  const thread = await queryOptionalRow<LockedThread>(
    transaction,
    sql`
      SELECT id, item_id, buyer_id, seller_id
      FROM threads
      WHERE id = ${threadId} AND ${userId} IN (buyer_id, seller_id)
      FOR NO KEY UPDATE
    `,
  );

  if (!thread) {
    throw createNotFoundError('chat');
  }

  return thread;
}

export async function lockOrCreateThread(
  transaction: Transaction,
  { itemId, buyerId, sellerId }: ThreadKey,
  now: Date,
): Promise<LockedThread> {
  await executeStatement(
    transaction,
    sql`
      WITH new_thread AS (
        INSERT INTO threads (item_id, buyer_id, seller_id, created_at)
        VALUES (${itemId}, ${buyerId}, ${sellerId}, ${now})
        ON CONFLICT (item_id, buyer_id) DO NOTHING
        RETURNING id, buyer_id, seller_id
      )
      INSERT INTO thread_participants (thread_id, user_id)
      SELECT id, unnest(ARRAY[buyer_id, seller_id]) FROM new_thread
    `,
  );

  return queryRow(
    transaction,
    sql`
      SELECT id, item_id, buyer_id, seller_id
      FROM threads
      WHERE item_id = ${itemId} AND buyer_id = ${buyerId}
      FOR NO KEY UPDATE
    `,
  );
}
