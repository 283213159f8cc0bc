import {
  type Database,
  prepareStatement,
  queryRow,
  sql,
} from '../../database/query.ts';
import { ApiError } from '../../http/errors.ts';
import { isAvailableTo } from '../items/availability.ts';
import type { ItemRow } from '../items/queries.ts';
import { selectViewerPurchase } from '../items/viewerQueries.ts';
import { isEitherBlocked } from '../users/queries.ts';
import type { ThreadAction } from './schemas.ts';
import type { ThreadKey } from './threadLocks.ts';

/** The facts that decide what a thread's users may do in it. */
export interface ThreadAccess {
  isItemRemoved: boolean;
  isEitherDeleted: boolean;
  isBlocked: boolean;
  hasOpenOrder: boolean;
  /** The buyer's latest order of the item, unless it was cancelled. */
  orderId: string | null;
}

export async function selectThreadAccess(
  database: Database,
  { itemId, buyerId, sellerId }: ThreadKey,
): Promise<ThreadAccess> {
  const access = await queryRow<Omit<ThreadAccess, 'isBlocked'>>(
    database,
    prepareStatement(
      'select_thread_access',
      sql`
        SELECT items.status = 'removed' AS is_item_removed,
          EXISTS (
            SELECT FROM users WHERE id IN (${buyerId}, ${sellerId}) AND deleted_at IS NOT NULL
          ) AS is_either_deleted,
          coalesce(latest_order.status NOT IN ('completed', 'refunded'), false) AS has_open_order,
          latest_order.id AS order_id
        FROM items
        LEFT JOIN LATERAL (
          SELECT orders.id, orders.status
          FROM order_items
          JOIN orders ON orders.id = order_items.order_id
          WHERE order_items.item_id = items.id AND orders.buyer_id = ${buyerId}
            AND orders.status <> 'cancelled'
          ORDER BY orders.id DESC
          LIMIT 1
        ) AS latest_order ON true
        WHERE items.id = ${itemId}
      `,
    ),
  );

  return {
    ...access,
    isBlocked: await isEitherBlocked(database, buyerId, sellerId),
  };
}

/** The error that a new message would get, or undefined when the thread is writable. */
export function getWriteError(access: ThreadAccess): ApiError | undefined {
  if (access.isEitherDeleted) {
    return new ApiError(409, 'member_deleted', 'This member has left Rehang.');
  }

  if (access.isItemRemoved) {
    return new ApiError(
      409,
      'item_removed',
      "This item was removed, so you can't send messages about it.",
    );
  }

  if (access.isBlocked && !access.hasOpenOrder) {
    return new ApiError(403, 'blocked', "You can't message this member.");
  }

  return undefined;
}

export async function assertThreadWritable(
  database: Database,
  thread: ThreadKey,
): Promise<void> {
  const error = getWriteError(await selectThreadAccess(database, thread));

  if (error) {
    throw error;
  }
}

/** Whether the item is held by a checkout that `userId` has yet to finish. */
export async function hasOpenCheckout(
  database: Database,
  item: ItemRow,
  userId: string,
): Promise<boolean> {
  return (
    item.checkoutId !== null &&
    (await selectViewerPurchase(database, item, userId)).hasOpenCheckout
  );
}

export function isReservedForBuyer(item: ItemRow, buyerId: string): boolean {
  return item.status === 'reserved' && isAvailableTo(item, buyerId);
}

export function getThreadActions(
  thread: ThreadKey,
  item: ItemRow,
  access: ThreadAccess,
  viewerId: string,
): ThreadAction[] {
  if (getWriteError(access)) {
    // A block must not leave the item reserved for someone who cannot buy it.
    return viewerId === thread.sellerId &&
      isReservedForBuyer(item, thread.buyerId)
      ? ['unreserve']
      : [];
  }

  if (!isAvailableTo(item, thread.buyerId)) {
    return ['message'];
  }

  if (viewerId === thread.buyerId) {
    return ['message', 'buy', 'offer'];
  }

  return [
    'message',
    isReservedForBuyer(item, thread.buyerId) ? 'unreserve' : 'reserve',
  ];
}
