import { type Static, Type } from 'typebox';
import { createNullableSchema, createTextSchema } from '../../http/schemas.ts';
import { MeasurementsSchema } from '../items/schemas.ts';

const MAX_SIZE_COUNT = 20;

const SizesSchema = Type.Array(
  createTextSchema({ minLength: 1, maxLength: 20 }),
  {
    maxItems: MAX_SIZE_COUNT,
    errorMessage: `Choose up to ${MAX_SIZE_COUNT} sizes.`,
  },
);

export const FitProfileSchema = Type.Object(
  {
    sizePreferences: Type.Object({ clothing: SizesSchema, shoes: SizesSchema }),
    referenceMeasurements: Type.Object({
      top: createNullableSchema(MeasurementsSchema),
      trousers: createNullableSchema(MeasurementsSchema),
    }),
  },
  { title: 'FitProfile' },
);

export type FitProfile = Static<typeof FitProfileSchema>;
