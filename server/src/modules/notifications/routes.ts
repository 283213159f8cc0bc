import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdSchema, NoContentSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import {
  countUnreadNotifications,
  updateNotificationsRead,
} from './queries.ts';
import { NotificationSchema } from './schemas.ts';
import { listNotifications } from './service.ts';

export function registerNotificationRoutes(app: App, context: Context): void {
  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        tags: ['Notifications'],
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(NotificationSchema) },
      },
    },
    request => listNotifications(context, getUserId(request), request.query),
  );

  app.get(
    '/notifications/unread-count',
    {
      schema: {
        operationId: 'getUnreadNotificationCount',
        tags: ['Notifications', 'UnreadNotificationCount'],
        response: { 200: Type.Object({ unreadCount: Type.Integer() }) },
      },
    },
    request => countUnreadNotifications(context.pool, getUserId(request)),
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        operationId: 'markNotificationsRead',
        tags: ['UnreadNotificationCount'],
        body: Type.Object({ lastReadId: IdSchema }),
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await updateNotificationsRead(
        context.pool,
        getUserId(request),
        request.body.lastReadId,
      );
      reply.code(204);
    },
  );
}
