import {
  type Static,
  type TArray,
  type TOptional,
  type TSchema,
  Type,
} from 'typebox';
import { PageQuerySchema } from '../../http/pagination.ts';
import {
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  IdSchema,
} from '../../http/schemas.ts';
import {
  CategorySchema,
  ConditionSchema,
  createVocabularySchema,
  ItemSchema,
  MeasurementsSchema,
  ParcelSizeSchema,
} from '../items/schemas.ts';
import {
  COLOURS,
  DEPARTMENTS,
  ITEM_TYPES,
  MATERIALS,
  STYLES,
} from '../taxonomy/vocabulary.ts';

const MAX_FILTER_VALUE_COUNT = 50;

function createValuesSchema<Schema extends TSchema>(
  valueSchema: Schema,
): TOptional<TArray<Schema>> {
  return Type.Optional(
    Type.Array(valueSchema, {
      maxItems: MAX_FILTER_VALUE_COUNT,
      errorMessage: `Choose up to ${MAX_FILTER_VALUE_COUNT} options.`,
    }),
  );
}

export const SearchTextSchema = createTextSchema({ maxLength: 300 });

const FreeTextValuesSchema = createValuesSchema(Type.String({ maxLength: 60 }));
const ItemTypesSchema = createValuesSchema(createVocabularySchema(ITEM_TYPES));
const ColoursSchema = createValuesSchema(createVocabularySchema(COLOURS));
const MaterialsSchema = createValuesSchema(createVocabularySchema(MATERIALS));
const PriceBoundSchema = Type.Optional(
  Type.Integer({ minimum: 0, maximum: 2 ** 31 - 1 }),
);

export const SIZE_PREFERENCE_FILTERS = {
  clothingSize: FreeTextValuesSchema,
  shoeSize: FreeTextValuesSchema,
};

export const SearchFiltersSchema = Type.Object(
  {
    query: Type.Optional(SearchTextSchema),
    category: createValuesSchema(CategorySchema),
    brand: FreeTextValuesSchema,
    size: FreeTextValuesSchema,
    condition: createValuesSchema(ConditionSchema),
    itemType: ItemTypesSchema,
    colour: ColoursSchema,
    material: MaterialsSchema,
    style: createValuesSchema(createVocabularySchema(STYLES)),
    department: createValuesSchema(createVocabularySchema(DEPARTMENTS)),
    excludedBrand: FreeTextValuesSchema,
    excludedItemType: ItemTypesSchema,
    excludedColour: ColoursSchema,
    excludedMaterial: MaterialsSchema,
    minPriceMinor: PriceBoundSchema,
    maxPriceMinor: PriceBoundSchema,
    ...SIZE_PREFERENCE_FILTERS,
    pitToPitMm: MeasurementsSchema.properties.pitToPitMm,
    waistMm: MeasurementsSchema.properties.waistMm,
    insideLegMm: MeasurementsSchema.properties.insideLegMm,
  },
  { title: 'SearchFilters' },
);

const SearchSortSchema = createEnumSchema(
  ['relevance', 'newest', 'price_asc', 'price_desc'],
  { title: 'SearchSort' },
);

export type SearchSort = Static<typeof SearchSortSchema>;

export const CountQuerySchema = Type.Object({
  ...SearchFiltersSchema.properties,
  sellerId: Type.Optional(IdSchema),
});

export type CountQuery = Static<typeof CountQuerySchema>;

export const SearchQuerySchema = Type.Object({
  ...CountQuerySchema.properties,
  /** Listed first when sorting by relevance. */
  suggestedItemType: ItemTypesSchema,
  sort: Type.Optional(SearchSortSchema),
  /** `<price or tier>_<id>` of the previous page's last item. */
  cursor: Type.Optional(
    Type.String({ pattern: '^[0-9]{1,6}_[1-9][0-9]{0,17}$' }),
  ),
  limit: PageQuerySchema.properties.limit,
});

export type SearchQuery = Static<typeof SearchQuerySchema>;

export const SearchPageSchema = Type.Object(
  {
    items: Type.Array(ItemSchema),
    nextCursor: createNullableSchema(Type.String()),
    correctedQuery: createNullableSchema(
      Type.String({ description: 'What was searched for in place of a typo.' }),
    ),
  },
  { title: 'SearchPage' },
);

export type SearchPage = Static<typeof SearchPageSchema>;

export const ResultCountSchema = Type.Object(
  { count: Type.Integer(), isCapped: Type.Boolean() },
  { title: 'ResultCount' },
);

export type ResultCount = Static<typeof ResultCountSchema>;

export const SizeMatchQuerySchema = Type.Object({
  ...SIZE_PREFERENCE_FILTERS,
  itemId: Type.Array(IdSchema, { maxItems: 60 }),
});

export type SizeMatchQuery = Static<typeof SizeMatchQuerySchema>;

export const InterpretationSchema = Type.Object(
  {
    filters: SearchFiltersSchema,
    suggestedItemTypes: Type.Array(Type.String()),
  },
  { title: 'QueryInterpretation' },
);

export const ListingSuggestionSchema = Type.Object(
  {
    category: Type.Optional(CategorySchema),
    itemType: Type.Optional(Type.String()),
    brand: Type.Optional(Type.String()),
    size: Type.Optional(Type.String()),
    colour: Type.Optional(Type.String()),
    material: Type.Optional(Type.String()),
    department: Type.Optional(Type.String()),
    parcelSize: Type.Optional(ParcelSizeSchema),
  },
  { title: 'ListingSuggestion' },
);
