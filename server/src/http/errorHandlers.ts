import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnavailabilityError } from '../database/unavailability.ts';
import type { App } from '../module.ts';
import {
  ApiError,
  createNotFoundError,
  createUnavailableError,
} from './errors.ts';
import { createValidationError } from './validationErrors.ts';
import { MAX_BODY_BYTES } from './validation.ts';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }

  if (error.validationContext === 'params') {
    return createNotFoundError('page');
  }

  if (error.validation) {
    return createValidationError(error.validation);
  }

  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const message = `That's too much to send at once. The limit is ${MAX_BODY_BYTES / 1024} KB.`;
    return new ApiError(413, 'body_too_large', message);
  }

  if (isUnavailabilityError(error)) {
    return createUnavailableError();
  }

  if (error.statusCode && error.statusCode < 500) {
    const message = "We couldn't read that request.";
    return new ApiError(error.statusCode, 'invalid_request', message);
  }

  const message = 'Something went wrong on our side. Please try again.';
  return new ApiError(500, 'internal_error', message);
}

function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, code, message, details } = toApiError(error);

  if (statusCode >= 500 && !(error instanceof ApiError)) {
    request.log.error(error);
  }

  return reply.code(statusCode).send({ code, message, ...details });
}

/** For a URL that the router refuses, which reaches no hook. */
export function sendRoutingError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  sendError(error, request, reply.header('x-request-id', request.id));
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('page');
  });
}
