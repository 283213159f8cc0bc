import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createEnumSchema,
  IdParamsSchema,
  NoContentSchema,
} from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import {
  decideVerification,
  listVerificationCases,
} from '../identity/moderatorService.ts';
import { VerificationCaseSchema } from '../identity/schemas.ts';
import { ReasonBodySchema } from './caseSchemas.ts';

const DecisionBodySchema = Type.Object(
  {
    outcome: createEnumSchema(['approve', 'reject']),
    ...ReasonBodySchema.properties,
  },
  { title: 'VerificationDecisionBody' },
);

export function registerVerificationRoutes(app: App, context: Context): void {
  app.get(
    '/moderation/verifications',
    {
      config: { access: 'moderator' },
      schema: {
        operationId: 'listVerificationCases',
        tags: ['Moderation'],
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(VerificationCaseSchema) },
      },
    },
    request =>
      listVerificationCases(context, getUserId(request), request.query),
  );

  app.post(
    '/moderation/verifications/:id/decision',
    {
      config: { access: 'moderator' },
      schema: {
        operationId: 'decideVerification',
        tags: ['Moderation', 'Users'],
        params: IdParamsSchema,
        body: DecisionBodySchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await decideVerification(
        context,
        getUserId(request),
        request.params.id,
        request.body,
      );
      return reply.code(204).send();
    },
  );
}
