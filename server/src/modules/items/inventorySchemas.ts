import { type Static, Type } from 'typebox';
import { PageQuerySchema } from '../../http/pagination.ts';
import { createEnumSchema, IdSchema } from '../../http/schemas.ts';
import { PriceSchema } from './schemas.ts';

const MAX_SELECTION_SIZE = 100;

const InventoryStatusSchema = createEnumSchema(['active', 'reserved', 'sold'], {
  description:
    'Active includes paused items, and sold those that a purchase holds.',
});

export type InventoryStatus = Static<typeof InventoryStatusSchema>;

export const SellerItemsQuerySchema = Type.Object({
  ...PageQuerySchema.properties,
  status: Type.Optional(InventoryStatusSchema),
});

export type SellerItemsQuery = Static<typeof SellerItemsQuerySchema>;

export const InventorySummarySchema = Type.Object(
  {
    activeCount: Type.Integer(),
    reservedCount: Type.Integer(),
    soldCount: Type.Integer(),
    listingsPaused: Type.Boolean(),
  },
  { title: 'InventorySummary' },
);

export type InventorySummary = Static<typeof InventorySummarySchema>;

export const ItemSelectionSchema = Type.Object({
  itemIds: Type.Array(IdSchema, {
    minItems: 1,
    maxItems: MAX_SELECTION_SIZE,
    uniqueItems: true,
    errorMessage: `Select 1 to ${MAX_SELECTION_SIZE} items.`,
  }),
});

export const PriceChangeSchema = Type.Object(
  {
    ...ItemSelectionSchema.properties,
    priceMinor: Type.Optional(PriceSchema),
    discountPercent: Type.Optional(
      Type.Integer({
        minimum: 1,
        maximum: 90,
        errorMessage: 'Choose a reduction from 1% to 90%.',
      }),
    ),
  },
  {
    title: 'PriceChange',
    description: 'Takes exactly one of `priceMinor` and `discountPercent`.',
  },
);

export type PriceChange = Static<typeof PriceChangeSchema>;
