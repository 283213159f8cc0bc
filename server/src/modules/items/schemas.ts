import { type Static, type TUnsafe, Type } from 'typebox';
import {
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { PhotoSchema, PhotoUrlSchema } from '../media/schemas.ts';
import {
  CATEGORIES,
  COLOURS,
  CONDITIONS,
  DEPARTMENTS,
  ITEM_TYPES,
  MATERIALS,
  PARCEL_SIZES,
  STYLES,
  type VocabularyOption,
} from '../taxonomy/vocabulary.ts';
import { UserSchema } from '../users/schemas.ts';
import { MAX_PRICE_MINOR, MIN_PRICE_MINOR } from './pricing.ts';

export const LISTING_LIMITS = {
  maxTitleLength: 80,
  maxDescriptionLength: 1000,
  maxPhotoCount: 10,
  maxStyleCount: 3,
  minPriceMinor: MIN_PRICE_MINOR,
  maxPriceMinor: MAX_PRICE_MINOR,
};

/** The generated client sees a string, since the vocabulary grows between app releases. */
export function createVocabularySchema(
  options: VocabularyOption[],
): TUnsafe<string> {
  return Type.Unsafe<string>({
    type: 'string',
    pattern: `^(${options.map(option => option.value).join('|')})$`,
    errorMessage: 'Choose one of the options.',
  });
}

export const CategorySchema = createEnumSchema(CATEGORIES, {
  title: 'Category',
});
export const ConditionSchema = createEnumSchema(CONDITIONS, {
  title: 'Condition',
});
export const ParcelSizeSchema = createEnumSchema(PARCEL_SIZES, {
  title: 'ParcelSize',
});

export const PriceSchema = Type.Integer({
  minimum: MIN_PRICE_MINOR,
  maximum: MAX_PRICE_MINOR,
  errorMessage: 'Choose a price from £1 to £5,000.',
});

const MillimetresSchema = Type.Optional(
  Type.Integer({
    minimum: 50,
    maximum: 2500,
    errorMessage: 'Enter a measurement from 5 to 250 cm.',
  }),
);

export const MeasurementsSchema = Type.Object(
  {
    pitToPitMm: MillimetresSchema,
    lengthMm: MillimetresSchema,
    waistMm: MillimetresSchema,
    insideLegMm: MillimetresSchema,
  },
  {
    title: 'Measurements',
    description: 'Taken with the garment laid flat.',
    additionalProperties: false,
  },
);

export type Measurements = Static<typeof MeasurementsSchema>;

export const ListingBodySchema = Type.Object(
  {
    title: createTextSchema({
      minLength: 1,
      maxLength: LISTING_LIMITS.maxTitleLength,
    }),
    category: CategorySchema,
    priceMinor: PriceSchema,
    parcelSize: ParcelSizeSchema,
    photoUrls: Type.Array(PhotoUrlSchema, {
      minItems: 1,
      maxItems: LISTING_LIMITS.maxPhotoCount,
      errorMessage: `Add 1 to ${LISTING_LIMITS.maxPhotoCount} photos.`,
    }),
    description: Type.Optional(
      createTextSchema({ maxLength: LISTING_LIMITS.maxDescriptionLength }),
    ),
    brand: Type.Optional(
      createNullableSchema(createTextSchema({ maxLength: 60 })),
    ),
    size: Type.Optional(
      createNullableSchema(createTextSchema({ maxLength: 20 })),
    ),
    condition: Type.Optional(createNullableSchema(ConditionSchema)),
    department: Type.Optional(
      createNullableSchema(createVocabularySchema(DEPARTMENTS)),
    ),
    itemType: Type.Optional(
      createNullableSchema(createVocabularySchema(ITEM_TYPES)),
    ),
    colour: Type.Optional(
      createNullableSchema(createVocabularySchema(COLOURS)),
    ),
    material: Type.Optional(
      createNullableSchema(createVocabularySchema(MATERIALS)),
    ),
    styles: Type.Optional(
      Type.Array(createVocabularySchema(STYLES), {
        maxItems: LISTING_LIMITS.maxStyleCount,
      }),
    ),
    measurements: Type.Optional(createNullableSchema(MeasurementsSchema)),
  },
  { title: 'ListingBody' },
);

export type ListingBody = Static<typeof ListingBodySchema>;

export const ListingChangesSchema = Type.Partial(ListingBodySchema, {
  title: 'ListingChanges',
});

export const ItemSchema = Type.Object(
  {
    id: IdSchema,
    sellerId: IdSchema,
    title: Type.String(),
    description: Type.String(),
    category: CategorySchema,
    brand: createNullableSchema(Type.String()),
    size: createNullableSchema(Type.String()),
    condition: createNullableSchema(ConditionSchema),
    department: createNullableSchema(Type.String()),
    itemType: createNullableSchema(Type.String()),
    colour: createNullableSchema(Type.String()),
    material: createNullableSchema(Type.String()),
    styles: Type.Array(Type.String()),
    measurements: createNullableSchema(MeasurementsSchema),
    priceMinor: Type.Integer(),
    shippingMinor: Type.Integer(),
    protectionMinor: Type.Integer(),
    totalMinor: Type.Integer(),
    currency: Type.String(),
    parcelSize: ParcelSizeSchema,
    photoUrls: Type.Array(Type.String()),
    photos: Type.Array(PhotoSchema),
    favouriteCount: Type.Integer(),
    status: createEnumSchema(['active', 'reserved', 'sold', 'removed']),
    displayStatus: createEnumSchema(
      ['active', 'paused', 'reserved', 'sold', 'removed'],
      {
        title: 'DisplayStatus',
        description:
          'The status that users see: an item is sold once a purchase holds it, and paused while its seller is in holiday mode.',
      },
    ),
    createdAt: TimestampSchema,
  },
  { title: 'Item' },
);

export type Item = Static<typeof ItemSchema>;

const ItemActionSchema = createEnumSchema(
  [
    'buy',
    'resume_checkout',
    'offer',
    'message',
    'edit',
    'reserve',
    'unreserve',
    'delete',
  ],
  { title: 'ItemAction' },
);

export type ItemAction = Static<typeof ItemActionSchema>;

export const ItemDetailSchema = Type.Object(
  {
    ...ItemSchema.properties,
    seller: UserSchema,
    shareUrl: Type.String(),
    orderId: createNullableSchema(
      Type.String({
        description: "The item's order, for its buyer and seller alone.",
      }),
    ),
    availableActions: Type.Array(ItemActionSchema),
  },
  { title: 'ItemDetail' },
);

export type ItemDetail = Static<typeof ItemDetailSchema>;
