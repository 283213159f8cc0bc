import rateLimit from '@fastify/rate-limit';
import type { Context } from '../context.ts';
import type { App } from '../module.ts';
import { ApiError } from './errors.ts';

/** Limits each account, or each address when signed out, per server process. */
export async function registerRateLimit(
  app: App,
  context: Context,
): Promise<void> {
  await app.register(rateLimit, {
    max: context.config.REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: request => request.session?.userId ?? request.ip,
    errorResponseBuilder: (_, { max, after }) =>
      new ApiError(
        429,
        'rate_limited',
        `That's more than ${max} requests in a minute. Try again in ${after}.`,
      ),
  });
}
