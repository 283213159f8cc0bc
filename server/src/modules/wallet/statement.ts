import { tz } from '@date-fns/tz';
import { stringify } from 'csv-stringify/sync';
import { format } from 'date-fns';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { SignatureQuery } from '../media/schemas.ts';
import { createMediaUrl, hasValidSignature } from '../media/urls.ts';
import type { WalletEntryKind } from './entries.ts';
import { selectStatementRows, type StatementRow } from './queries.ts';

const COLUMNS = [
  'Date',
  'Type',
  'Reference',
  'Items',
  'Pending change (£)',
  'Available change (£)',
  'Available balance (£)',
];

const KIND_LABELS: Record<WalletEntryKind, string> = {
  sale_pending: 'Sale',
  sale_released: 'Sale released',
  refund_reversal: 'Refund to buyer',
  withdrawal: 'Withdrawal',
  withdrawal_reversal: 'Withdrawal returned',
};

/** Nothing is stored under this key: it is what the URL's signature covers. */
export function getStatementKey(userId: string): string {
  return `statement/${userId}/statement.csv`;
}

export function createStatementUrl(context: Context, userId: string): string {
  return createMediaUrl(context, getStatementKey(userId));
}

function toRecord(row: StatementRow): (string | number)[] {
  return [
    format(row.createdAt, 'yyyy-MM-dd HH:mm', { in: tz('Europe/London') }),
    KIND_LABELS[row.kind],
    row.orderId ? `Order ${row.orderId}` : `Withdrawal ${row.withdrawalId}`,
    row.title,
    row.pendingChangeMinor,
    row.availableChangeMinor,
    row.availableMinor,
  ];
}

export async function renderStatement(
  context: Context,
  userId: string,
  signature: SignatureQuery,
): Promise<string> {
  if (!hasValidSignature(context, getStatementKey(userId), signature)) {
    throw createNotFoundError('statement');
  }

  const rows = await selectStatementRows(context.pool, userId);

  return stringify([COLUMNS, ...rows.map(toRecord)], {
    // Excel needs the byte order mark to read UTF-8.
    bom: true,
    record_delimiter: 'windows',
    // Text that starts with "=" must not run as a formula, but "-12.00" must stay a number.
    escape_formulas: true,
    cast: {
      number: amountMinor => ({
        value: (amountMinor / 100).toFixed(2),
        escape_formulas: false,
      }),
    },
  });
}
