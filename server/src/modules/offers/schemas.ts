import { type Static, Type } from 'typebox';
import {
  createEnumSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';

/** The range depends on the item's price, so the service checks it. */
export const OfferAmountSchema = Type.Object({ amountMinor: Type.Integer() });

export const OfferQuoteSchema = Type.Object(
  {
    itemMinor: Type.Integer(),
    shippingMinor: Type.Integer(),
    protectionMinor: Type.Integer(),
    totalMinor: Type.Integer(),
  },
  { title: 'OfferQuote' },
);

const OfferStatusSchema = createEnumSchema(
  [
    'pending',
    'accepted',
    'declined',
    'replaced',
    'used',
    'expired',
    'unavailable',
  ],
  { title: 'OfferStatus' },
);

export type OfferStatus = Static<typeof OfferStatusSchema>;

const OfferActionSchema = createEnumSchema(
  ['accept', 'decline', 'counter', 'buy'],
  { title: 'OfferAction' },
);

export type OfferAction = Static<typeof OfferActionSchema>;

export const OfferSchema = Type.Object(
  {
    id: IdSchema,
    threadId: IdSchema,
    itemId: IdSchema,
    buyerId: IdSchema,
    sellerId: IdSchema,
    authorId: IdSchema,
    amountMinor: Type.Integer(),
    listPriceMinor: Type.Integer(),
    totalMinor: Type.Integer(),
    status: OfferStatusSchema,
    availableActions: Type.Array(OfferActionSchema),
    expiresAt: TimestampSchema,
    createdAt: TimestampSchema,
  },
  { title: 'Offer' },
);

export type Offer = Static<typeof OfferSchema>;
