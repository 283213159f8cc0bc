import { randomBytes } from 'node:crypto';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { DeletionBlocker } from './schemas.ts';

const MAX_LISTED_BLOCKERS = 60;

/**
 * Returns undefined when the account is already deleted. Unlike `lockUser`, this
 * lock conflicts with the FOR KEY SHARE that a starting checkout takes on its parties.
 */
export function lockUserForDeletion(
  transaction: Transaction,
  userId: string,
): Promise<{ email: string; isSuspended: boolean } | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      SELECT email, suspended_at IS NOT NULL AS is_suspended
      FROM users WHERE id = ${userId} AND deleted_at IS NULL
      FOR UPDATE
    `,
  );
}

/** One statement, so that a checkout that is becoming an order is seen as one or the other. */
export function selectBlockers(
  database: Database,
  userId: string,
): Promise<DeletionBlocker[]> {
  return queryRows(
    database,
    sql`
      WITH blocker AS (
        SELECT 'order' AS type, id, checkout_id, buyer_id
        FROM orders
        WHERE (buyer_id = ${userId} OR seller_id = ${userId})
          AND status IN ('paid', 'label_created', 'shipped', 'delivered', 'disputed')
        UNION ALL
        SELECT 'checkout', id, id, buyer_id
        FROM checkouts
        WHERE (buyer_id = ${userId} OR seller_id = ${userId})
          AND status IN ('authorizing', 'capturing')
        ORDER BY checkout_id
        LIMIT ${MAX_LISTED_BLOCKERS}
      )
      SELECT type, id, lines.titles[1] AS title, lines.item_ids,
        CASE WHEN buyer_id = ${userId} THEN 'buyer' ELSE 'seller' END AS role
      FROM blocker, LATERAL (
        SELECT array_agg(title ORDER BY item_id) AS titles,
          array_agg(item_id ORDER BY item_id) AS item_ids
        FROM checkout_items
        JOIN items ON items.id = item_id
        WHERE checkout_items.checkout_id = blocker.checkout_id
      ) AS lines
      ORDER BY blocker.checkout_id
    `,
  );
}

/** Returns the ids of the listings that were on sale or reserved. */
export async function removeListings(
  database: Database,
  sellerId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string; wasSold: boolean }>(
    database,
    sql`
      UPDATE items
      SET status = 'removed'
      WHERE seller_id = ${sellerId} AND status <> 'removed'
      RETURNING id, checkout_id IS NOT NULL AS was_sold
    `,
  );

  return rows.filter(row => !row.wasSold).map(row => row.id);
}

/** Call it before `anonymizeUser`, which clears two of the identifiers. */
export async function insertErasure(
  database: Database,
  userId: string,
  dueAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      WITH address AS (
        SELECT full_name, line1, line2, postcode FROM addresses WHERE user_id = ${userId}
        UNION
        SELECT copy ->> 'fullName', copy ->> 'line1', copy ->> 'line2', copy ->> 'postcode'
        FROM (
          SELECT delivery_address AS copy FROM orders WHERE buyer_id = ${userId}
          UNION ALL
          SELECT sender_address FROM orders WHERE seller_id = ${userId}
        ) AS copies
      ), identifier AS (
        SELECT unnest(ARRAY[email, username]) AS value FROM users WHERE id = ${userId}
        UNION
        SELECT unnest(ARRAY[full_name, line1, line2, postcode]) FROM address
      )
      INSERT INTO account_erasures (user_id, identifiers, next_attempt_at)
      SELECT ${userId}, array_agg(value), ${dueAt} FROM identifier WHERE value IS NOT NULL
    `,
  );
}

/** Ends access, and frees the email and username for a new account. The row stays for orders. */
export async function anonymizeUser(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE users
      SET deleted_at = ${now}, email = NULL, password_hash = NULL,
        username = ${randomBytes(10).toString('hex')}, email_verified = false, role = 'user',
        verified = false, rating_sum = 0, rating_count = 0, sale_count = 0, fast_shipment_count = 0
      WHERE id = ${userId}
    `,
  );
}
