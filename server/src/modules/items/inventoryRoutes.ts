import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import {
  InventorySummarySchema,
  ItemSelectionSchema,
  PriceChangeSchema,
  SellerItemsQuerySchema,
} from './inventorySchemas.ts';
import {
  changeItemPrices,
  getInventorySummary,
  listSellerItems,
  removeItems,
  setListingsPaused,
} from './inventoryService.ts';
import { relistItem } from './relisting.ts';
import { ItemDetailSchema, ItemSchema } from './schemas.ts';

const INVENTORY_ROUTE_SCHEMA = {
  tags: ['Items'],
  response: { 200: InventorySummarySchema },
};

export function registerInventoryRoutes(app: App, context: Context): void {
  app.get(
    '/users/:id/items',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listSellerItems',
        tags: ['Items'],
        params: IdParamsSchema,
        querystring: SellerItemsQuerySchema,
        response: { 200: createPageSchema(ItemSchema) },
      },
    },
    request => listSellerItems(context, request.params.id, request.query),
  );

  app.get(
    '/me/inventory',
    {
      schema: { ...INVENTORY_ROUTE_SCHEMA, operationId: 'getInventorySummary' },
    },
    request => getInventorySummary(context, getUserId(request)),
  );

  app.patch(
    '/me/inventory',
    {
      schema: {
        ...INVENTORY_ROUTE_SCHEMA,
        operationId: 'setListingsPaused',
        body: Type.Object({ listingsPaused: Type.Boolean() }),
      },
    },
    request =>
      setListingsPaused(
        context,
        getUserId(request),
        request.body.listingsPaused,
      ),
  );

  app.post(
    '/me/inventory/price-changes',
    {
      schema: {
        ...INVENTORY_ROUTE_SCHEMA,
        operationId: 'changeItemPrices',
        body: PriceChangeSchema,
      },
    },
    request => changeItemPrices(context, getUserId(request), request.body),
  );

  app.post(
    '/me/inventory/removals',
    {
      schema: {
        ...INVENTORY_ROUTE_SCHEMA,
        operationId: 'removeItems',
        body: ItemSelectionSchema,
      },
    },
    request => removeItems(context, getUserId(request), request.body.itemIds),
  );

  app.post(
    '/items/:id/relist',
    {
      schema: {
        operationId: 'relistItem',
        tags: ['Items'],
        params: IdParamsSchema,
        response: { 201: ItemDetailSchema },
      },
    },
    async (request, reply) => {
      const item = await relistItem(
        context,
        getUserId(request),
        request.params.id,
      );
      return reply.code(201).send(item);
    },
  );
}
