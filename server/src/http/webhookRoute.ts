import { Value } from 'typebox/value';
import type { Context } from '../context.ts';
import type { RouteRegistrar } from '../module.ts';
import {
  getProvider,
  type ProviderName,
} from '../providers/operatorProviders.ts';
import type { WebhookHint } from '../providers/providerTypes.ts';
import { ApiError } from './errors.ts';
import { IdSchema } from './schemas.ts';

/**
 * Serves `POST /webhooks/<providerName>`. `handleHint` reads the provider's
 * current state. When it throws, the provider gets a 5xx and sends the webhook again.
 */
export function createWebhookRoute(
  providerName: ProviderName,
  handleHint: (context: Context, hint: WebhookHint) => Promise<unknown>,
): RouteRegistrar {
  return (app, context) => {
    // The signature covers the exact bytes, so the body is not parsed.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) =>
      done(null, body),
    );

    app.post<{ Body?: Buffer }>(
      `/webhooks/${providerName}`,
      {
        config: { access: 'public', rateLimit: false },
        schema: { hide: true },
      },
      async ({ body = Buffer.alloc(0), headers }, reply) => {
        const webhook = getProvider(context, providerName).parseWebhook(
          body,
          headers,
        );

        if (webhook.status === 'invalid_signature') {
          const message = 'The webhook signature is invalid.';
          throw new ApiError(400, 'invalid_signature', message);
        }

        // The operator's provider account can also hold other systems' records.
        if (
          webhook.status === 'verified' &&
          Value.Check(IdSchema, webhook.hint.reference)
        ) {
          await handleHint(context, webhook.hint);
        }

        return reply.code(204).send();
      },
    );
  };
}
