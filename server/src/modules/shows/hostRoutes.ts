import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import {
  IdParamsSchema,
  IdSchema,
  NoContentSchema,
} from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { createShow, endShow, startShow } from './lifecycle.ts';
import {
  LiveShowSchema,
  ShowBodySchema,
  ShowIngestSchema,
  ShowSummarySchema,
} from './schemas.ts';
import { getShowSummary, setItemPinned } from './service.ts';
import { authorizeStreamAccess, getShowIngest } from './streams.ts';

const SHOW_ROUTE_SCHEMA = {
  tags: ['Shows'],
  params: IdParamsSchema,
  response: { 200: LiveShowSchema },
};

const PIN_ROUTE_SCHEMA = {
  ...SHOW_ROUTE_SCHEMA,
  params: Type.Object({ id: IdSchema, itemId: IdSchema }),
};

export function registerHostRoutes(app: App, context: Context): void {
  app.post(
    '/shows',
    {
      schema: {
        operationId: 'createShow',
        tags: ['Shows'],
        body: ShowBodySchema,
        response: { 201: LiveShowSchema },
      },
    },
    async (request, reply) => {
      const show = await createShow(context, getUserId(request), request.body);
      return reply.code(201).send(show);
    },
  );

  app.post(
    '/shows/:id/start',
    { schema: { ...SHOW_ROUTE_SCHEMA, operationId: 'startShow' } },
    request => startShow(context, getUserId(request), request.params.id),
  );

  app.post(
    '/shows/:id/end',
    { schema: { ...SHOW_ROUTE_SCHEMA, operationId: 'endShow' } },
    request => endShow(context, getUserId(request), request.params.id),
  );

  app.put(
    '/shows/:id/pins/:itemId',
    { schema: { ...PIN_ROUTE_SCHEMA, operationId: 'pinShowItem' } },
    request => setItemPinned(context, getUserId(request), request.params, true),
  );

  app.delete(
    '/shows/:id/pins/:itemId',
    { schema: { ...PIN_ROUTE_SCHEMA, operationId: 'unpinShowItem' } },
    request =>
      setItemPinned(context, getUserId(request), request.params, false),
  );

  app.get(
    '/shows/:id/summary',
    {
      schema: {
        ...SHOW_ROUTE_SCHEMA,
        operationId: 'getShowSummary',
        response: { 200: ShowSummarySchema },
      },
    },
    request => getShowSummary(context, getUserId(request), request.params.id),
  );

  app.get(
    '/shows/:id/ingest',
    {
      schema: {
        operationId: 'getShowIngest',
        tags: ['ShowIngest'],
        description: "The WHIP endpoint and bearer token of the host's stream.",
        params: IdParamsSchema,
        response: { 200: ShowIngestSchema },
      },
    },
    request => getShowIngest(context, getUserId(request), request.params.id),
  );

  app.post(
    '/webhooks/streams',
    {
      // All hosts' connections are checked from the media server's one address.
      config: { access: 'public', rateLimit: false },
      schema: {
        operationId: 'authorizeStreamAccess',
        description: 'The media server asks whether to accept a connection.',
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await authorizeStreamAccess(context, request.body);
      reply.code(204);
    },
  );
}
