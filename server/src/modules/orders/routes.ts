import type { Context } from '../../context.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { selectOrderCounts } from './detailQueries.ts';
import {
  LabelBodySchema,
  OrderCountsSchema,
  OrderListQuerySchema,
  OrderSchema,
} from './schemas.ts';
import {
  cancelOrder,
  confirmOrder,
  createOrderLabel,
  getOrder,
  listOrders,
  shipOrder,
} from './service.ts';

const ORDER_ROUTE_SCHEMA = {
  tags: ['Orders'],
  params: IdParamsSchema,
  response: { 200: OrderSchema },
};

/** The cache tags of a route that can end an order. */
export const SETTLEMENT_TAGS = ['Orders', 'Items', 'Wallet'];

export function registerOrderRoutes(app: App, context: Context): void {
  app.get(
    '/orders',
    {
      schema: {
        operationId: 'listOrders',
        tags: ['Orders'],
        querystring: OrderListQuerySchema,
        response: { 200: createPageSchema(OrderSchema) },
      },
    },
    request => listOrders(context, getUserId(request), request.query),
  );

  app.get(
    '/orders/counts',
    {
      schema: {
        operationId: 'getOrderCounts',
        tags: ['Orders'],
        response: { 200: OrderCountsSchema },
      },
    },
    request => selectOrderCounts(context.pool, getUserId(request)),
  );

  app.get(
    '/orders/:id',
    { schema: { ...ORDER_ROUTE_SCHEMA, operationId: 'getOrder' } },
    request => getOrder(context, getUserId(request), request.params.id),
  );

  app.post(
    '/orders/:id/label',
    {
      schema: {
        ...ORDER_ROUTE_SCHEMA,
        operationId: 'createOrderLabel',
        body: LabelBodySchema,
      },
    },
    request =>
      createOrderLabel(
        context,
        getUserId(request),
        request.params.id,
        request.body.senderAddressId,
      ),
  );

  app.post(
    '/orders/:id/ship',
    { schema: { ...ORDER_ROUTE_SCHEMA, operationId: 'shipOrder' } },
    request => shipOrder(context, getUserId(request), request.params.id),
  );

  app.post(
    '/orders/:id/confirm',
    {
      schema: {
        ...ORDER_ROUTE_SCHEMA,
        operationId: 'confirmOrder',
        tags: SETTLEMENT_TAGS,
      },
    },
    request => confirmOrder(context, getUserId(request), request.params.id),
  );

  app.post(
    '/orders/:id/cancel',
    {
      schema: {
        ...ORDER_ROUTE_SCHEMA,
        operationId: 'cancelOrder',
        tags: SETTLEMENT_TAGS,
      },
    },
    request => cancelOrder(context, getUserId(request), request.params.id),
  );
}
