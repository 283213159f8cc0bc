import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { IdempotencyKeySchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import {
  createOnboardingLink,
  refreshPayoutAccount,
} from './payoutAccounts.ts';
import { selectPayoutAccount } from './queries.ts';
import {
  OnboardingBodySchema,
  OnboardingLinkSchema,
  PayoutAccountSchema,
  WithdrawalBodySchema,
  WithdrawalSchema,
} from './schemas.ts';
import { createWithdrawal } from './service.ts';

export function registerWithdrawalRoutes(app: App, context: Context): void {
  app.get(
    '/payout-account',
    {
      schema: {
        operationId: 'getPayoutAccount',
        tags: ['PayoutAccount'],
        response: { 200: PayoutAccountSchema },
      },
    },
    request => selectPayoutAccount(context.pool, getUserId(request)),
  );

  app.post(
    '/payout-account/onboarding-links',
    {
      schema: {
        operationId: 'createOnboardingLink',
        tags: ['PayoutAccount'],
        body: OnboardingBodySchema,
        response: { 201: OnboardingLinkSchema },
      },
    },
    async (request, reply) => {
      const link = await createOnboardingLink(
        context,
        getUserId(request),
        request.body.password,
      );
      return reply.code(201).send(link);
    },
  );

  app.post(
    '/payout-account/refresh',
    {
      schema: {
        operationId: 'refreshPayoutAccount',
        tags: ['PayoutAccount', 'Account'],
        response: { 200: PayoutAccountSchema },
      },
    },
    request => refreshPayoutAccount(context, getUserId(request)),
  );

  app.post(
    '/withdrawals',
    {
      schema: {
        operationId: 'createWithdrawal',
        tags: ['Wallet'],
        headers: Type.Object({ 'idempotency-key': IdempotencyKeySchema }),
        body: WithdrawalBodySchema,
        response: { 201: WithdrawalSchema },
      },
    },
    async (request, reply) => {
      const withdrawal = await createWithdrawal(
        context,
        getUserId(request),
        request.body,
        request.headers['idempotency-key'],
      );
      return reply.code(201).send(withdrawal);
    },
  );
}
