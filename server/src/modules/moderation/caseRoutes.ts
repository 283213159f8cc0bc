import type { Context } from '../../context.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { getCase, listOpenCases } from './cases.ts';
import {
  CaseDecisionBodySchema,
  CaseQuerySchema,
  CaseSummarySchema,
  ReportCaseSchema,
} from './caseSchemas.ts';
import { decideCase } from './decisions.ts';

export function registerCaseRoutes(app: App, context: Context): void {
  app.get(
    '/moderation/cases',
    {
      config: { access: 'moderator' },
      schema: {
        operationId: 'listOpenCases',
        tags: ['Moderation'],
        querystring: CaseQuerySchema,
        response: { 200: createPageSchema(CaseSummarySchema) },
      },
    },
    request => listOpenCases(context, getUserId(request), request.query),
  );

  app.get(
    '/moderation/cases/:id',
    {
      config: { access: 'moderator' },
      schema: {
        operationId: 'getCase',
        tags: ['Moderation'],
        params: IdParamsSchema,
        response: { 200: ReportCaseSchema },
      },
    },
    request => getCase(context, getUserId(request), request.params.id),
  );

  app.post(
    '/moderation/cases/:id/decision',
    {
      config: { access: 'moderator' },
      schema: {
        operationId: 'decideCase',
        tags: ['Moderation', 'Items', 'Reviews', 'Users'],
        params: IdParamsSchema,
        body: CaseDecisionBodySchema,
        response: { 200: ReportCaseSchema },
      },
    },
    request =>
      decideCase(context, getUserId(request), request.params.id, request.body),
  );
}
