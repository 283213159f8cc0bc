import type { Context } from '../../context.ts';
import {
  executeStatement,
  queryOptionalRow,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createEmailTakenError } from './errors.ts';
import { createKeyedHash } from './keyedHash.ts';

function hashEmail(context: Context, email: string): Buffer {
  return createKeyedHash(context, `suspended:${email}`);
}

/** Makes a suspension outlive the deletion of its account. */
export async function insertSuspendedEmail(
  context: Context,
  transaction: Transaction,
  email: string,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`INSERT INTO suspended_emails (email_hash) VALUES (${hashEmail(context, email)})`,
  );
}

/**
 * Call it after writing `email` to `users`, whose unique index waits for a deletion
 * in progress. The error is that of a taken address, which discloses no suspension.
 */
export async function assertEmailNotSuspended(
  context: Context,
  transaction: Transaction,
  email: string,
): Promise<void> {
  const row = await queryOptionalRow(
    transaction,
    sql`SELECT FROM suspended_emails WHERE email_hash = ${hashEmail(context, email)}`,
  );

  if (row) {
    throw createEmailTakenError();
  }
}
