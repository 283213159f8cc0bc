import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { createNullableSchema, createTextSchema } from '../../http/schemas.ts';
import type { App } from '../../module.ts';
import { ITEM_TYPES } from '../taxonomy/vocabulary.ts';
import { findPriceRange } from './priceGuidance.ts';
import { createVocabularySchema } from './schemas.ts';

const PriceRangeSchema = Type.Object({
  lowMinor: Type.Integer(),
  highMinor: Type.Integer(),
  saleCount: Type.Integer(),
});

export function registerPriceGuidanceRoutes(app: App, context: Context): void {
  app.get(
    '/price-guidance',
    {
      schema: {
        operationId: 'getPriceGuidance',
        querystring: Type.Object({
          itemType: createVocabularySchema(ITEM_TYPES),
          brand: Type.Optional(createTextSchema({ maxLength: 60 })),
        }),
        response: {
          200: Type.Object({ range: createNullableSchema(PriceRangeSchema) }),
        },
      },
    },
    async request => ({ range: await findPriceRange(context, request.query) }),
  );
}
