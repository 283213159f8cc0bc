import { type Static, Type } from 'typebox';
import type { App } from '../../module.ts';
import {
  BRANDS,
  COLOURS,
  DEPARTMENTS,
  ITEM_TYPES,
  MATERIALS,
  PARCEL_SIZES,
  SIZES,
  STYLES,
} from '../taxonomy/vocabulary.ts';
import { SHIPPING_MINOR } from './pricing.ts';
import { CategorySchema, LISTING_LIMITS, ParcelSizeSchema } from './schemas.ts';

const OPTION_FIELDS = { value: Type.String(), label: Type.String() };
const OptionsSchema = Type.Array(
  Type.Object(OPTION_FIELDS, { title: 'VocabularyOption' }),
);

const ListingOptionsSchema = Type.Object(
  {
    itemTypes: Type.Array(
      Type.Object({
        ...OPTION_FIELDS,
        category: CategorySchema,
        parcelSize: ParcelSizeSchema,
      }),
    ),
    sizes: Type.Array(
      Type.Object({ ...OPTION_FIELDS, category: CategorySchema }),
    ),
    colours: Type.Array(Type.Object({ ...OPTION_FIELDS, hex: Type.String() })),
    brands: OptionsSchema,
    materials: OptionsSchema,
    styles: OptionsSchema,
    departments: OptionsSchema,
    parcelSizes: Type.Array(
      Type.Object({ value: ParcelSizeSchema, shippingMinor: Type.Integer() }),
    ),
    limits: Type.Object({
      maxTitleLength: Type.Integer(),
      maxDescriptionLength: Type.Integer(),
      maxPhotoCount: Type.Integer(),
      maxStyleCount: Type.Integer(),
      minPriceMinor: Type.Integer(),
      maxPriceMinor: Type.Integer(),
    }),
  },
  { title: 'ListingOptions' },
);

const LISTING_OPTIONS: Static<typeof ListingOptionsSchema> = {
  itemTypes: ITEM_TYPES,
  sizes: SIZES,
  colours: COLOURS,
  brands: BRANDS,
  materials: MATERIALS,
  styles: STYLES,
  departments: DEPARTMENTS,
  parcelSizes: PARCEL_SIZES.map(value => ({
    value,
    shippingMinor: SHIPPING_MINOR[value],
  })),
  limits: LISTING_LIMITS,
};

export function registerListingOptionRoutes(app: App): void {
  app.get(
    '/listing-options',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getListingOptions',
        response: { 200: ListingOptionsSchema },
      },
    },
    () => LISTING_OPTIONS,
  );
}
