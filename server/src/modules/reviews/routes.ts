import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { ReviewBodySchema, ReviewSchema } from './schemas.ts';
import { createReview, listReviews } from './service.ts';

export function registerReviewRoutes(app: App, context: Context): void {
  app.post(
    '/orders/:id/reviews',
    {
      schema: {
        operationId: 'createReview',
        tags: ['Reviews', 'Orders', 'Users'],
        params: IdParamsSchema,
        body: ReviewBodySchema,
        response: { 201: ReviewSchema },
      },
    },
    async (request, reply) => {
      const review = await createReview(
        context,
        getUserId(request),
        request.params.id,
        request.body,
      );
      return reply.code(201).send(review);
    },
  );

  app.get(
    '/users/:id/reviews',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listUserReviews',
        tags: ['Reviews'],
        params: IdParamsSchema,
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(ReviewSchema) },
      },
    },
    request => listReviews(context, request.params.id, request.query),
  );
}
