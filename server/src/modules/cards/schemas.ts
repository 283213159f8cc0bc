import { type Static, Type } from 'typebox';
import { createNullableSchema, IdSchema } from '../../http/schemas.ts';

export const CardSchema = Type.Object(
  {
    id: IdSchema,
    brand: Type.String(),
    last4: Type.String(),
    expiryMonth: Type.Integer(),
    expiryYear: Type.Integer(),
  },
  { title: 'Card' },
);

export type Card = Static<typeof CardSchema>;

export const CardSetupSchema = Type.Object(
  {
    id: IdSchema,
    url: Type.String({ description: "The provider's card entry page." }),
  },
  { title: 'CardSetup' },
);

export type CardSetup = Static<typeof CardSetupSchema>;

export const CardSetupResultSchema = Type.Object(
  { card: createNullableSchema(Type.Object(CardSchema.properties)) },
  {
    title: 'CardSetupResult',
    description: '`card` is null when the user left the page unfinished.',
  },
);
