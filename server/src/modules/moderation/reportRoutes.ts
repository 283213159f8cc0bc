import type { Context } from '../../context.ts';
import { NoContentSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { createReport } from './reports.ts';
import { ReportBodySchema } from './reportSchemas.ts';

export function registerReportRoutes(app: App, context: Context): void {
  app.post(
    '/reports',
    {
      schema: {
        operationId: 'createReport',
        tags: ['Moderation'],
        body: ReportBodySchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await createReport(context, getUserId(request), request.body);
      return reply.code(204).send();
    },
  );
}
