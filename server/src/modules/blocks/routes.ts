import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema, NoContentSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { UserSchema } from '../users/schemas.ts';
import { deleteBlock, selectBlockStatus } from './queries.ts';
import { blockUser, listBlockedUsers } from './service.ts';

const BLOCK_CHANGE_SCHEMA = {
  tags: ['Blocks', 'Threads', 'Offers'],
  params: IdParamsSchema,
  response: { 204: NoContentSchema },
};

export function registerBlockRoutes(app: App, context: Context): void {
  app.get(
    '/blocks',
    {
      schema: {
        operationId: 'listBlockedUsers',
        tags: ['Blocks'],
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(UserSchema) },
      },
    },
    request => listBlockedUsers(context, getUserId(request), request.query),
  );

  app.get(
    '/users/:id/block',
    {
      schema: {
        operationId: 'getBlockStatus',
        description:
          'Whether the caller has blocked the user. A block by the user is not disclosed.',
        tags: ['Blocks'],
        params: IdParamsSchema,
        response: { 200: Type.Object({ isBlocked: Type.Boolean() }) },
      },
    },
    request =>
      selectBlockStatus(context.pool, getUserId(request), request.params.id),
  );

  app.put(
    '/users/:id/block',
    { schema: { ...BLOCK_CHANGE_SCHEMA, operationId: 'blockUser' } },
    async (request, reply) => {
      await blockUser(context, getUserId(request), request.params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/users/:id/block',
    { schema: { ...BLOCK_CHANGE_SCHEMA, operationId: 'unblockUser' } },
    async (request, reply) => {
      await deleteBlock(context.pool, getUserId(request), request.params.id);
      return reply.code(204).send();
    },
  );
}
