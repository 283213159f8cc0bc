import type { Context } from '../../context.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { ApiError } from '../../http/errors.ts';
import { logModeratorAction } from '../audit/moderatorActions.ts';
import { createNotification } from '../notifications/service.ts';
import { assertNotEnded, requireShow } from '../shows/access.ts';
import { lockShow, selectShow } from '../shows/queries.ts';
import { lockUser } from '../users/queries.ts';
import {
  type CaseRow,
  lockCase,
  selectReporterIds,
  updateCaseDecision,
} from './caseQueries.ts';
import {
  createOwnCaseError,
  getCase,
  getCaseActions,
  getCaseRow,
} from './cases.ts';
import type {
  CaseAction,
  CaseDecisionBody,
  ReportCase,
} from './caseSchemas.ts';
import { removeTarget } from './removals.ts';
import { type Justification, suspendUser } from './suspensions.ts';
import { type Target, TARGET_NOUNS, type TargetSnapshot } from './targets.ts';

function assertActionAvailable(row: CaseRow, action: CaseAction): void {
  if (row.decision) {
    throw new ApiError(
      409,
      'already_decided',
      'A moderator has already decided this.',
    );
  }

  if (!getCaseActions(row).includes(action)) {
    throw new ApiError(
      409,
      'action_unavailable',
      "You can't do that for this report.",
    );
  }
}

function getRemovalVerb({ targetType }: Target): string {
  return targetType === 'show' ? 'ended' : 'removed';
}

function logTargetAction(
  context: Context,
  transaction: Transaction,
  target: Target,
  entry: Justification & { action: string },
): Promise<void> {
  return logModeratorAction(
    transaction,
    { ...entry, subjectType: target.targetType, subjectId: target.targetId },
    context.clock.now(),
  );
}

async function removeContent(
  context: Context,
  transaction: Transaction,
  content: Target & Pick<TargetSnapshot, 'authorId' | 'evidence'>,
  justification: Justification,
): Promise<void> {
  const verb = getRemovalVerb(content);
  const noun = TARGET_NOUNS[content.targetType];
  const subject = content.evidence.title ? `“${content.evidence.title}”` : 'It';

  await removeTarget(context, transaction, content);
  await logTargetAction(context, transaction, content, {
    ...justification,
    action: `${content.targetType}_${verb}`,
  });
  await createNotification(context, transaction, {
    userId: content.authorId,
    type: 'content_removed',
    title: `We ${verb} your ${noun}`,
    body: `${subject} broke our rules. The moderator's reason: ${justification.reason}`,
    path: '/notifications',
    shouldEmail: true,
  });
}

/** A reporter learns the outcome, but not the reason, which is for the author. */
async function notifyReporters(
  context: Context,
  transaction: Transaction,
  row: CaseRow,
  action: CaseAction,
): Promise<void> {
  const noun = TARGET_NOUNS[row.targetType];
  const bodies: Record<CaseAction, string> = {
    dismiss: `We looked at the ${noun} you reported and found that it doesn't break our rules.`,
    remove: `We ${getRemovalVerb(row)} the ${noun} you reported. Thanks for telling us.`,
    suspend: `We suspended the member behind the ${noun} you reported. Thanks for telling us.`,
  };

  for (const { reporterId } of await selectReporterIds(transaction, row.id)) {
    await createNotification(context, transaction, {
      userId: reporterId,
      type: 'report_decided',
      title: "We've reviewed your report",
      body: bodies[action],
      path: '/notifications',
      shouldEmail: false,
    });
  }
}

/** Closes every report of the case. A suspension also removes the reported content. */
export async function decideCase(
  context: Context,
  moderatorId: string,
  caseId: string,
  decision: CaseDecisionBody,
): Promise<ReportCase> {
  const { action, reason } = decision;
  const justification = { moderatorId, reason };

  await withTransaction(context.pool, async transaction => {
    const { authorId } = await getCaseRow(transaction, moderatorId, caseId);

    // The user lock comes first, as in erasure and suspension. The case lock
    // serialises this call with a new report.
    await lockUser(transaction, authorId);
    await lockCase(transaction, caseId);
    const row = await getCaseRow(transaction, moderatorId, caseId);
    assertActionAvailable(row, action);
    await updateCaseDecision(
      transaction,
      caseId,
      decision,
      context.clock.now(),
    );

    if (action === 'dismiss') {
      await logTargetAction(context, transaction, row, {
        ...justification,
        action: 'report_dismissed',
      });
    } else if (row.targetType !== 'user') {
      await removeContent(context, transaction, row, justification);
    }

    if (action === 'suspend') {
      await suspendUser(context, transaction, authorId, justification);
    }

    await notifyReporters(context, transaction, row, action);
  });

  return getCase(context, moderatorId, caseId);
}

/** Needs no report, since a moderator who reported the show could not decide its case. */
export async function endShowAsModerator(
  context: Context,
  showId: string,
  justification: Justification,
): Promise<void> {
  await withTransaction(context.pool, async transaction => {
    const { hostId, title } = requireShow(
      await selectShow(transaction, showId),
    );

    if (hostId === justification.moderatorId) {
      throw createOwnCaseError();
    }

    // The user lock comes first, as in decideCase.
    await lockUser(transaction, hostId);
    assertNotEnded(requireShow(await lockShow(transaction, showId)));
    await removeContent(
      context,
      transaction,
      {
        targetType: 'show',
        targetId: showId,
        authorId: hostId,
        evidence: { title },
      },
      justification,
    );
  });
}
