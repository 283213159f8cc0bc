import {
  type Database,
  executeStatement,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import {
  buildNewestFirstClause,
  type PageQuery,
} from '../../http/pagination.ts';

export async function insertBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO blocks (blocker_id, blocked_id, created_at)
      VALUES (${blockerId}, ${blockedId}, ${now})
      ON CONFLICT DO NOTHING
    `,
  );
}

export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
}

export function selectBlockStatus(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<{ isBlocked: boolean }> {
  return queryRow(
    database,
    sql`
      SELECT EXISTS (
        SELECT FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}
      ) AS is_blocked
    `,
  );
}

export function selectBlockedIdPage(
  database: Database,
  blockerId: string,
  query: PageQuery,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    sql`
      SELECT blocked_id AS id
      FROM blocks
      WHERE blocker_id = ${blockerId}
      ${buildNewestFirstClause(sql`blocked_id`, query)}
    `,
  );
}
