import { executeStatement, queryRow, sql } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { ReportReason } from './reportSchemas.ts';
import type { StoredEvidence, Target, TargetSnapshot } from './targets.ts';

export interface NewReport {
  caseId: string;
  reporterId: string;
  reason: ReportReason;
  details: string;
  evidence: StoredEvidence;
  createdAt: Date;
}

/** Returns the target's open case, whose row lock serialises the caller with a decision. */
export function upsertOpenCase(
  transaction: Transaction,
  { targetType, targetId }: Target,
  { authorId, relatedUserId }: TargetSnapshot,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    transaction,
    sql`
      INSERT INTO report_cases (target_type, target_id, author_id, related_user_id, created_at)
      VALUES (${targetType}, ${targetId}, ${authorId}, ${relatedUserId}, ${now})
      ON CONFLICT (target_type, target_id) WHERE decision IS NULL
        DO UPDATE SET report_count = report_cases.report_count
      RETURNING id
    `,
  );
}

/** Returns false when the case already has a report from this reporter. */
export async function insertReport(
  transaction: Transaction,
  { caseId, reporterId, reason, details, evidence, createdAt }: NewReport,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    sql`
      WITH inserted AS (
        INSERT INTO reports (case_id, reporter_id, reason, details, evidence, created_at)
        VALUES (
          ${caseId}, ${reporterId}, ${reason}, ${details},
          jsonb_strip_nulls(${JSON.stringify(evidence)}), ${createdAt}
        )
        ON CONFLICT (case_id, reporter_id) DO NOTHING
        RETURNING case_id
      )
      UPDATE report_cases
      SET report_count = report_count + 1
      WHERE id IN (SELECT case_id FROM inserted)
    `,
  );

  return rowCount === 1;
}

/** Erases what an account's reports, and the cases against it, hold of its data. */
export async function eraseReportData(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const statements = [
    // A moderator's free text can name the user.
    sql`
      UPDATE moderator_actions
      SET reason = ''
      WHERE (subject_type, subject_id) IN (
        SELECT target_type, target_id FROM report_cases WHERE author_id = ${userId}
        UNION ALL
        SELECT 'user', ${userId}
      )
    `,
    sql`DELETE FROM report_cases WHERE author_id = ${userId}`,
    sql`
      UPDATE reports
      SET details = '', evidence = evidence - 'precedingMessages'
      WHERE reporter_id = ${userId}
    `,
    sql`DELETE FROM suspended_items WHERE seller_id = ${userId}`,
  ];

  for (const statement of statements) {
    await executeStatement(transaction, statement);
  }
}
