import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import type { Session } from '../../http/session.ts';
import { createNotification } from '../notifications/service.ts';
import { resetAttempts } from './attemptLimits.ts';
import { consumeCode, createInvalidCodeError } from './codes.ts';
import {
  assertCurrentPassword,
  getPasswordAttemptKey,
  hashPassword,
} from './passwords.ts';
import {
  selectCredentialsByIdentifier,
  updateEmailVerified,
  updatePasswordHash,
} from './queries.ts';
import type {
  AuthResult,
  PasswordChangeBody,
  PasswordResetBody,
} from './schemas.ts';
import { signIn } from './service.ts';
import type { SessionSelection } from './sessionQueries.ts';
import { revokeSessions } from './sessions.ts';

async function replacePassword(
  context: Context,
  revokedSessions: SessionSelection,
  newPassword: string,
): Promise<void> {
  const { userId } = revokedSessions;
  const passwordHash = await hashPassword(newPassword);

  await withTransaction(context.pool, async transaction => {
    await updatePasswordHash(transaction, userId, passwordHash);
    await revokeSessions(context, transaction, revokedSessions);
    await createNotification(context, transaction, {
      userId,
      type: 'password_changed',
      title: 'Your password was changed',
      body: "We signed you out on your other devices. If this wasn't you, reset your password from the sign-in screen now.",
      path: '/settings/devices',
      shouldEmail: true,
    });
  });
}

export async function changePassword(
  context: Context,
  { id: sessionId, userId }: Session,
  { password, newPassword }: PasswordChangeBody,
): Promise<void> {
  await assertCurrentPassword(context, userId, password);
  await replacePassword(context, { userId, exceptId: sessionId }, newPassword);
}

/** Revokes every session, and then signs the caller in. */
export async function resetPassword(
  context: Context,
  { email, code, newPassword, deviceName }: PasswordResetBody,
): Promise<AuthResult> {
  const credentials = await selectCredentialsByIdentifier(context.pool, email);

  if (!credentials) {
    throw createInvalidCodeError();
  }

  const { userId } = credentials;
  await consumeCode(
    context,
    { userId, purpose: 'password_reset' },
    { email, code },
  );
  await replacePassword(context, { userId }, newPassword);

  // The code proves that the caller reads this address, and ends any lockout.
  await updateEmailVerified(context.pool, userId, email);
  await resetAttempts(context, getPasswordAttemptKey(userId));

  return signIn(context, { email, password: newPassword, deviceName });
}
