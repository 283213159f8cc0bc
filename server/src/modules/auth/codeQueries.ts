import {
  type Database,
  executeStatement,
  queryOptionalRow,
  sql,
} from '../../database/query.ts';

export type CodePurpose = 'email_verification' | 'password_reset';

export interface CodeKey {
  userId: string;
  purpose: CodePurpose;
}

export async function upsertCode(
  database: Database,
  { userId, purpose }: CodeKey,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO verification_codes (user_id, purpose, code_hash, expires_at)
      VALUES (${userId}, ${purpose}, ${codeHash}, ${expiresAt})
      ON CONFLICT (user_id, purpose) DO UPDATE
      SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0
    `,
  );
}

/** Returns undefined when the user has no unexpired code. */
export function incrementCodeAttempts(
  database: Database,
  { userId, purpose }: CodeKey,
  now: Date,
): Promise<{ attemptCount: number } | undefined> {
  return queryOptionalRow(
    database,
    sql`
      UPDATE verification_codes
      SET attempt_count = attempt_count + 1
      WHERE user_id = ${userId} AND purpose = ${purpose} AND expires_at > ${now}
      RETURNING attempt_count
    `,
  );
}

/** Returns whether the stored code had `codeHash`. */
export async function deleteMatchingCode(
  database: Database,
  { userId, purpose }: CodeKey,
  codeHash: Buffer,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`
      DELETE FROM verification_codes
      WHERE user_id = ${userId} AND purpose = ${purpose} AND code_hash = ${codeHash}
    `,
  );

  return rowCount === 1;
}
