import type { Context } from '../../context.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { IdParamsSchema, NoContentSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { selectCards } from './queries.ts';
import {
  CardSchema,
  CardSetupResultSchema,
  CardSetupSchema,
} from './schemas.ts';
import { completeCardSetup, removeCard, startCardSetup } from './service.ts';

const tags = ['Cards'];

export function registerCardRoutes(app: App, context: Context): void {
  app.get(
    '/cards',
    {
      schema: {
        operationId: 'listCards',
        tags,
        response: { 200: createPageSchema(CardSchema) },
      },
    },
    async request => ({
      items: await selectCards(context.pool, getUserId(request)),
      nextCursor: null,
    }),
  );

  app.post(
    '/card-setups',
    {
      schema: {
        operationId: 'startCardSetup',
        response: { 201: CardSetupSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await startCardSetup(context, getUserId(request))),
  );

  app.post(
    '/card-setups/:id/complete',
    {
      schema: {
        operationId: 'completeCardSetup',
        tags,
        params: IdParamsSchema,
        response: { 200: CardSetupResultSchema },
      },
    },
    async request => ({
      card: await completeCardSetup(
        context,
        getUserId(request),
        request.params.id,
      ),
    }),
  );

  app.delete(
    '/cards/:id',
    {
      schema: {
        operationId: 'removeCard',
        tags,
        params: IdParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await removeCard(context, getUserId(request), request.params.id);
      reply.code(204);
    },
  );
}
