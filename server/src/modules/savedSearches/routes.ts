import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema, NoContentSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { SavedSearchBodySchema, SavedSearchSchema } from './schemas.ts';
import {
  listSavedSearches,
  markSavedSearchSeen,
  removeSavedSearch,
  saveSearch,
} from './service.ts';

const TAGS = ['SavedSearches'];

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** As in a query of GET /items, a single filter value stands for a list of one. */
function wrapSingleValues(body: unknown): void {
  if (!isObject(body) || !isObject(body.filters)) {
    return;
  }

  for (const [name, value] of Object.entries(body.filters)) {
    if (name !== 'query' && typeof value === 'string') {
      body.filters[name] = [value];
    }
  }
}

export function registerSavedSearchRoutes(app: App, context: Context): void {
  app.post(
    '/saved-searches',
    {
      preValidation: async request => wrapSingleValues(request.body),
      schema: {
        operationId: 'saveSearch',
        tags: TAGS,
        body: SavedSearchBodySchema,
        response: { 201: SavedSearchSchema },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await saveSearch(context, getUserId(request), request.body)),
  );

  app.get(
    '/saved-searches',
    {
      schema: {
        operationId: 'listSavedSearches',
        tags: TAGS,
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(SavedSearchSchema) },
      },
    },
    request => listSavedSearches(context, getUserId(request), request.query),
  );

  app.post(
    '/saved-searches/:id/seen',
    {
      schema: {
        operationId: 'markSavedSearchSeen',
        tags: TAGS,
        params: IdParamsSchema,
        response: { 200: SavedSearchSchema },
      },
    },
    request =>
      markSavedSearchSeen(context, getUserId(request), request.params.id),
  );

  app.delete(
    '/saved-searches/:id',
    {
      schema: {
        operationId: 'removeSavedSearch',
        tags: TAGS,
        params: IdParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await removeSavedSearch(context, getUserId(request), request.params.id);
      return reply.code(204).send();
    },
  );
}
