import type { Context } from '../../context.ts';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { JobPayloads } from '../../jobs/jobTypes.ts';
import type { Email } from '../../providers/Mailer.ts';

declare module '../../jobs/jobTypes.ts' {
  interface JobPayloads {
    email_former_address: { emailId: string };
  }
}

/**
 * Call it before `transaction` replaces or clears the user's address. The
 * address waits in a row that erasure can delete, and not in the job's payload.
 */
export async function enqueueFormerAddressEmail(
  transaction: Transaction,
  userId: string,
  { subject, text }: Omit<Email, 'to'>,
): Promise<void> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    sql`
      INSERT INTO former_address_emails (user_id, recipient, subject, text)
      SELECT id, email, ${subject}, ${text} FROM users WHERE id = ${userId}
      RETURNING id
    `,
  );

  await enqueueJob(transaction, 'email_former_address', { emailId: id });
}

export async function emailFormerAddress(
  context: Context,
  { emailId }: JobPayloads['email_former_address'],
): Promise<void> {
  const email = await queryOptionalRow<Email>(
    context.pool,
    sql`SELECT recipient AS "to", subject, text FROM former_address_emails WHERE id = ${emailId}`,
  );

  if (email) {
    await context.mailer.sendEmail(email);
    await executeStatement(
      context.pool,
      sql`DELETE FROM former_address_emails WHERE id = ${emailId}`,
    );
  }
}
