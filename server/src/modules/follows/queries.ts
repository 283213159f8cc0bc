import {
  type Database,
  executeStatement,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import {
  buildNewestFirstClause,
  type PageQuery,
} from '../../http/pagination.ts';

/** Returns the number of inserted rows: 0 when the follow exists. */
export function insertFollow(
  transaction: Transaction,
  followerId: string,
  sellerId: string,
  now: Date,
): Promise<number> {
  return executeStatement(
    transaction,
    sql`
      INSERT INTO follows (follower_id, seller_id, created_at)
      VALUES (${followerId}, ${sellerId}, ${now})
      ON CONFLICT DO NOTHING
    `,
  );
}

/** Returns the number of deleted rows. */
export function deleteFollow(
  transaction: Transaction,
  followerId: string,
  sellerId: string,
): Promise<number> {
  return executeStatement(
    transaction,
    sql`DELETE FROM follows WHERE follower_id = ${followerId} AND seller_id = ${sellerId}`,
  );
}

export async function updateFollowerCount(
  transaction: Transaction,
  sellerId: string,
  increment: number,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE users SET follower_count = follower_count + ${increment} WHERE id = ${sellerId}`,
  );
}

export function selectFollowPage(
  database: Database,
  followerId: string,
  query: PageQuery,
): Promise<{ id: string; sellerId: string }[]> {
  return queryRows(
    database,
    sql`
      SELECT follows.id, follows.seller_id
      FROM follows
      JOIN users ON users.id = follows.seller_id
      WHERE follows.follower_id = ${followerId} AND users.deleted_at IS NULL
      ${buildNewestFirstClause(sql`follows.id`, query)}
    `,
  );
}

export function selectFollowedIds(
  database: Database,
  followerId: string,
): Promise<{ ids: string[] }> {
  return queryRow(
    database,
    sql`SELECT ARRAY(SELECT seller_id FROM follows WHERE follower_id = ${followerId}) AS ids`,
  );
}
