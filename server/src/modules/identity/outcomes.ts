import { addHours, addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import { sql } from '../../database/query.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { processDueRows } from '../../jobs/dueRows.ts';
import { awaitProviderCall } from '../../providers/awaitProviderCall.ts';
import type { Verification } from '../../providers/IdentityProvider.ts';
import { getProvider } from '../../providers/operatorProviders.ts';
import { createNotification } from '../notifications/service.ts';
import {
  type Outcome,
  selectVerification,
  updateNextAttempt,
  updateOutcome,
  updateUserVerified,
  type VerificationRow,
} from './queries.ts';

const POLL_MINUTES = 5;
const TIMEOUT_HOURS = 24;

const TIMEOUT_OUTCOME: Outcome = {
  status: 'failed',
  reason: `The check wasn't finished within ${TIMEOUT_HOURS} hours.`,
};

function describeOutcome({ status, reason }: Outcome): {
  title: string;
  body: string;
} {
  switch (status) {
    case 'passed':
      return {
        title: "You're verified",
        body: 'The Verified badge now shows on your profile and listings.',
      };
    case 'in_review':
      return {
        title: "We're reviewing your identity check",
        body: "A moderator will take a closer look. We'll tell you the result.",
      };
    case 'failed':
      return {
        title: "We couldn't verify your identity",
        body: reason ?? 'You can try again from Settings.',
      };
  }
}

/** Returns false when another request changed the verification first. */
export async function recordOutcome(
  context: Context,
  transaction: Transaction,
  verification: VerificationRow,
  outcome: Outcome,
): Promise<boolean> {
  if (!(await updateOutcome(transaction, verification, outcome))) {
    return false;
  }

  if (outcome.status === 'passed') {
    await updateUserVerified(transaction, verification.userId);
  }

  await createNotification(context, transaction, {
    ...describeOutcome(outcome),
    userId: verification.userId,
    type: `identity_${outcome.status}`,
    path: '/settings/identity',
    shouldEmail: outcome.status !== 'in_review',
  });

  return true;
}

function toOutcome(result: Verification | undefined): Outcome | undefined {
  switch (result?.status) {
    case 'passed':
    case 'failed':
      return { status: result.status, reason: result.reason };
    case 'needs_review':
      return { status: 'in_review', reason: result.reason };
    default:
      return undefined;
  }
}

/** Applies the provider's current state. Requests, webhooks and the job all call it. */
export async function syncVerification(
  context: Context,
  verificationId: string,
): Promise<void> {
  const verification = await selectVerification(context.pool, verificationId);

  if (verification?.status !== 'processing') {
    return;
  }

  const result = await awaitProviderCall(
    context,
    getProvider(context, 'identity').getVerification(verificationId),
  );
  const now = context.clock.now();
  const isTimedOut = now >= addHours(verification.createdAt, TIMEOUT_HOURS);
  const outcome =
    toOutcome(result) ?? (isTimedOut ? TIMEOUT_OUTCOME : undefined);

  if (outcome) {
    await withTransaction(context.pool, transaction =>
      recordOutcome(context, transaction, verification, outcome),
    );
  } else {
    const nextAttemptAt = addMinutes(now, POLL_MINUTES);
    await updateNextAttempt(context.pool, verificationId, nextAttemptAt);
  }
}

export function pollDueVerifications(context: Context): Promise<void> {
  const source = { table: sql`identity_verifications`, idColumn: sql`id` };
  return processDueRows(context, source, syncVerification);
}
