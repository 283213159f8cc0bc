import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import type { PhotoPurpose } from '../media/schemas.ts';
import { toPhoto } from '../media/urls.ts';
import type { User } from '../users/schemas.ts';
import { loadUsers } from '../users/service.ts';
import {
  type CaseRow,
  type CaseSummaryRow,
  selectCase,
  selectCaseReports,
  selectOpenCasePage,
} from './caseQueries.ts';
import type {
  CaseAction,
  CaseQuery,
  CaseSummary,
  Evidence,
  ReportCase,
} from './caseSchemas.ts';
import type { TargetType } from './reportSchemas.ts';
import { selectTargetSnapshot, type StoredEvidence } from './targets.ts';

const PHOTO_PURPOSES: Partial<Record<TargetType, PhotoPurpose>> = {
  user: 'avatar',
  message: 'message',
};

function toEvidence(
  context: Context,
  targetType: TargetType,
  { photos = [], ...fields }: StoredEvidence,
): Evidence {
  const purpose = PHOTO_PURPOSES[targetType] ?? 'listing';
  return {
    ...fields,
    photos: photos.map(photo => toPhoto(context, purpose, photo)),
  };
}

function toCaseSummary(
  context: Context,
  row: CaseSummaryRow,
  author: User,
): CaseSummary {
  return {
    ...row,
    author,
    evidence: toEvidence(context, row.targetType, row.evidence),
  };
}

export function createOwnCaseError(): ApiError {
  return new ApiError(
    403,
    'own_case',
    'Another moderator must handle this, because it involves you.',
  );
}

export function getCaseActions(row: CaseRow): CaseAction[] {
  if (row.decision) {
    return [];
  }

  const actions: CaseAction[] = ['dismiss'];

  if (row.targetType !== 'user') {
    actions.push('remove');
  }

  if (!row.isAuthorDeleted) {
    actions.push('suspend');
  }

  return actions;
}

/** Refuses a moderator who is a party, since a case names its reporters. */
export async function getCaseRow(
  database: Database,
  moderatorId: string,
  caseId: string,
): Promise<CaseRow> {
  const row = await selectCase(database, caseId, moderatorId);

  if (!row) {
    throw createNotFoundError('report');
  }

  if (row.isModeratorParty) {
    throw createOwnCaseError();
  }

  return row;
}

export async function listOpenCases(
  context: Context,
  moderatorId: string,
  query: CaseQuery,
): Promise<Page<CaseSummary>> {
  const rows = await selectOpenCasePage(context.pool, moderatorId, query);
  const getUser = await loadUsers(
    context,
    rows.map(row => row.authorId),
  );

  return createPage(rows, query, row =>
    toCaseSummary(context, row, getUser(row.authorId)),
  );
}

export async function getCase(
  context: Context,
  moderatorId: string,
  caseId: string,
): Promise<ReportCase> {
  const row = await getCaseRow(context.pool, moderatorId, caseId);
  const reports = await selectCaseReports(context.pool, caseId);
  const snapshot = await selectTargetSnapshot(context.pool, row, row.authorId);
  const getUser = await loadUsers(context, [
    row.authorId,
    ...reports.map(report => report.reporterId),
  ]);

  return {
    ...toCaseSummary(context, row, getUser(row.authorId)),
    reports: reports.map(report => ({
      ...report,
      reporter: getUser(report.reporterId),
      changedEvidence:
        report.changedEvidence &&
        toEvidence(context, row.targetType, report.changedEvidence),
    })),
    isTargetVisible: snapshot !== undefined,
    isAuthorSuspended: row.isAuthorSuspended,
    upheldCaseCount: row.upheldCaseCount,
    decision:
      row.decision && row.decidedAt
        ? {
            action: row.decision,
            reason: row.decisionReason,
            createdAt: row.decidedAt,
          }
        : null,
    availableActions: getCaseActions(row),
  };
}
