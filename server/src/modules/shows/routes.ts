import type { Context } from '../../context.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import type { App } from '../../module.ts';
import {
  LiveShowSchema,
  ShareSlugParamsSchema,
  ShowListQuerySchema,
  ShowPreviewSchema,
} from './schemas.ts';
import { getShow, getShowBySlug, listShows } from './service.ts';

const config = { access: 'public' } as const;

export function registerShowRoutes(app: App, context: Context): void {
  app.get(
    '/shows',
    {
      config,
      schema: {
        operationId: 'listShows',
        tags: ['Shows'],
        description: 'Live shows, and then scheduled ones.',
        querystring: ShowListQuerySchema,
        response: { 200: createPageSchema(ShowPreviewSchema) },
      },
    },
    request => listShows(context, request.session?.userId, request.query),
  );

  app.get(
    '/shows/:id',
    {
      config,
      schema: {
        operationId: 'getShow',
        tags: ['Shows'],
        params: IdParamsSchema,
        response: { 200: LiveShowSchema },
      },
    },
    request => getShow(context, request.params.id, request.session?.userId),
  );

  app.get(
    '/shared-shows/:shareSlug',
    {
      config,
      schema: {
        operationId: 'getSharedShow',
        tags: ['Shows'],
        params: ShareSlugParamsSchema,
        response: { 200: LiveShowSchema },
      },
    },
    request =>
      getShowBySlug(context, request.params.shareSlug, request.session?.userId),
  );
}
