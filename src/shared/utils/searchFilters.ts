import type {
  ListingOptions,
  Measurements,
  SearchFilters,
} from '../api/generatedApi';
import { CATEGORY_LABELS, CONDITION_LABELS, toOptions } from './itemLabels';
import { formatLength, MEASUREMENT_LABELS } from './measurements';
import { formatShortPrice } from './price';
import { toggleValue } from './toggleValue';

export type FilterName = keyof SearchFilters;

/** The filters that take several values. */
export type ListFilterName = Exclude<
  FilterName,
  'query' | 'minPriceMinor' | 'maxPriceMinor' | keyof Measurements
>;

export interface AppliedFilter {
  name: FilterName;
  /** One value of a list filter. */
  value?: string;
  label: string;
}

export const SIZE_GROUPS = [
  { category: 'clothing', title: 'Clothing (UK)' },
  { category: 'shoes', title: 'Shoes (UK)' },
] as const;

const DISPLAY_ORDER: FilterName[] = [
  'category',
  'size',
  'minPriceMinor',
  'maxPriceMinor',
  'brand',
  'itemType',
  'colour',
  'material',
  'style',
  'condition',
  'department',
  'excludedBrand',
  'excludedItemType',
  'excludedColour',
  'excludedMaterial',
  'clothingSize',
  'shoeSize',
  'pitToPitMm',
  'waistMm',
  'insideLegMm',
  'query',
];

export function getFilterOptions(
  name: ListFilterName,
  options: ListingOptions | undefined,
): { value: string; label: string }[] {
  switch (name) {
    case 'category':
      return toOptions(CATEGORY_LABELS);
    case 'condition':
      return toOptions(CONDITION_LABELS);
    case 'size':
    case 'clothingSize':
    case 'shoeSize':
      return options?.sizes ?? [];
    case 'style':
      return options?.styles ?? [];
    case 'department':
      return options?.departments ?? [];
    case 'brand':
    case 'excludedBrand':
      return options?.brands ?? [];
    case 'itemType':
    case 'excludedItemType':
      return options?.itemTypes ?? [];
    case 'colour':
    case 'excludedColour':
      return options?.colours ?? [];
    case 'material':
    case 'excludedMaterial':
      return options?.materials ?? [];
  }
}

/** A brand or size is its own label; any other value reads well until `options` load. */
export function getValueLabel(
  name: ListFilterName,
  value: string,
  options: ListingOptions | undefined,
): string {
  const label =
    getFilterOptions(name, options).find(option => option.value === value)
      ?.label ??
    value.charAt(0).toUpperCase() + value.slice(1).replace(/_/g, ' ');

  if (name.startsWith('excluded')) {
    return `No ${name === 'excludedBrand' ? label : label.toLowerCase()}`;
  }

  if (name === 'clothingSize' || name === 'shoeSize') {
    return `${name === 'shoeSize' ? 'Shoes' : 'Clothing'} in ${label}`;
  }

  return name === 'size' && !/size/i.test(label) ? `Size ${label}` : label;
}

function describeFilter(
  name: FilterName,
  filters: SearchFilters,
  options: ListingOptions | undefined,
): AppliedFilter[] {
  if (name === 'query') {
    return filters.query ? [{ name, label: `“${filters.query}”` }] : [];
  }

  if (name === 'minPriceMinor' || name === 'maxPriceMinor') {
    const amountMinor = filters[name];
    const bound = name === 'minPriceMinor' ? 'Min' : 'Max';

    return amountMinor === undefined
      ? []
      : [{ name, label: `${bound} ${formatShortPrice(amountMinor)}` }];
  }

  if (name === 'pitToPitMm' || name === 'waistMm' || name === 'insideLegMm') {
    const valueMm = filters[name];

    return valueMm === undefined
      ? []
      : [
          {
            name,
            label: `${MEASUREMENT_LABELS[name]} about ${formatLength(valueMm, 'cm')}`,
          },
        ];
  }

  return (filters[name] ?? []).map(value => ({
    name,
    value,
    label: getValueLabel(name, value, options),
  }));
}

export function listAppliedFilters(
  filters: SearchFilters,
  options?: ListingOptions,
): AppliedFilter[] {
  return DISPLAY_ORDER.flatMap(name => describeFilter(name, filters, options));
}

export function hasFilters(filters: SearchFilters): boolean {
  return listAppliedFilters(filters).length > 0;
}

export function toggleFilterValue(
  filters: SearchFilters,
  name: FilterName,
  value: string,
): SearchFilters {
  const currentValue = filters[name];
  const values: string[] = Array.isArray(currentValue) ? currentValue : [];
  const nextValues = toggleValue(values, value);

  return { ...filters, [name]: nextValues.length > 0 ? nextValues : undefined };
}

export function removeFilter(
  filters: SearchFilters,
  { name, value }: AppliedFilter,
): SearchFilters {
  return value === undefined
    ? { ...filters, [name]: undefined }
    : toggleFilterValue(filters, name, value);
}
