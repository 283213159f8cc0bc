import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  IdParamsSchema,
  IdSchema,
  NoContentSchema,
} from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import {
  deleteShowMessage,
  listShowMessages,
  removeShowViewer,
  sendShowMessage,
} from './chat.ts';
import { ShowMessageBodySchema, ShowMessageSchema } from './schemas.ts';

const tags = ['ShowMessages'];

export function registerShowChatRoutes(app: App, context: Context): void {
  app.get(
    '/shows/:id/messages',
    {
      schema: {
        operationId: 'listShowMessages',
        tags,
        params: IdParamsSchema,
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(ShowMessageSchema) },
      },
    },
    request =>
      listShowMessages(
        context,
        getUserId(request),
        request.params.id,
        request.query,
      ),
  );

  app.post(
    '/shows/:id/messages',
    {
      schema: {
        operationId: 'sendShowMessage',
        tags,
        params: IdParamsSchema,
        body: ShowMessageBodySchema,
        response: { 201: ShowMessageSchema },
      },
    },
    async (request, reply) => {
      const message = await sendShowMessage(
        context,
        getUserId(request),
        request.params.id,
        request.body.text,
      );
      return reply.code(201).send(message);
    },
  );

  app.delete(
    '/shows/:id/messages/:messageId',
    {
      schema: {
        operationId: 'deleteShowMessage',
        tags,
        params: Type.Object({ id: IdSchema, messageId: IdSchema }),
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await deleteShowMessage(context, getUserId(request), request.params);
      reply.code(204);
    },
  );

  app.delete(
    '/shows/:id/viewers/:userId',
    {
      schema: {
        operationId: 'removeShowViewer',
        tags,
        params: Type.Object({ id: IdSchema, userId: IdSchema }),
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await removeShowViewer(context, getUserId(request), request.params);
      reply.code(204);
    },
  );
}
