import { isAxiosError } from 'axios';
import type { ErrorBody } from './generatedApi';

export interface ApiError extends ErrorBody {
  /** 0 when no response arrived, so the request may or may not have taken effect. */
  status: number;
}

const UNEXPECTED_ERROR: ApiError = {
  status: 0,
  code: 'unexpected_error',
  message: 'Something went wrong. Please try again.',
};

function isErrorBody(value: unknown): value is ErrorBody {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    'message' in value
  );
}

/** Turns any rejection or query error into a code and a message for the user. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return isErrorBody(error) && 'status' in error
      ? (error as ApiError)
      : UNEXPECTED_ERROR;
  }

  if (error.response) {
    const { data, status } = error.response;
    return { ...(isErrorBody(data) ? data : UNEXPECTED_ERROR), status };
  }

  return error.code === 'ECONNABORTED'
    ? {
        status: 0,
        code: 'timeout',
        message: 'That took too long. Please try again.',
      }
    : {
        status: 0,
        code: 'network_error',
        message: "We can't reach Rehang. Check your connection and try again.",
      };
}

export function getErrorMessage(error: unknown): string | undefined {
  return error ? toApiError(error).message : undefined;
}

/** Whether sending the same request again could succeed. */
export function isTransientError({ status }: ApiError): boolean {
  return status === 0 || status === 429 || status >= 500;
}

/** Like `isTransientError`, for a query's `error`, which is undefined after a success. */
export function isTransientFailure(error: unknown): boolean {
  return error !== undefined && isTransientError(toApiError(error));
}
