import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../../context.ts';
import { createFieldError } from '../../http/errors.ts';
import { countAttempt, resetAttempts } from './attemptLimits.ts';
import { type Credentials, selectCredentialsById } from './queries.ts';

const MAX_PASSWORD_ATTEMPTS = 10;

/** Uses Argon2id. Normalising lets "é" match however the keyboard composed it. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function getPasswordAttemptKey(userId: string): string {
  return `password:${userId}`;
}

/** Counts the attempt against the account's limit. A correct password resets the count. */
export async function verifyPassword(
  context: Context,
  { userId, passwordHash }: Credentials,
  password: string,
): Promise<boolean> {
  const attemptKey = getPasswordAttemptKey(userId);
  await countAttempt(context, attemptKey, MAX_PASSWORD_ATTEMPTS);
  const isCorrect = await verify(passwordHash, password.normalize('NFKC'));

  if (isCorrect) {
    await resetAttempts(context, attemptKey);
  }

  return isCorrect;
}

/** Guards an action that needs the signed-in user's current password. */
export async function assertCurrentPassword(
  context: Context,
  userId: string,
  password: string,
): Promise<void> {
  const credentials = await selectCredentialsById(context.pool, userId);

  if (!credentials || !(await verifyPassword(context, credentials, password))) {
    throw createFieldError('password', "That password isn't right.", {
      statusCode: 403,
      code: 'wrong_password',
    });
  }
}
