import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getRowLimit, type PageQuery } from '../../http/pagination.ts';
import type { StoredPhoto } from '../media/schemas.ts';
import type { WalletEntryKind } from './entries.ts';
import type { Wallet, WalletTransaction } from './schemas.ts';

export interface TransactionRow extends Omit<WalletTransaction, 'photo'> {
  listingPhoto: StoredPhoto | null;
}

export interface StatementRow {
  kind: WalletEntryKind;
  title: string;
  orderId: string | null;
  withdrawalId: string | null;
  pendingChangeMinor: number;
  availableChangeMinor: number;
  availableMinor: number;
  createdAt: Date;
}

const SOLD_ITEMS_JOIN = sql`
  CROSS JOIN LATERAL (
    SELECT string_agg(title, ', ' ORDER BY item_id) AS titles,
      (array_agg(photos -> 0 ORDER BY item_id))[1] AS listing_photo
    FROM order_items
    WHERE order_id = entry.order_id
  ) AS sold_items
`;

export async function selectBalances(
  database: Database,
  userId: string,
): Promise<Wallet> {
  const wallet = await queryOptionalRow<Wallet>(
    database,
    sql`SELECT available_minor, pending_minor FROM wallets WHERE user_id = ${userId}`,
  );

  return wallet ?? { availableMinor: 0, pendingMinor: 0 };
}

/** Keeps the balances as read until `transaction` ends. */
export async function lockBalances(
  transaction: Transaction,
  userId: string,
): Promise<Wallet> {
  await executeStatement(
    transaction,
    sql`SELECT FROM wallets WHERE user_id = ${userId} FOR NO KEY UPDATE`,
  );

  return selectBalances(transaction, userId);
}

/** Newest first. An entry that a later one releases or reverses is left out. */
export function selectTransactionPage(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<TransactionRow[]> {
  const cursorCondition = query.cursor
    ? sql`
        AND (entry.created_at, entry.id)
          < (SELECT created_at, id FROM wallet_entries WHERE id = ${query.cursor} AND user_id = ${userId})
      `
    : sql``;

  return queryRows(
    database,
    sql`
      SELECT entry.id, entry.amount_minor, entry.order_id, entry.created_at, listing_photo,
        coalesce(titles, 'Withdrawal') AS title,
        CASE
          WHEN withdrawals.id IS NOT NULL THEN 'withdrawal_' || withdrawals.status
          WHEN entry.kind = 'refund_reversal' THEN 'sale_refunded'
          ELSE entry.kind
        END AS status
      FROM wallet_entries AS entry
      LEFT JOIN withdrawals ON withdrawals.id = entry.withdrawal_id
      ${SOLD_ITEMS_JOIN}
      WHERE entry.user_id = ${userId} ${cursorCondition}
        AND NOT EXISTS (SELECT FROM wallet_entries WHERE order_id = entry.order_id AND id > entry.id)
        AND NOT EXISTS (SELECT FROM wallet_entries WHERE withdrawal_id = entry.withdrawal_id AND id > entry.id)
      ORDER BY entry.created_at DESC, entry.id DESC
      LIMIT ${getRowLimit(query)}
    `,
  );
}

/** Every entry, oldest first, with the available balance after it. */
export function selectStatementRows(
  database: Database,
  userId: string,
): Promise<StatementRow[]> {
  return queryRows(
    database,
    sql`
      SELECT kind, order_id, withdrawal_id, pending_change_minor, available_change_minor, created_at,
        coalesce(titles, '') AS title,
        sum(available_change_minor) OVER (ORDER BY created_at, id)::integer AS available_minor
      FROM wallet_entries AS entry
      ${SOLD_ITEMS_JOIN}
      WHERE user_id = ${userId}
      ORDER BY created_at, id
    `,
  );
}
