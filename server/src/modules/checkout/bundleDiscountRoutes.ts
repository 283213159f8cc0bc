import type { Context } from '../../context.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import {
  replaceBundleDiscounts,
  selectBundleDiscounts,
} from './bundleDiscounts.ts';
import { BundleDiscountsSchema } from './schemas.ts';

const ROUTE_SCHEMA = {
  tags: ['BundleDiscounts'],
  response: { 200: BundleDiscountsSchema },
};

export function registerBundleDiscountRoutes(app: App, context: Context): void {
  app.get(
    '/users/:id/bundle-discounts',
    {
      config: { access: 'public' },
      schema: {
        ...ROUTE_SCHEMA,
        operationId: 'getSellerBundleDiscounts',
        params: IdParamsSchema,
      },
    },
    async request => ({
      discounts: await selectBundleDiscounts(context.pool, request.params.id),
    }),
  );

  app.get(
    '/me/bundle-discounts',
    { schema: { ...ROUTE_SCHEMA, operationId: 'getOwnBundleDiscounts' } },
    async request => ({
      discounts: await selectBundleDiscounts(context.pool, getUserId(request)),
    }),
  );

  app.put(
    '/me/bundle-discounts',
    {
      schema: {
        ...ROUTE_SCHEMA,
        operationId: 'replaceBundleDiscounts',
        body: BundleDiscountsSchema,
      },
    },
    async request => ({
      discounts: await replaceBundleDiscounts(
        context,
        getUserId(request),
        request.body.discounts,
      ),
    }),
  );
}
