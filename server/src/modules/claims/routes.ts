import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getSession } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { SETTLEMENT_TAGS } from '../orders/routes.ts';
import { decideClaim, listOpenClaims } from './moderatorService.ts';
import {
  ClaimBodySchema,
  ClaimSchema,
  DecisionBodySchema,
  ResponseBodySchema,
} from './schemas.ts';
import {
  getClaim,
  openClaim,
  respondToClaim,
  withdrawClaim,
} from './service.ts';

/** An order has at most one claim, so the order's id addresses it. */
const CLAIM_ROUTE_SCHEMA = {
  tags: ['Orders'],
  params: IdParamsSchema,
  response: { 200: ClaimSchema },
};

export function registerClaimRoutes(app: App, context: Context): void {
  app.post(
    '/orders/:id/claims',
    {
      schema: {
        ...CLAIM_ROUTE_SCHEMA,
        operationId: 'openClaim',
        body: ClaimBodySchema,
        response: { 201: ClaimSchema },
      },
    },
    async (request, reply) => {
      const claim = await openClaim(
        context,
        getSession(request),
        request.params.id,
        request.body,
      );
      return reply.code(201).send(claim);
    },
  );

  app.get(
    '/orders/:id/claim',
    { schema: { ...CLAIM_ROUTE_SCHEMA, operationId: 'getClaim' } },
    request => getClaim(context, getSession(request), request.params.id),
  );

  app.post(
    '/orders/:id/claim/response',
    {
      schema: {
        ...CLAIM_ROUTE_SCHEMA,
        operationId: 'respondToClaim',
        body: ResponseBodySchema,
      },
    },
    request =>
      respondToClaim(
        context,
        getSession(request),
        request.params.id,
        request.body,
      ),
  );

  app.post(
    '/orders/:id/claim/withdraw',
    {
      schema: {
        ...CLAIM_ROUTE_SCHEMA,
        operationId: 'withdrawClaim',
        tags: SETTLEMENT_TAGS,
      },
    },
    request => withdrawClaim(context, getSession(request), request.params.id),
  );

  app.post(
    '/orders/:id/claim/decision',
    {
      config: { access: 'moderator' },
      schema: {
        ...CLAIM_ROUTE_SCHEMA,
        operationId: 'decideClaim',
        tags: ['Orders', 'Moderation'],
        body: DecisionBodySchema,
      },
    },
    request =>
      decideClaim(
        context,
        getSession(request),
        request.params.id,
        request.body,
      ),
  );

  app.get(
    '/moderation/claims',
    {
      config: { access: 'moderator' },
      schema: {
        operationId: 'listOpenClaims',
        tags: ['Moderation'],
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(ClaimSchema) },
      },
    },
    request => listOpenClaims(context, getSession(request), request.query),
  );
}
