import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { type ApiError, createFieldError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { selectAccount } from '../users/queries.ts';
import { countAttempt } from './attemptLimits.ts';
import {
  type CodeKey,
  type CodePurpose,
  deleteMatchingCode,
  incrementCodeAttempts,
  upsertCode,
} from './codeQueries.ts';
import { createKeyedHash } from './keyedHash.ts';
import { selectCredentialsByIdentifier } from './queries.ts';

declare module '../../jobs/jobTypes.ts' {
  interface JobPayloads {
    email_code: CodeKey;
  }
}

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;
const MAX_CODE_REQUESTS = 5;

const CODE_USES: Record<CodePurpose, string> = {
  email_verification: 'verify your email address',
  password_reset: 'reset your password',
};

/** `email` is part of the hash, so a code stops working when the address changes. */
function hashCode(context: Context, email: string, code: string): Buffer {
  return createKeyedHash(context, `code:${email}:${code}`);
}

export function createInvalidCodeError(): ApiError {
  return createFieldError(
    'code',
    "That code isn't right, or it has expired. Check it or send a new one.",
    { code: 'invalid_code' },
  );
}

/** Behaves the same, rate limit included, when `email` has no account. */
export async function requestCode(
  context: Context,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await countAttempt(context, `${purpose}:${email}`, MAX_CODE_REQUESTS);
  const owner = await selectCredentialsByIdentifier(context.pool, email);

  if (owner) {
    await withTransaction(context.pool, transaction =>
      enqueueJob(transaction, 'email_code', { userId: owner.userId, purpose }),
    );
  }
}

/** Generates the code inside the job, so that no job payload holds it in clear. */
export async function emailCode(context: Context, key: CodeKey): Promise<void> {
  const account = await selectAccount(context.pool, key.userId);

  if (!account) {
    return;
  }

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await upsertCode(
    context.pool,
    key,
    hashCode(context, account.email, code),
    addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  );

  await context.mailer.sendEmail({
    to: account.email,
    subject: `${code} is your Rehang code`,
    text: [
      `Enter ${code} in the Rehang app to ${CODE_USES[key.purpose]}. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
      "Never share this code. If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  });
}

/** Uses the code up, or throws. It runs outside a transaction, so that a wrong guess counts. */
export async function consumeCode(
  context: Context,
  key: CodeKey,
  { email, code }: { email: string; code: string },
): Promise<void> {
  const { pool, clock } = context;
  const codeHash = hashCode(context, email, code.replace(/\D/g, ''));
  const counter = await incrementCodeAttempts(pool, key, clock.now());
  const isUsable = counter && counter.attemptCount <= MAX_CODE_ATTEMPTS;

  if (!isUsable || !(await deleteMatchingCode(pool, key, codeHash))) {
    throw createInvalidCodeError();
  }
}
