import {
  type Database,
  executeStatement,
  queryRow,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';

export interface RefundRow {
  orderId: string;
  checkoutId: string;
  totalMinor: number;
  attemptNumber: number;
}

export async function insertRefund(
  transaction: Transaction,
  orderId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`INSERT INTO refunds (order_id, next_attempt_at) VALUES (${orderId}, ${now})`,
  );
}

export function selectRefund(
  database: Database,
  orderId: string,
): Promise<RefundRow> {
  return queryRow(
    database,
    sql`
      SELECT order_id, checkout_id, total_minor, attempt_number
      FROM refunds
      JOIN orders ON orders.id = order_id
      WHERE order_id = ${orderId}
    `,
  );
}

export async function markRefundSucceeded(
  database: Database,
  orderId: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE refunds SET status = 'succeeded', next_attempt_at = NULL WHERE order_id = ${orderId}`,
  );
}

/** A compare-and-set, so that two workers who see one refusal count it once. */
export async function scheduleNextRefundAttempt(
  database: Database,
  { orderId, attemptNumber }: RefundRow,
  nextAttemptAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE refunds
      SET attempt_number = attempt_number + 1, next_attempt_at = ${nextAttemptAt}
      WHERE order_id = ${orderId} AND status = 'pending' AND attempt_number = ${attemptNumber}
    `,
  );
}
