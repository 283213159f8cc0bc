import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getRowLimit } from '../../http/pagination.ts';
import type { CaseAction, CaseDecisionBody, CaseQuery } from './caseSchemas.ts';
import type { NewReport } from './reportQueries.ts';
import type { ReportReason } from './reportSchemas.ts';
import type { StoredEvidence, Target } from './targets.ts';

export interface CaseSummaryRow extends Target {
  id: string;
  authorId: string;
  reason: ReportReason;
  evidence: StoredEvidence;
  reportCount: number;
  isShowLive: boolean;
  createdAt: Date;
}

export interface CaseRow extends CaseSummaryRow {
  decision: CaseAction | null;
  decisionReason: string;
  decidedAt: Date | null;
  isModeratorParty: boolean;
  isAuthorSuspended: boolean;
  isAuthorDeleted: boolean;
  upheldCaseCount: number;
}

interface ReportRow extends Omit<NewReport, 'caseId' | 'evidence'> {
  id: string;
  changedEvidence: StoredEvidence | null;
}

const MAX_LISTED_REPORTS = 50;

const QUEUE_CONDITIONS: Record<CaseQuery['queue'], Sql> = {
  shows: sql`target_type = 'show'`,
  listings: sql`target_type = 'item'`,
  other: sql`target_type NOT IN ('show', 'item')`,
};

const SUMMARY_COLUMNS = sql`
  report_cases.id, target_type, target_id, author_id, report_count, report_cases.created_at,
  first_report.reason, first_report.evidence,
  EXISTS (
    SELECT FROM shows WHERE target_type = 'show' AND shows.id = target_id AND status = 'live'
  ) AS is_show_live
`;

const FIRST_REPORT_JOIN = sql`
  CROSS JOIN LATERAL (
    SELECT reason, evidence FROM reports WHERE case_id = report_cases.id ORDER BY id LIMIT 1
  ) AS first_report
`;

/** Selects the rows of `report_cases` in which the user is a party. */
export function buildPartyCondition(userId: string): Sql {
  return sql`(
    author_id = ${userId}
    OR related_user_id IS NOT DISTINCT FROM ${userId}
    OR EXISTS (SELECT FROM reports WHERE case_id = report_cases.id AND reporter_id = ${userId})
  )`;
}

/** Selects the rows of `report_cases` in `queue` that the moderator may decide. */
export function buildOpenCaseCondition(
  queue: CaseQuery['queue'],
  moderatorId: string,
): Sql {
  return sql`decision IS NULL AND ${QUEUE_CONDITIONS[queue]} AND NOT ${buildPartyCondition(moderatorId)}`;
}

export function selectOpenCasePage(
  database: Database,
  moderatorId: string,
  query: CaseQuery,
): Promise<CaseSummaryRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${SUMMARY_COLUMNS}
      FROM report_cases
      ${FIRST_REPORT_JOIN}
      WHERE ${buildOpenCaseCondition(query.queue, moderatorId)}
        AND report_cases.id > ${query.cursor ?? 0}
      ORDER BY report_cases.id
      LIMIT ${getRowLimit(query)}
    `,
  );
}

export function selectCase(
  database: Database,
  caseId: string,
  moderatorId: string,
): Promise<CaseRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${SUMMARY_COLUMNS}, decision, decision_reason, decided_at,
        ${buildPartyCondition(moderatorId)} AS is_moderator_party,
        users.suspended_at IS NOT NULL AS is_author_suspended,
        users.deleted_at IS NOT NULL AS is_author_deleted,
        (
          SELECT count(*)::integer
          FROM report_cases AS other
          WHERE other.author_id = users.id AND other.id <> report_cases.id
            AND other.decision <> 'dismiss'
        ) AS upheld_case_count
      FROM report_cases
      JOIN users ON users.id = author_id
      ${FIRST_REPORT_JOIN}
      WHERE report_cases.id = ${caseId}
    `,
  );
}

export async function lockCase(
  transaction: Transaction,
  caseId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`SELECT FROM report_cases WHERE id = ${caseId} FOR NO KEY UPDATE`,
  );
}

export function selectCaseReports(
  database: Database,
  caseId: string,
): Promise<ReportRow[]> {
  return queryRows(
    database,
    sql`
      SELECT id, reporter_id, reason, details, created_at,
        CASE WHEN evidence <> lag(evidence) OVER (ORDER BY id) THEN evidence END AS changed_evidence
      FROM reports
      WHERE case_id = ${caseId}
      ORDER BY id
      LIMIT ${MAX_LISTED_REPORTS}
    `,
  );
}

export function selectReporterIds(
  database: Database,
  caseId: string,
): Promise<{ reporterId: string }[]> {
  return queryRows(
    database,
    sql`SELECT reporter_id FROM reports WHERE case_id = ${caseId}`,
  );
}

export async function updateCaseDecision(
  transaction: Transaction,
  caseId: string,
  { action, reason }: CaseDecisionBody,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      UPDATE report_cases
      SET decision = ${action}, decision_reason = ${reason}, decided_at = ${now}
      WHERE id = ${caseId}
    `,
  );
}
