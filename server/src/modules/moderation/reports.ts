import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../../http/errors.ts';
import { countAttempt } from '../auth/attemptLimits.ts';
import { insertReport, upsertOpenCase } from './reportQueries.ts';
import type { ReportBody } from './reportSchemas.ts';
import { selectTargetSnapshot, TARGET_NOUNS } from './targets.ts';

/** Keeps one user from flooding the queues. */
const MAX_REPORTS_PER_WINDOW = 30;

export async function createReport(
  context: Context,
  reporterId: string,
  { reason, details = '', ...target }: ReportBody,
): Promise<void> {
  if (reason === 'other' && !details) {
    throw createFieldError('details', "Tell us what's wrong.");
  }

  await countAttempt(context, `report:${reporterId}`, MAX_REPORTS_PER_WINDOW);
  const noun = TARGET_NOUNS[target.targetType];

  await withTransaction(context.pool, async transaction => {
    const snapshot = await selectTargetSnapshot(
      transaction,
      target,
      reporterId,
    );

    if (!snapshot) {
      throw createNotFoundError(noun);
    }

    if (snapshot.authorId === reporterId) {
      throw new ApiError(
        409,
        'own_content',
        `You can't report your own ${noun}.`,
      );
    }

    const createdAt = context.clock.now();
    const openCase = await upsertOpenCase(
      transaction,
      target,
      snapshot,
      createdAt,
    );
    const isInserted = await insertReport(transaction, {
      caseId: openCase.id,
      reporterId,
      reason,
      details,
      evidence: snapshot.evidence,
      createdAt,
    });

    if (!isInserted) {
      const message = `You've already reported this ${noun}. We'll tell you what we decide.`;
      throw new ApiError(409, 'already_reported', message);
    }
  });
}
