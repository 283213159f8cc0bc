import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { IdParamsSchema, IdSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { OfferAmountSchema, OfferQuoteSchema, OfferSchema } from './schemas.ts';
import {
  answerOffer,
  counterOffer,
  listThreadOffers,
  makeOffer,
  quoteOffer,
} from './service.ts';

const ANSWER_ROUTE_SCHEMA = {
  tags: ['Offers', 'Threads'],
  params: IdParamsSchema,
  response: { 200: OfferSchema },
};

export function registerOfferRoutes(app: App, context: Context): void {
  app.post(
    '/offers',
    {
      schema: {
        operationId: 'makeOffer',
        tags: ['Offers', 'Threads'],
        body: Type.Object({
          itemId: IdSchema,
          ...OfferAmountSchema.properties,
        }),
        response: { 201: OfferSchema },
      },
    },
    async (request, reply) => {
      const { itemId, amountMinor } = request.body;
      const offer = await makeOffer(
        context,
        getUserId(request),
        itemId,
        amountMinor,
      );
      return reply.code(201).send(offer);
    },
  );

  app.post(
    '/offers/:id/accept',
    { schema: { ...ANSWER_ROUTE_SCHEMA, operationId: 'acceptOffer' } },
    request =>
      answerOffer(context, getUserId(request), request.params.id, 'accept'),
  );

  app.post(
    '/offers/:id/decline',
    { schema: { ...ANSWER_ROUTE_SCHEMA, operationId: 'declineOffer' } },
    request =>
      answerOffer(context, getUserId(request), request.params.id, 'decline'),
  );

  app.post(
    '/offers/:id/counter',
    {
      schema: {
        ...ANSWER_ROUTE_SCHEMA,
        operationId: 'counterOffer',
        body: OfferAmountSchema,
      },
    },
    request =>
      counterOffer(
        context,
        getUserId(request),
        request.params.id,
        request.body.amountMinor,
      ),
  );

  app.get(
    '/threads/:id/offers',
    {
      schema: {
        operationId: 'listThreadOffers',
        tags: ['Offers'],
        params: IdParamsSchema,
        response: { 200: Type.Array(OfferSchema) },
      },
    },
    request => listThreadOffers(context, getUserId(request), request.params.id),
  );

  app.get(
    '/items/:id/offer-quote',
    {
      schema: {
        operationId: 'getOfferQuote',
        description:
          'The delivered total of an offer, or a 400 for an amount out of range.',
        tags: ['Offers'],
        params: IdParamsSchema,
        querystring: OfferAmountSchema,
        response: { 200: OfferQuoteSchema },
      },
    },
    request =>
      quoteOffer(
        context,
        getUserId(request),
        request.params.id,
        request.query.amountMinor,
      ),
  );
}
