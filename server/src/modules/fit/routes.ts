import type { Context } from '../../context.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { selectFitProfile, upsertFitProfile } from './queries.ts';
import { FitProfileSchema } from './schemas.ts';

const ROUTE_SCHEMA = {
  tags: ['FitProfile'],
  response: { 200: FitProfileSchema },
};

export function registerFitRoutes(app: App, context: Context): void {
  app.get(
    '/me/fit-profile',
    { schema: { ...ROUTE_SCHEMA, operationId: 'getFitProfile' } },
    request => selectFitProfile(context.pool, getUserId(request)),
  );

  app.put(
    '/me/fit-profile',
    {
      schema: {
        ...ROUTE_SCHEMA,
        operationId: 'replaceFitProfile',
        body: FitProfileSchema,
      },
    },
    request => upsertFitProfile(context.pool, getUserId(request), request.body),
  );
}
