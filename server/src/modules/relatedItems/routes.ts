import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import type { App } from '../../module.ts';
import { ItemSchema } from '../items/schemas.ts';
import { getRelatedItems } from './service.ts';

export function registerRelatedItemRoutes(app: App, context: Context): void {
  app.get(
    '/items/:id/related',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getRelatedItems',
        tags: ['Items'],
        params: IdParamsSchema,
        response: {
          200: Type.Object({
            sellerItems: Type.Array(ItemSchema),
            similarItems: Type.Array(ItemSchema),
          }),
        },
      },
    },
    request => getRelatedItems(context, request.params.id),
  );
}
