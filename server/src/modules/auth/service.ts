import type { Context } from '../../context.ts';
import { isConstraintViolation } from '../../database/query.ts';
import { withTransaction } from '../../database/transaction.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import type { Session } from '../../http/session.ts';
import { getAccount } from '../users/service.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { insertUser, selectCredentialsByIdentifier } from './queries.ts';
import type { AuthResult, SignInBody, SignUpBody } from './schemas.ts';
import { createSession, revokeSessions } from './sessions.ts';

const RESERVED_USERNAMES = ['admin', 'support', 'moderator', 'rehang'];

function createUsernameTakenError(): ApiError {
  return createFieldError('username', 'That username is taken.', {
    statusCode: 409,
    code: 'username_taken',
  });
}

export function rethrowUniqueViolation(error: unknown): never {
  if (isConstraintViolation(error, 'users_email_key')) {
    throw createFieldError('email', 'That email already has an account.', {
      statusCode: 409,
      code: 'email_taken',
    });
  }

  throw isConstraintViolation(error, 'users_username_key')
    ? createUsernameTakenError()
    : error;
}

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
  const user = await insertUser(
    context.pool,
    { email, username, passwordHash },
    context.clock.now(),
  ).catch(rethrowUniqueViolation);

  return startSession(context, user.id, deviceName);
}

export async function signIn(
  context: Context,
  body: SignInBody,
): Promise<AuthResult> {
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

  if (credentials.isSuspended) {
    const message =
      "This account is suspended. We've emailed you the reason. Reply to that email to appeal, get your data or have your account deleted.";
    throw new ApiError(403, 'account_suspended', message);
  }

  return startSession(context, credentials.userId, body.deviceName);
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
