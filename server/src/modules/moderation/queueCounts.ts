import {
  type Database,
  queryRow,
  type Sql,
  sql,
} from '../../database/query.ts';
import { buildOpenCaseCondition } from './caseQueries.ts';
import type { CaseQuery } from './caseSchemas.ts';
import type { QueueCounts } from './consoleSchemas.ts';
import { buildOpenFlagCondition } from './flagQueries.ts';

export function selectQueueCounts(
  database: Database,
  moderatorId: string,
): Promise<QueueCounts> {
  const buildCaseCount = (queue: CaseQuery['queue']): Sql =>
    sql`(SELECT count(*)::integer FROM report_cases WHERE ${buildOpenCaseCondition(queue, moderatorId)})`;

  return queryRow(
    database,
    sql`
      SELECT
        (
          SELECT count(*)::integer
          FROM claims
          JOIN orders ON orders.id = order_id
          WHERE claims.status = 'open' AND ${moderatorId} NOT IN (buyer_id, seller_id)
        ) AS claims,
        (
          SELECT count(*)::integer
          FROM identity_verifications
          JOIN users ON users.id = user_id
          WHERE status = 'in_review' AND user_id <> ${moderatorId} AND deleted_at IS NULL
        ) AS verifications,
        ${buildCaseCount('shows')} AS shows,
        ${buildCaseCount('listings')} AS listings,
        ${buildCaseCount('other')} AS other,
        (
          SELECT count(*)::integer FROM moderator_flags WHERE ${buildOpenFlagCondition(moderatorId)}
        ) AS flags
    `,
  );
}
