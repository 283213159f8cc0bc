import type { Static, TSchema } from 'typebox';
import type { Context } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import { assertStorableText, jsonAjv } from '../http/validation.ts';
import { createValidationError } from '../http/validationErrors.ts';
import { type Connection, type Frame, sendFrame } from './socketHub.ts';

export interface FrameHandler {
  type: string;
  handleData(
    context: Context,
    connection: Connection,
    data: unknown,
  ): Promise<void>;
}

/** Defines the handler of one client frame type, whose `data` must match `schema`. */
export function defineFrameHandler<Schema extends TSchema>(
  type: string,
  schema: Schema,
  handleData: (
    context: Context,
    connection: Connection,
    data: Static<Schema>,
  ) => Promise<void> | void,
): FrameHandler {
  const validateData = jsonAjv.compile<Static<Schema>>(schema);

  return {
    type,
    async handleData(context, connection, data) {
      assertStorableText(data);

      if (!validateData(data)) {
        throw createValidationError(validateData.errors ?? []);
      }

      await handleData(context, connection, data);
    },
  };
}

function createInvalidFrameError(): ApiError {
  return new ApiError(400, 'invalid_frame', "We couldn't read that message.");
}

function parseFrame(text: string): Partial<Frame> | null {
  try {
    return JSON.parse(text) as Partial<Frame> | null;
  } catch {
    throw createInvalidFrameError();
  }
}

/** Answers a refused frame with an `error` frame that echoes it as `request`. */
export async function handleFrame(
  context: Context,
  handlers: FrameHandler[],
  connection: Connection,
  text: string,
): Promise<void> {
  let request: Partial<Frame> | null = null;

  try {
    request = parseFrame(text);
    const handler = handlers.find(({ type }) => type === request?.type);

    if (!handler) {
      throw createInvalidFrameError();
    }

    await handler.handleData(context, connection, request?.data);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }

    const { code, message } = error;
    sendFrame(connection, { type: 'error', data: { code, message, request } });
  }
}
