import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { createFieldError } from '../../http/errors.ts';
import type { Account } from '../users/schemas.ts';
import { getAccount } from '../users/service.ts';
import { countAttempt } from './attemptLimits.ts';
import { consumeCode, requestCode } from './codes.ts';
import { rethrowUniqueViolation } from './errors.ts';
import { enqueueFormerAddressEmail } from './formerAddressEmails.ts';
import { assertCurrentPassword } from './passwords.ts';
import { updateEmail, updateEmailVerified } from './queries.ts';
import type { EmailChangeBody } from './schemas.ts';
import { assertEmailNotSuspended } from './suspendedEmails.ts';

const MAX_EMAIL_CHANGES = 5;

export async function requestEmailVerification(
  context: Context,
  userId: string,
): Promise<void> {
  const { email, emailVerified } = await getAccount(context, userId);

  if (!emailVerified) {
    await requestCode(context, email, 'email_verification');
  }
}

export async function verifyEmail(
  context: Context,
  userId: string,
  code: string,
): Promise<Account> {
  const { email } = await getAccount(context, userId);

  await consumeCode(
    context,
    { userId, purpose: 'email_verification' },
    { email, code },
  );
  await updateEmailVerified(context.pool, userId, email);

  return getAccount(context, userId);
}

export async function changeEmail(
  context: Context,
  userId: string,
  { email, password }: EmailChangeBody,
): Promise<Account> {
  await assertCurrentPassword(context, userId, password);

  if (email === (await getAccount(context, userId)).email) {
    throw createFieldError('email', "That's already your email address.");
  }

  // Each change lets the user mail codes to another address.
  await countAttempt(context, `email_change:${userId}`, MAX_EMAIL_CHANGES);

  await withTransaction(context.pool, async transaction => {
    await enqueueFormerAddressEmail(transaction, userId, {
      subject: 'Your Rehang email address was changed',
      text: [
        `The email address of your Rehang account is now ${email}.`,
        "If this wasn't you, sign in with your username and change your password, or reply to this email.",
      ].join('\n\n'),
    });
    await updateEmail(transaction, userId, email);
    await assertEmailNotSuspended(context, transaction, email);
  }).catch(rethrowUniqueViolation);

  return getAccount(context, userId);
}
