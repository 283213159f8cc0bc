import { isConstraintViolation } from '../../database/query.ts';
import { type ApiError, createFieldError } from '../../http/errors.ts';

export function createUsernameTakenError(): ApiError {
  return createFieldError('username', 'That username is taken.', {
    statusCode: 409,
    code: 'username_taken',
  });
}

export function createEmailTakenError(): ApiError {
  return createFieldError('email', 'That email already has an account.', {
    statusCode: 409,
    code: 'email_taken',
  });
}

export function rethrowUniqueViolation(error: unknown): never {
  if (isConstraintViolation(error, 'users_email_key')) {
    throw createEmailTakenError();
  }

  throw isConstraintViolation(error, 'users_username_key')
    ? createUsernameTakenError()
    : error;
}
