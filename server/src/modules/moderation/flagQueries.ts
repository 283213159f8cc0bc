import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getRowLimit, type PageQuery } from '../../http/pagination.ts';
import type { Flag } from './consoleSchemas.ts';

interface FlagRow extends Omit<Flag, 'users'> {
  userIds: string[];
}

interface FlagSubject {
  subjectType: string;
  subjectId: string;
  userIds: string[];
}

/** The parties of a row of `moderator_flags`. */
const PARTY_IDS = sql`
  CASE subject_type
    WHEN 'order' THEN (SELECT ARRAY[buyer_id, seller_id] FROM orders WHERE orders.id = subject_id)
    ELSE ARRAY[subject_id]
  END
`;

export function buildOpenFlagCondition(moderatorId: string): Sql {
  return sql`resolved_at IS NULL AND ${moderatorId} <> ALL(${PARTY_IDS})`;
}

export function selectOpenFlagPage(
  database: Database,
  moderatorId: string,
  query: PageQuery,
): Promise<FlagRow[]> {
  return queryRows(
    database,
    sql`
      SELECT id, type, description, created_at, ${PARTY_IDS} AS user_ids, (
        SELECT jsonb_build_object(
          'title', (SELECT title FROM order_items WHERE order_id = orders.id ORDER BY item_id LIMIT 1),
          'totalMinor', total_minor,
          'paymentIntentId', payment_intent_id,
          'trackingNo', tracking_no
        )
        FROM orders
        WHERE subject_type = 'order' AND orders.id = subject_id
      ) AS order
      FROM moderator_flags
      WHERE ${buildOpenFlagCondition(moderatorId)} AND id > ${query.cursor ?? 0}
      ORDER BY id
      LIMIT ${getRowLimit(query)}
    `,
  );
}

export function lockOpenFlag(
  transaction: Transaction,
  flagId: string,
): Promise<FlagSubject | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      SELECT subject_type, subject_id, ${PARTY_IDS} AS user_ids
      FROM moderator_flags
      WHERE id = ${flagId} AND resolved_at IS NULL
      FOR NO KEY UPDATE
    `,
  );
}

export async function markFlagResolved(
  transaction: Transaction,
  flagId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE moderator_flags SET resolved_at = ${now} WHERE id = ${flagId}`,
  );
}
