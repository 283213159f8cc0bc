import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema, IdSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { ItemSchema } from '../items/schemas.ts';
import { FavouriteCountSchema } from './schemas.ts';
import {
  addFavourite,
  listFavouriteIds,
  listFavourites,
  removeFavourite,
} from './service.ts';

const FAVOURITE_ROUTE_SCHEMA = {
  tags: ['Favourites'],
  params: IdParamsSchema,
  response: { 200: FavouriteCountSchema },
};

export function registerFavouriteRoutes(app: App, context: Context): void {
  app.put(
    '/items/:id/favourite',
    { schema: { ...FAVOURITE_ROUTE_SCHEMA, operationId: 'addFavourite' } },
    request => addFavourite(context, getUserId(request), request.params.id),
  );

  app.delete(
    '/items/:id/favourite',
    { schema: { ...FAVOURITE_ROUTE_SCHEMA, operationId: 'removeFavourite' } },
    request => removeFavourite(context, getUserId(request), request.params.id),
  );

  app.get(
    '/favourites',
    {
      schema: {
        operationId: 'listFavourites',
        tags: ['Favourites', 'Items'],
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(ItemSchema) },
      },
    },
    request => listFavourites(context, getUserId(request), request.query),
  );

  // Untagged: the app updates its copy on each tap, without fetching it again.
  app.get(
    '/favourites/ids',
    {
      schema: {
        operationId: 'listFavouriteIds',
        response: { 200: Type.Object({ ids: Type.Array(IdSchema) }) },
      },
    },
    request => listFavouriteIds(context, getUserId(request)),
  );
}
