import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema, IdSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { UserSchema } from '../users/schemas.ts';
import {
  followUser,
  listFollowedIds,
  listFollowedUsers,
  unfollowUser,
} from './service.ts';

const FOLLOW_ROUTE_SCHEMA = {
  tags: ['Follows'],
  params: IdParamsSchema,
  response: { 200: UserSchema },
};

export function registerFollowRoutes(app: App, context: Context): void {
  app.put(
    '/users/:id/follow',
    { schema: { ...FOLLOW_ROUTE_SCHEMA, operationId: 'followUser' } },
    request => followUser(context, getUserId(request), request.params.id),
  );

  app.delete(
    '/users/:id/follow',
    { schema: { ...FOLLOW_ROUTE_SCHEMA, operationId: 'unfollowUser' } },
    request => unfollowUser(context, getUserId(request), request.params.id),
  );

  app.get(
    '/follows',
    {
      schema: {
        operationId: 'listFollowedUsers',
        tags: ['Follows'],
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(UserSchema) },
      },
    },
    request => listFollowedUsers(context, getUserId(request), request.query),
  );

  // Untagged: the app updates its copy on each tap, without fetching it again.
  app.get(
    '/follows/ids',
    {
      schema: {
        operationId: 'listFollowedIds',
        response: { 200: Type.Object({ ids: Type.Array(IdSchema) }) },
      },
    },
    request => listFollowedIds(context, getUserId(request)),
  );
}
