import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema, IdSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { listMessages } from './messages.ts';
import { reserveForBuyer } from './reservations.ts';
import {
  MessagePageQuerySchema,
  MessageSchema,
  ThreadDetailSchema,
  ThreadSchema,
} from './schemas.ts';
import { countUnreadMessages } from './threadQueries.ts';
import {
  getThread,
  listThreads,
  openItemThread,
  openOrderThread,
} from './threads.ts';

const THREAD_ROUTE_SCHEMA = {
  tags: ['Threads'],
  params: IdParamsSchema,
  response: { 200: ThreadDetailSchema },
};

export function registerChatRoutes(app: App, context: Context): void {
  app.post(
    '/threads',
    {
      schema: {
        operationId: 'openItemThread',
        tags: ['Threads'],
        body: Type.Object({ itemId: IdSchema }),
        response: { 200: ThreadDetailSchema },
      },
    },
    request => openItemThread(context, getUserId(request), request.body.itemId),
  );

  app.post(
    '/orders/:id/thread',
    { schema: { ...THREAD_ROUTE_SCHEMA, operationId: 'openOrderThread' } },
    request => openOrderThread(context, getUserId(request), request.params.id),
  );

  app.get(
    '/threads',
    {
      schema: {
        operationId: 'listThreads',
        tags: ['Threads'],
        querystring: Type.Object({
          ...PageQuerySchema.properties,
          itemId: Type.Optional(IdSchema),
        }),
        response: { 200: createPageSchema(ThreadSchema) },
      },
    },
    request => listThreads(context, getUserId(request), request.query),
  );

  app.get(
    '/threads/unread-count',
    {
      schema: {
        operationId: 'getUnreadMessageCount',
        tags: ['Threads'],
        response: { 200: Type.Object({ unreadCount: Type.Integer() }) },
      },
    },
    request => countUnreadMessages(context.pool, getUserId(request)),
  );

  app.get(
    '/threads/:id',
    { schema: { ...THREAD_ROUTE_SCHEMA, operationId: 'getThread' } },
    request => getThread(context, getUserId(request), request.params.id),
  );

  app.get(
    '/threads/:id/messages',
    {
      schema: {
        operationId: 'listMessages',
        tags: ['Messages'],
        params: IdParamsSchema,
        querystring: MessagePageQuerySchema,
        response: { 200: createPageSchema(MessageSchema) },
      },
    },
    request =>
      listMessages(
        context,
        getUserId(request),
        request.params.id,
        request.query,
      ),
  );

  app.put(
    '/threads/:id/reservation',
    {
      schema: {
        ...THREAD_ROUTE_SCHEMA,
        operationId: 'reserveForBuyer',
        tags: ['Threads', 'Items'],
      },
    },
    request => reserveForBuyer(context, getUserId(request), request.params.id),
  );
}
