import type { Context } from '../../context.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { ItemSchema } from '../items/schemas.ts';
import { FeedQuerySchema, PersonalizedFeedQuerySchema } from './feedSchemas.ts';
import { getFollowingFeed, getPersonalizedFeed } from './feedService.ts';

export function registerFeedRoutes(app: App, context: Context): void {
  app.get(
    '/feeds/personalized',
    {
      schema: {
        operationId: 'getPersonalizedFeed',
        tags: ['Items'],
        querystring: PersonalizedFeedQuerySchema,
        response: { 200: createPageSchema(ItemSchema) },
      },
    },
    request => getPersonalizedFeed(context, getUserId(request), request.query),
  );

  app.get(
    '/feeds/following',
    {
      schema: {
        operationId: 'getFollowingFeed',
        tags: ['Items', 'Follows'],
        querystring: FeedQuerySchema,
        response: { 200: createPageSchema(ItemSchema) },
      },
    },
    request => getFollowingFeed(context, getUserId(request), request.query),
  );
}
