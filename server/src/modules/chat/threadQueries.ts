import {
  type Database,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import {
  buildNewestFirstClause,
  type PageQuery,
} from '../../http/pagination.ts';
import type { ThreadKey } from './threadLocks.ts';

/** A thread as one of its two users sees it. */
export interface ThreadRow extends ThreadKey {
  id: string;
  lastMessageId: string | null;
  unreadCount: number;
  otherUserId: string;
  otherUserLastReadId: string | null;
  otherUserReadAt: Date | null;
}

function buildThreadSelect(viewerId: string): Sql {
  return sql`
    SELECT threads.id, threads.item_id, threads.buyer_id, threads.seller_id,
      threads.last_message_id, viewer.unread_count, other.user_id AS other_user_id,
      other.last_read_id AS other_user_last_read_id, other.read_at AS other_user_read_at
    FROM threads
    JOIN thread_participants AS viewer ON viewer.thread_id = threads.id AND viewer.user_id = ${viewerId}
    JOIN thread_participants AS other ON other.thread_id = threads.id AND other.user_id <> ${viewerId}
  `;
}

export function selectThread(
  database: Database,
  viewerId: string,
  threadId: string,
): Promise<ThreadRow | undefined> {
  return queryOptionalRow(
    database,
    sql`${buildThreadSelect(viewerId)} WHERE threads.id = ${threadId}`,
  );
}

export function selectThreadId(
  database: Database,
  { itemId, buyerId }: ThreadKey,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT id FROM threads WHERE item_id = ${itemId} AND buyer_id = ${buyerId}`,
  );
}

/** The viewer's threads that have a message, most recently active first. */
export function selectThreadPage(
  database: Database,
  viewerId: string,
  query: PageQuery & { itemId?: string },
): Promise<ThreadRow[]> {
  const itemCondition = query.itemId
    ? sql`AND item_id = ${query.itemId}`
    : sql``;
  const pageClause = buildNewestFirstClause(sql`last_message_id`, query);
  // One index scan for each role reads a page's rows, however many threads the user has.
  const buildRoleSelect = (userColumn: Sql): Sql => sql`
    SELECT id FROM threads
    WHERE ${userColumn} = ${viewerId} AND last_message_id IS NOT NULL ${itemCondition} ${pageClause}
  `;

  return queryRows(
    database,
    sql`
      ${buildThreadSelect(viewerId)}
      WHERE threads.id IN (
        (${buildRoleSelect(sql`buyer_id`)}) UNION ALL (${buildRoleSelect(sql`seller_id`)})
      )
      ${pageClause}
    `,
  );
}

/** The thread of an order's first item. Undefined unless `userId` is a party to the order. */
export function selectOrderThreadKey(
  database: Database,
  userId: string,
  orderId: string,
): Promise<ThreadKey | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT order_items.item_id, orders.buyer_id, orders.seller_id
      FROM orders
      JOIN order_items ON order_items.order_id = orders.id
      WHERE orders.id = ${orderId} AND ${userId} IN (orders.buyer_id, orders.seller_id)
      ORDER BY order_items.item_id
      LIMIT 1
    `,
  );
}

export function countUnreadMessages(
  database: Database,
  userId: string,
): Promise<{ unreadCount: number }> {
  return queryRow(
    database,
    sql`
      SELECT coalesce(sum(unread_count), 0)::integer AS unread_count
      FROM thread_participants
      WHERE user_id = ${userId} AND unread_count > 0
    `,
  );
}
