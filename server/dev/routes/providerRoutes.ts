import { Type } from 'typebox';
import { executeStatement, sql } from '../../src/database/query.ts';
import { createNotFoundError } from '../../src/http/errors.ts';
import { createEnumSchema, IdParamsSchema } from '../../src/http/schemas.ts';
import { getUserId } from '../../src/http/session.ts';
import type { App } from '../../src/module.ts';
import {
  completeCardSetup,
  startCardSetup,
} from '../../src/modules/cards/service.ts';
import { refreshPayoutAccount } from '../../src/modules/withdrawals/payoutAccounts.ts';
import { TEST_CARDS } from '../../test/fakes/testCards.ts';
import type { DevContext } from '../devDependencies.ts';

const config = { access: 'public' } as const;

export function registerProviderRoutes(app: App, context: DevContext): void {
  const { payments, payouts, courier, deliverWebhooks } = context.providers;

  app.post(
    '/dev/cards',
    {
      schema: {
        body: Type.Object({
          cardNumber: createEnumSchema(Object.values(TEST_CARDS)),
        }),
      },
    },
    async (request, reply) => {
      const userId = getUserId(request);
      const setup = await startCardSetup(context, userId);
      await payments.enterCard(setup.id, request.body.cardNumber);
      const card = await completeCardSetup(context, userId, setup.id);

      return reply.code(201).send({ id: card?.id });
    },
  );

  app.post('/dev/accounts/verify', async request => {
    const userId = getUserId(request);
    await executeStatement(
      context.pool,
      sql`UPDATE users SET email_verified = true WHERE id = ${userId}`,
    );
    await payouts.completeOnboarding(userId);

    return refreshPayoutAccount(context, userId);
  });

  app.get('/dev/payments', { config }, () => payments.listPayments());

  app.get('/dev/shipments', { config }, () => courier.listShipments());

  app.post(
    '/dev/shipments/:trackingNo/events',
    {
      config,
      schema: {
        params: Type.Object({ trackingNo: Type.String() }),
        body: Type.Object({ type: createEnumSchema(['scanned', 'delivered']) }),
      },
    },
    async ({ params, body }) => {
      if (!(await courier.addTrackingEvent(params.trackingNo, body.type))) {
        throw createNotFoundError('parcel');
      }

      await deliverWebhooks();
      return body;
    },
  );

  app.get('/dev/payouts', { config }, () => payouts.listPayouts());

  app.post(
    '/dev/payouts/:id/events',
    {
      config,
      schema: {
        params: IdParamsSchema,
        body: Type.Object({ type: createEnumSchema(['paid', 'returned']) }),
      },
    },
    async ({ params, body }) => {
      if (!(await payouts.settlePayout(params.id, body.type))) {
        throw createNotFoundError('payout');
      }

      await deliverWebhooks();
      return body;
    },
  );
}
