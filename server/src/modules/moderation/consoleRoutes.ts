import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema, NoContentSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { listAuditEntries } from './auditLog.ts';
import { ReasonBodySchema } from './caseSchemas.ts';
import {
  AuditEntrySchema,
  FlagSchema,
  QueueCountsSchema,
  SuspensionSchema,
} from './consoleSchemas.ts';
import { endShowAsModerator } from './decisions.ts';
import { listOpenFlags, resolveFlag } from './flags.ts';
import { selectQueueCounts } from './queueCounts.ts';
import { liftSuspension, listSuspensions } from './suspensions.ts';

const LIST_ROUTE_SCHEMA = {
  tags: ['Moderation'],
  querystring: PageQuerySchema,
};

const ACTION_ROUTE_SCHEMA = {
  tags: ['Moderation'],
  params: IdParamsSchema,
  body: ReasonBodySchema,
  response: { 204: NoContentSchema },
};

export function registerConsoleRoutes(app: App, context: Context): void {
  const config = { access: 'moderator' } as const;

  app.get(
    '/moderation/queue-counts',
    {
      config,
      schema: {
        operationId: 'getQueueCounts',
        tags: ['Moderation'],
        response: { 200: QueueCountsSchema },
      },
    },
    request => selectQueueCounts(context.pool, getUserId(request)),
  );

  app.get(
    '/moderation/flags',
    {
      config,
      schema: {
        ...LIST_ROUTE_SCHEMA,
        operationId: 'listOpenFlags',
        response: { 200: createPageSchema(FlagSchema) },
      },
    },
    request => listOpenFlags(context, getUserId(request), request.query),
  );

  app.post(
    '/moderation/flags/:id/resolve',
    { config, schema: { ...ACTION_ROUTE_SCHEMA, operationId: 'resolveFlag' } },
    async (request, reply) => {
      await resolveFlag(context, request.params.id, {
        moderatorId: getUserId(request),
        reason: request.body.reason,
      });
      return reply.code(204).send();
    },
  );

  app.get(
    '/moderation/suspensions',
    {
      config,
      schema: {
        ...LIST_ROUTE_SCHEMA,
        operationId: 'listSuspensions',
        response: { 200: createPageSchema(SuspensionSchema) },
      },
    },
    request => listSuspensions(context, request.query),
  );

  app.post(
    '/moderation/suspensions/:id/lift',
    {
      config,
      schema: { ...ACTION_ROUTE_SCHEMA, operationId: 'liftSuspension' },
    },
    async (request, reply) => {
      await liftSuspension(context, request.params.id, {
        moderatorId: getUserId(request),
        reason: request.body.reason,
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/moderation/shows/:id/end',
    {
      config,
      schema: {
        ...ACTION_ROUTE_SCHEMA,
        tags: ['Moderation', 'Shows'],
        operationId: 'endShowAsModerator',
      },
    },
    async (request, reply) => {
      await endShowAsModerator(context, request.params.id, {
        moderatorId: getUserId(request),
        reason: request.body.reason,
      });
      return reply.code(204).send();
    },
  );

  app.get(
    '/moderation/audit-log',
    {
      config,
      schema: {
        ...LIST_ROUTE_SCHEMA,
        operationId: 'listAuditEntries',
        response: { 200: createPageSchema(AuditEntrySchema) },
      },
    },
    request => listAuditEntries(context, request.query),
  );
}
