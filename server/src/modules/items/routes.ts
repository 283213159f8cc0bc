import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { IdempotencyKeySchema, IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import {
  ItemDetailSchema,
  ListingBodySchema,
  ListingChangesSchema,
} from './schemas.ts';
import {
  editItem,
  getItem,
  publishItem,
  removeItem,
  reserveItem,
  unreserveItem,
} from './service.ts';

const ITEM_ROUTE_SCHEMA = {
  tags: ['Items'],
  params: IdParamsSchema,
  response: { 200: ItemDetailSchema },
};

export function registerItemRoutes(app: App, context: Context): void {
  app.post(
    '/items',
    {
      schema: {
        operationId: 'publishItem',
        tags: ['Items'],
        headers: Type.Object({
          'idempotency-key': Type.Optional(IdempotencyKeySchema),
        }),
        body: ListingBodySchema,
        response: { 201: ItemDetailSchema },
      },
    },
    async (request, reply) => {
      const idempotencyKey = request.headers['idempotency-key'];
      const item = await publishItem(
        context,
        getUserId(request),
        request.body,
        idempotencyKey,
      );
      return reply.code(201).send(item);
    },
  );

  app.get(
    '/items/:id',
    {
      config: { access: 'public' },
      schema: { ...ITEM_ROUTE_SCHEMA, operationId: 'getItem' },
    },
    request => getItem(context, request.params.id, request.session?.userId),
  );

  app.patch(
    '/items/:id',
    {
      schema: {
        ...ITEM_ROUTE_SCHEMA,
        operationId: 'editItem',
        body: ListingChangesSchema,
      },
    },
    request =>
      editItem(context, getUserId(request), request.params.id, request.body),
  );

  app.delete(
    '/items/:id',
    { schema: { ...ITEM_ROUTE_SCHEMA, operationId: 'removeItem' } },
    request => removeItem(context, getUserId(request), request.params.id),
  );

  app.put(
    '/items/:id/reservation',
    { schema: { ...ITEM_ROUTE_SCHEMA, operationId: 'reserveItem' } },
    request => reserveItem(context, getUserId(request), request.params.id),
  );

  app.delete(
    '/items/:id/reservation',
    { schema: { ...ITEM_ROUTE_SCHEMA, operationId: 'unreserveItem' } },
    request => unreserveItem(context, getUserId(request), request.params.id),
  );
}
