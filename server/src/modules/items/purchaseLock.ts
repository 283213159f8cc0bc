import type { Context } from '../../context.ts';
import {
  executeStatement,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { publishItemsChanged } from './events.ts';
import { lockItems } from './queries.ts';

type PurchaseOutcome = 'unpaid' | 'cancelled' | 'completed' | 'refunded';

/** An unpaid checkout restores the seller's reservation. An order uses it up. */
const STATUS_BY_OUTCOME: Record<PurchaseOutcome, Sql> = {
  unpaid: sql`CASE WHEN is_reserved_by_seller THEN 'reserved' ELSE 'active' END`,
  cancelled: sql`'active'`,
  completed: sql`'sold'`,
  refunded: sql`'removed'`,
};

/** The caller holds the items' row locks, and has checked that they are available. */
export async function acquirePurchaseLock(
  context: Context,
  transaction: Transaction,
  checkoutId: string,
  lines: { item: { id: string }; priceMinor: number }[],
): Promise<void> {
  const itemIds = lines.map(line => line.item.id);
  const prices = lines.map(line => line.priceMinor);

  await executeStatement(
    transaction,
    sql`
      INSERT INTO checkout_items (checkout_id, item_id, price_minor)
      SELECT ${checkoutId}, * FROM unnest(${itemIds}::bigint[], ${prices}::integer[])
    `,
  );
  await executeStatement(
    transaction,
    sql`UPDATE items SET status = 'reserved', checkout_id = ${checkoutId} WHERE id = ANY(${itemIds})`,
  );

  publishItemsChanged(context, transaction, itemIds);
}

/** Gives the checkout's items their next status. One that a moderator removed stays removed. */
export async function endPurchaseLock(
  context: Context,
  transaction: Transaction,
  checkoutId: string,
  outcome: PurchaseOutcome,
): Promise<void> {
  const lines = await queryRows<{ itemId: string }>(
    transaction,
    sql`SELECT item_id FROM checkout_items WHERE checkout_id = ${checkoutId} AND is_live`,
  );
  const itemIds = lines.map(line => line.itemId);
  const isFinal = outcome === 'completed';
  const isReservationKept = outcome === 'unpaid';

  await lockItems(transaction, itemIds);
  await executeStatement(
    transaction,
    sql`UPDATE checkout_items SET is_live = ${isFinal} WHERE checkout_id = ${checkoutId}`,
  );
  await executeStatement(
    transaction,
    sql`
      UPDATE items
      SET status = CASE WHEN status = 'removed' THEN status ELSE ${STATUS_BY_OUTCOME[outcome]} END,
        checkout_id = CASE WHEN ${isFinal} THEN checkout_id END,
        is_reserved_by_seller = is_reserved_by_seller AND ${isReservationKept},
        reserved_for_user_id = CASE WHEN ${isReservationKept} THEN reserved_for_user_id END
      WHERE id = ANY(${itemIds})
    `,
  );

  publishItemsChanged(context, transaction, itemIds);
}
