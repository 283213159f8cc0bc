import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { IdempotencyKeySchema, IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { createQuote } from './quotes.ts';
import {
  CheckoutBodySchema,
  CheckoutSchema,
  QuoteBodySchema,
  QuoteSchema,
} from './schemas.ts';
import { cancelCheckout, getCheckout, startCheckout } from './service.ts';

export function registerCheckoutRoutes(app: App, context: Context): void {
  app.post(
    '/checkout-quotes',
    {
      schema: {
        operationId: 'createCheckoutQuote',
        body: QuoteBodySchema,
        response: { 200: QuoteSchema },
      },
    },
    request => createQuote(context, getUserId(request), request.body.itemIds),
  );

  app.post(
    '/checkouts',
    {
      schema: {
        operationId: 'startCheckout',
        tags: ['Checkouts', 'Orders', 'Items'],
        headers: Type.Object({ 'idempotency-key': IdempotencyKeySchema }),
        body: CheckoutBodySchema,
        response: { 201: CheckoutSchema, 202: CheckoutSchema },
      },
    },
    async (request, reply) => {
      const checkout = await startCheckout(context, {
        ...request.body,
        buyerId: getUserId(request),
        idempotencyKey: request.headers['idempotency-key'],
      });

      return reply.code(checkout.orderId ? 201 : 202).send(checkout);
    },
  );

  app.get(
    '/checkouts/:id',
    {
      schema: {
        operationId: 'getCheckout',
        tags: ['Checkouts'],
        params: IdParamsSchema,
        response: { 200: CheckoutSchema },
      },
    },
    request => getCheckout(context, getUserId(request), request.params.id),
  );

  app.post(
    '/checkouts/:id/cancel',
    {
      schema: {
        operationId: 'cancelCheckout',
        tags: ['Checkouts', 'Items'],
        params: IdParamsSchema,
        response: { 200: CheckoutSchema },
      },
    },
    request => cancelCheckout(context, getUserId(request), request.params.id),
  );
}
