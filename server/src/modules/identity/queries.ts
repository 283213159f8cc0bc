import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import { getRowLimit, type PageQuery } from '../../http/pagination.ts';

export type VerificationStatus =
  'processing' | 'in_review' | 'passed' | 'failed';

export interface VerificationRow {
  id: string;
  userId: string;
  status: VerificationStatus;
  reason: string | null;
  createdAt: Date;
}

export interface Outcome {
  status: Exclude<VerificationStatus, 'processing'>;
  reason: string | null;
}

const VERIFICATION_COLUMNS = sql`id, user_id, status, reason, created_at`;

export function insertVerification(
  database: Database,
  userId: string,
  now: Date,
): Promise<VerificationRow> {
  return queryRow(
    database,
    sql`
      INSERT INTO identity_verifications (user_id, created_at, next_attempt_at)
      VALUES (${userId}, ${now}, ${now})
      RETURNING ${VERIFICATION_COLUMNS}
    `,
  );
}

export function selectVerification(
  database: Database,
  verificationId: string,
): Promise<VerificationRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${VERIFICATION_COLUMNS} FROM identity_verifications WHERE id = ${verificationId}`,
  );
}

/** Newest first. */
export function selectUserVerifications(
  database: Database,
  userId: string,
): Promise<VerificationRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${VERIFICATION_COLUMNS}
      FROM identity_verifications
      WHERE user_id = ${userId}
      ORDER BY id DESC
    `,
  );
}

/** Oldest first, without the moderator's own check and those of deleted accounts. */
export function selectVerificationsInReview(
  database: Database,
  moderatorId: string,
  query: PageQuery,
): Promise<(VerificationRow & { previousFailureCount: number })[]> {
  return queryRows(
    database,
    sql`
      SELECT ${VERIFICATION_COLUMNS}, (
        SELECT count(*)::integer
        FROM identity_verifications AS previous
        WHERE previous.user_id = verification.user_id AND previous.status = 'failed'
      ) AS previous_failure_count
      FROM identity_verifications AS verification
      WHERE status = 'in_review'
        AND user_id <> ${moderatorId}
        AND id > ${query.cursor ?? 0}
        AND EXISTS (SELECT FROM users WHERE users.id = user_id AND deleted_at IS NULL)
      ORDER BY id
      LIMIT ${getRowLimit(query)}
    `,
  );
}

/** A compare-and-set: returns false when the row no longer has `verification.status`. */
export async function updateOutcome(
  database: Database,
  verification: VerificationRow,
  { status, reason }: Outcome,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`
      UPDATE identity_verifications
      SET status = ${status}, reason = ${reason}, next_attempt_at = NULL
      WHERE id = ${verification.id} AND status = ${verification.status}
    `,
  );

  return rowCount === 1;
}

export async function updateNextAttempt(
  database: Database,
  verificationId: string,
  nextAttemptAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE identity_verifications
      SET next_attempt_at = ${nextAttemptAt}
      WHERE id = ${verificationId} AND status = 'processing'
    `,
  );
}

export async function updateUserVerified(
  database: Database,
  userId: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE users SET verified = true WHERE id = ${userId} AND deleted_at IS NULL`,
  );
}
