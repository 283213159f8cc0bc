import { executeStatement, sql } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';

/** The sign of each kind's change to the two balances. */
const BALANCE_SIGNS = {
  sale_pending: { pending: 1, available: 0 },
  sale_released: { pending: -1, available: 1 },
  refund_reversal: { pending: -1, available: 0 },
  withdrawal: { pending: 0, available: -1 },
  withdrawal_reversal: { pending: 0, available: 1 },
};

export type WalletEntryKind = keyof typeof BALANCE_SIGNS;

/** It has either an `orderId` or a `withdrawalId`. */
export interface NewWalletEntry {
  userId: string;
  kind: WalletEntryKind;
  /** Always positive: `kind` gives the direction. */
  amountMinor: number;
  orderId?: string;
  withdrawalId?: string;
}

/**
 * The only code that changes a balance. Throws a constraint violation when the
 * entry already exists, or when it would make a balance negative.
 */
export async function addWalletEntry(
  transaction: Transaction,
  { userId, kind, amountMinor, orderId, withdrawalId }: NewWalletEntry,
  now: Date,
): Promise<void> {
  const pendingChangeMinor = BALANCE_SIGNS[kind].pending * amountMinor;
  const availableChangeMinor = BALANCE_SIGNS[kind].available * amountMinor;

  await executeStatement(
    transaction,
    sql`INSERT INTO wallets (user_id) VALUES (${userId}) ON CONFLICT DO NOTHING`,
  );
  await executeStatement(
    transaction,
    sql`
      UPDATE wallets
      SET pending_minor = pending_minor + ${pendingChangeMinor},
        available_minor = available_minor + ${availableChangeMinor}
      WHERE user_id = ${userId}
    `,
  );
  await executeStatement(
    transaction,
    sql`
      INSERT INTO wallet_entries (
        user_id, kind, order_id, withdrawal_id, amount_minor,
        pending_change_minor, available_change_minor, created_at
      )
      VALUES (
        ${userId}, ${kind}, ${orderId}, ${withdrawalId}, ${amountMinor},
        ${pendingChangeMinor}, ${availableChangeMinor}, ${now}
      )
    `,
  );
}
