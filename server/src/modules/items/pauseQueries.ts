import {
  type Database,
  executeStatement,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';

/**
 * Serialises a seller's pause with their new listings. A lock on the user's row
 * could deadlock with an order, which locks its items before it updates the seller.
 */
export async function lockListingPause(
  transaction: Transaction,
  sellerId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${`listing_pause:${sellerId}`}, 0))`,
  );
}

export async function updateListingPause(
  database: Database,
  sellerId: string,
  isPaused: boolean,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    isPaused
      ? sql`INSERT INTO listing_pauses (seller_id, created_at) VALUES (${sellerId}, ${now}) ON CONFLICT DO NOTHING`
      : sql`DELETE FROM listing_pauses WHERE seller_id = ${sellerId}`,
  );
}

/**
 * Includes reserved and removed items, which a cancelled order or a lifted
 * suspension can make active again. Locks in id order, as `lockItems` does.
 */
export async function updateItemsPaused(
  transaction: Transaction,
  sellerId: string,
  isPaused: boolean,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    sql`
      UPDATE items
      SET is_paused = ${isPaused}
      WHERE id = ANY(ARRAY(
        SELECT id FROM items
        WHERE seller_id = ${sellerId} AND status <> 'sold' AND is_paused <> ${isPaused}
        ORDER BY id
        FOR NO KEY UPDATE
      ))
      RETURNING id
    `,
  );

  return rows.map(row => row.id);
}
