export type FieldErrors = Record<string, string>;

/** A refusal that the client can act on. `message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    /** Further members of the response body. */
    readonly details: { fieldErrors?: FieldErrors } & Record<
      string,
      unknown
    > = {},
  ) {
    super(message);
  }
}

/** Also used for another user's private resource, whose existence is secret. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(
    404,
    'not_found',
    `We couldn't find that ${resourceName}.`,
  );
}

/** A temporary failure on our side, which the same request may survive later. */
export function createUnavailableError(): ApiError {
  const message = 'Rehang is busy right now. Please try again in a moment.';
  return new ApiError(503, 'service_unavailable', message);
}

export function createFieldError(
  field: string,
  message: string,
  { statusCode = 400, code = 'invalid_request' } = {},
): ApiError {
  return new ApiError(statusCode, code, message, {
    fieldErrors: { [field]: message },
  });
}
