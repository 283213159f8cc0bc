import type { Context } from '../context.ts';
import { ApiError } from '../http/errors.ts';

/** For a call that a user is waiting on, and can repeat: an unknown outcome becomes a 503. */
export async function awaitProviderCall<Result>(
  context: Context,
  call: Promise<Result>,
): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    context.logger.warn(error, 'provider call has an unknown outcome');
    const message = "That's taking longer than it should. Please try again.";
    throw new ApiError(503, 'provider_unavailable', message);
  }
}
