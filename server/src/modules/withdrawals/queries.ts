import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { PayoutAccount, Withdrawal } from './schemas.ts';

export interface WithdrawalRow extends Withdrawal {
  userId: string;
}

export interface NewWithdrawal {
  userId: string;
  amountMinor: number;
  idempotencyKey: string;
}

const WITHDRAWAL_COLUMNS = sql`id, user_id, amount_minor, status, created_at`;

export function selectWithdrawal(
  database: Database,
  withdrawalId: string,
): Promise<WithdrawalRow> {
  return queryRow(
    database,
    sql`SELECT ${WITHDRAWAL_COLUMNS} FROM withdrawals WHERE id = ${withdrawalId}`,
  );
}

export function selectWithdrawalByKey(
  database: Database,
  { userId, idempotencyKey }: NewWithdrawal,
): Promise<WithdrawalRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${WITHDRAWAL_COLUMNS} FROM withdrawals
      WHERE user_id = ${userId} AND idempotency_key = ${idempotencyKey}
    `,
  );
}

export function lockWithdrawal(
  transaction: Transaction,
  withdrawalId: string,
): Promise<WithdrawalRow> {
  return queryRow(
    transaction,
    sql`SELECT ${WITHDRAWAL_COLUMNS} FROM withdrawals WHERE id = ${withdrawalId} FOR NO KEY UPDATE`,
  );
}

/** The row is due at once, so the recurring job sends the payout after a crash. */
export function insertWithdrawal(
  database: Database,
  { userId, amountMinor, idempotencyKey }: NewWithdrawal,
  now: Date,
): Promise<WithdrawalRow> {
  return queryRow(
    database,
    sql`
      INSERT INTO withdrawals (user_id, amount_minor, idempotency_key, next_attempt_at, created_at)
      VALUES (${userId}, ${amountMinor}, ${idempotencyKey}, ${now}, ${now})
      RETURNING ${WITHDRAWAL_COLUMNS}
    `,
  );
}

export async function updateWithdrawal(
  database: Database,
  { id, status }: Withdrawal,
  nextAttemptAt: Date | null,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE withdrawals SET status = ${status}, next_attempt_at = ${nextAttemptAt} WHERE id = ${id}`,
  );
}

export function selectPayoutAccount(
  database: Database,
  userId: string,
): Promise<PayoutAccount> {
  return queryRow(
    database,
    sql`SELECT (SELECT bank_last4 FROM payout_accounts WHERE user_id = ${userId}) AS bank_last4`,
  );
}

export async function replacePayoutAccount(
  transaction: Transaction,
  userId: string,
  { bankLast4 }: PayoutAccount,
): Promise<void> {
  await executeStatement(
    transaction,
    bankLast4
      ? sql`
          INSERT INTO payout_accounts (user_id, bank_last4) VALUES (${userId}, ${bankLast4})
          ON CONFLICT (user_id) DO UPDATE SET bank_last4 = excluded.bank_last4
        `
      : sql`DELETE FROM payout_accounts WHERE user_id = ${userId}`,
  );
  await executeStatement(
    transaction,
    sql`UPDATE users SET payout_ready = ${bankLast4 !== null} WHERE id = ${userId}`,
  );
}
