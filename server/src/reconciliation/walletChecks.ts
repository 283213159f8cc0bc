import { type Sql, sql } from '../database/query.ts';
import { type Check, compareValues } from './check.ts';

interface EntrySumRow {
  id: string;
  pendingSumMinor: number;
  availableSumMinor: number;
  expectedPendingMinor: number;
  expectedAvailableMinor: number;
}

function buildEntrySumJoin(entryCondition: Sql): Sql {
  return sql`
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(pending_change_minor), 0)::integer AS pending_sum_minor,
        coalesce(sum(available_change_minor), 0)::integer AS available_sum_minor
      FROM wallet_entries
      WHERE ${entryCondition}
    ) AS sums
  `;
}

function compareEntrySums(row: EntrySumRow): string[] {
  return compareValues({
    'sum of pending entries': [row.pendingSumMinor, row.expectedPendingMinor],
    'sum of available entries': [
      row.availableSumMinor,
      row.expectedAvailableMinor,
    ],
  });
}

export const orderEntryCheck: Check<EntrySumRow> = {
  subject: 'order',
  query: sql`
    SELECT id, sums.*,
      CASE WHEN status IN ('completed', 'cancelled', 'refunded') THEN 0 ELSE item_minor END
        AS expected_pending_minor,
      CASE status WHEN 'completed' THEN item_minor ELSE 0 END AS expected_available_minor
    FROM orders
    ${buildEntrySumJoin(sql`order_id = orders.id AND user_id = orders.seller_id`)}
  `,
  findRowDifferences: compareEntrySums,
};

export const withdrawalEntryCheck: Check<EntrySumRow> = {
  subject: 'withdrawal',
  query: sql`
    SELECT id, sums.*, 0 AS expected_pending_minor,
      CASE status WHEN 'failed' THEN 0 ELSE -amount_minor END AS expected_available_minor
    FROM withdrawals
    ${buildEntrySumJoin(sql`withdrawal_id = withdrawals.id AND user_id = withdrawals.user_id`)}
  `,
  findRowDifferences: compareEntrySums,
};

export const balanceCheck: Check<EntrySumRow> = {
  subject: 'wallet of user',
  query: sql`
    SELECT user_id AS id, sums.*,
      pending_minor AS expected_pending_minor, available_minor AS expected_available_minor
    FROM wallets
    ${buildEntrySumJoin(sql`user_id = wallets.user_id`)}
  `,
  findRowDifferences: compareEntrySums,
};
