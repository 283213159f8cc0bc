import {
  type Database,
  executeStatement,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import {
  buildNewestFirstClause,
  type PageQuery,
} from '../../http/pagination.ts';
import { buildPartyCondition } from './caseQueries.ts';

interface SuspensionRow {
  /** The user's id. */
  id: string;
  reason: string;
  createdAt: Date;
}

/** A repeated suspension keeps the first time. */
export async function markUserSuspended(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE users SET suspended_at = coalesce(suspended_at, ${now}) WHERE id = ${userId}`,
  );
}

export async function isSuspensionParty(
  database: Database,
  userId: string,
  moderatorId: string,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    sql`
      SELECT FROM report_cases
      WHERE author_id = ${userId} AND decision = 'suspend' AND ${buildPartyCondition(moderatorId)}
    `,
  );

  return rows.length > 0;
}

/** Returns false unless the user exists and was suspended. */
export async function clearUserSuspension(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    sql`
      UPDATE users
      SET suspended_at = NULL
      WHERE id = ${userId} AND suspended_at IS NOT NULL AND deleted_at IS NULL
    `,
  );

  return rowCount === 1;
}

/**
 * Takes the listings of the users that match `userCondition` off sale, except
 * those that a purchase holds. The user lock serialises this with a lift.
 */
export async function hideListings(
  database: Database,
  userCondition: Sql,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      WITH sellers AS (
        SELECT id FROM users WHERE suspended_at IS NOT NULL AND ${userCondition} FOR SHARE SKIP LOCKED
      ), on_sale AS (
        SELECT id
        FROM items
        WHERE seller_id = ANY(ARRAY(SELECT id FROM sellers))
          AND status IN ('active', 'reserved') AND checkout_id IS NULL
        ORDER BY id
        FOR NO KEY UPDATE
      ), hidden AS (
        UPDATE items SET status = 'removed' WHERE id IN (SELECT id FROM on_sale)
        RETURNING id, seller_id
      )
      INSERT INTO suspended_items (item_id, seller_id)
      SELECT id, seller_id FROM hidden
    `,
  );
}

export async function restoreListings(
  transaction: Transaction,
  sellerId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      WITH restored AS (
        DELETE FROM suspended_items WHERE seller_id = ${sellerId} RETURNING item_id
      )
      UPDATE items
      SET status = CASE WHEN is_reserved_by_seller THEN 'reserved' ELSE 'active' END
      WHERE id IN (SELECT item_id FROM restored)
    `,
  );
}

export function selectSuspensionPage(
  database: Database,
  query: PageQuery,
): Promise<SuspensionRow[]> {
  return queryRows(
    database,
    sql`
      SELECT id, suspended_at AS created_at, coalesce((
        SELECT reason
        FROM moderator_actions
        WHERE subject_type = 'user' AND subject_id = users.id AND action = 'user_suspended'
        ORDER BY id DESC
        LIMIT 1
      ), '') AS reason
      FROM users
      WHERE suspended_at IS NOT NULL AND deleted_at IS NULL
      ${buildNewestFirstClause(sql`id`, query)}
    `,
  );
}
