import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import type { Session } from '../../http/session.ts';
import { getAccount } from '../users/service.ts';
import { createUsernameTakenError, rethrowUniqueViolation } from './errors.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import {
  type Credentials,
  insertUser,
  selectCredentialsByIdentifier,
} from './queries.ts';
import type {
  AuthResult,
  CredentialsBody,
  SignInBody,
  SignUpBody,
} from './schemas.ts';
import { createSession, revokeSessions } from './sessions.ts';
import { assertEmailNotSuspended } from './suspendedEmails.ts';

const RESERVED_USERNAMES = ['admin', 'support', 'moderator', 'rehang'];

async function startSession(
  context: Context,
  userId: string,
  deviceName?: string,
): Promise<AuthResult> {
  return {
    token: await createSession(
      context.pool,
      { userId, deviceName },
      context.clock.now(),
    ),
    user: await getAccount(context, userId),
  };
}

export async function signUp(
  context: Context,
  body: SignUpBody,
): Promise<AuthResult> {
  const { email, username, password, deviceName } = body;

  if (RESERVED_USERNAMES.includes(username)) {
    throw createUsernameTakenError();
  }

  const passwordHash = await hashPassword(password);
  const userId = await withTransaction(context.pool, async transaction => {
    const { id } = await insertUser(
      transaction,
      { email, username, passwordHash },
      context.clock.now(),
    );
    await assertEmailNotSuspended(context, transaction, email);
    return id;
  }).catch(rethrowUniqueViolation);

  return startSession(context, userId, deviceName);
}

async function verifyCredentials(
  context: Context,
  body: CredentialsBody,
): Promise<Credentials> {
  const identifier = body.email || body.username;

  if (!identifier) {
    throw createFieldError('email', 'Enter your email or username.');
  }

  const credentials = await selectCredentialsByIdentifier(
    context.pool,
    identifier,
  );

  if (
    !credentials ||
    !(await verifyPassword(context, credentials, body.password))
  ) {
    const message =
      "Those details don't match an account. Check them and try again.";
    throw new ApiError(401, 'invalid_credentials', message);
  }

  return credentials;
}

export async function signIn(
  context: Context,
  body: SignInBody,
): Promise<AuthResult> {
  const credentials = await verifyCredentials(context, body);

  if (credentials.isSuspended) {
    const message =
      "This account is suspended. We've emailed you the reason. Reply to that email to appeal.";
    throw new ApiError(403, 'account_suspended', message);
  }

  return startSession(context, credentials.userId, body.deviceName);
}

/** Returns the user's id. A suspended user has no session, so each request carries the password. */
export async function authenticateSuspendedUser(
  context: Context,
  body: CredentialsBody,
): Promise<string> {
  const { userId, isSuspended } = await verifyCredentials(context, body);

  if (!isSuspended) {
    const message = "This account isn't suspended. Sign in to continue.";
    throw new ApiError(409, 'not_suspended', message);
  }

  return userId;
}

export async function signOut(
  context: Context,
  session: Session,
): Promise<void> {
  await withTransaction(context.pool, transaction =>
    revokeSessions(context, transaction, {
      userId: session.userId,
      onlyId: session.id,
    }),
  );
}
