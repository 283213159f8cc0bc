import { type Static, Type } from 'typebox';
import {
  createEnumSchema,
  createNullableSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { PhotoSchema } from '../media/schemas.ts';
import { AmountsSchema } from '../orders/schemas.ts';
import { UserSchema } from '../users/schemas.ts';

const ItemIdsSchema = Type.Array(IdSchema, {
  minItems: 1,
  maxItems: 60,
  uniqueItems: true,
});

export const CheckoutBodySchema = Type.Object(
  {
    itemIds: ItemIdsSchema,
    addressId: IdSchema,
    cardId: IdSchema,
    expectedTotalMinor: Type.Integer(),
  },
  { title: 'CheckoutBody' },
);

export type CheckoutBody = Static<typeof CheckoutBodySchema>;

export const CheckoutSchema = Type.Object(
  {
    id: IdSchema,
    status: createEnumSchema(
      ['processing', 'requires_action', 'succeeded', 'failed', 'cancelled'],
      { title: 'CheckoutStatus' },
    ),
    orderId: createNullableSchema(IdSchema),
    actionUrl: createNullableSchema(Type.String()),
    failureMessage: createNullableSchema(
      Type.String({ description: 'Why it failed or was cancelled.' }),
    ),
    itemIds: Type.Array(IdSchema),
    totalMinor: Type.Integer(),
    expiresAt: TimestampSchema,
  },
  { title: 'Checkout' },
);

export type Checkout = Static<typeof CheckoutSchema>;

export const QuoteBodySchema = Type.Object({ itemIds: ItemIdsSchema });

const QuoteLineSchema = Type.Object(
  {
    itemId: IdSchema,
    title: Type.String(),
    brand: createNullableSchema(Type.String()),
    size: createNullableSchema(Type.String()),
    photos: Type.Array(PhotoSchema),
    listedPriceMinor: Type.Integer(),
    priceMinor: Type.Integer({
      description: 'Below the listed price when an accepted offer applies.',
    }),
  },
  { title: 'QuoteLine' },
);

export const QuoteSchema = Type.Object(
  {
    ...AmountsSchema.properties,
    subtotalMinor: Type.Integer({ description: 'The sum of the lines.' }),
    discountPercent: Type.Integer(),
    separateTotalMinor: Type.Integer({
      description: 'The total of buying each item in an order of its own.',
    }),
    savingMinor: Type.Integer(),
    items: Type.Array(QuoteLineSchema),
    seller: UserSchema,
    openCheckout: createNullableSchema(CheckoutSchema),
  },
  { title: 'CheckoutQuote' },
);

export type Quote = Static<typeof QuoteSchema>;

const BundleDiscountSchema = Type.Object(
  {
    minItemCount: Type.Integer({
      enum: [2, 3, 5],
      errorMessage: 'A discount starts at 2, 3 or 5 items.',
    }),
    percent: Type.Integer({
      minimum: 1,
      maximum: 50,
      errorMessage: 'Choose a discount from 1% to 50%.',
    }),
  },
  { title: 'BundleDiscount' },
);

export const BundleDiscountsSchema = Type.Object(
  { discounts: Type.Array(BundleDiscountSchema, { maxItems: 3 }) },
  { title: 'BundleDiscounts' },
);
