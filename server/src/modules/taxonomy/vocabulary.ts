import brands from './data/brands.json' with { type: 'json' };
import colours from './data/colours.json' with { type: 'json' };
import departments from './data/departments.json' with { type: 'json' };
import itemTypes from './data/itemTypes.json' with { type: 'json' };
import materials from './data/materials.json' with { type: 'json' };
import sizes from './data/sizes.json' with { type: 'json' };
import styles from './data/styles.json' with { type: 'json' };
import { getWords } from './tokens.ts';

export const CATEGORIES = ['clothing', 'shoes', 'bags', 'accessories'] as const;
export const CONDITIONS = [
  'new_with_tags',
  'like_new',
  'good',
  'fair',
] as const;
export const PARCEL_SIZES = ['small', 'medium', 'large'] as const;

export type Category = (typeof CATEGORIES)[number];
export type Condition = (typeof CONDITIONS)[number];
export type ParcelSize = (typeof PARCEL_SIZES)[number];

export interface VocabularyOption {
  value: string;
  label: string;
}

export interface ItemTypeOption extends VocabularyOption {
  category: Category;
  parcelSize: ParcelSize;
  parent?: string;
}

export interface ColourOption extends VocabularyOption {
  hex: string;
}

export interface SizeOption extends VocabularyOption {
  category: 'clothing' | 'shoes';
}

/** Narrows a string from a data file to one of `members`. */
export function parseEnumValue<Member extends string>(
  value: string,
  members: readonly Member[],
): Member {
  const member = members.find(candidate => candidate === value);
  if (member === undefined) {
    throw new Error(`value "${value}" is not one of ${members.join(', ')}`);
  }
  return member;
}

function createOption({ value, label }: VocabularyOption): VocabularyOption {
  return { value, label };
}

export function createBrandKey(name: string): string {
  return getWords(name).join('_');
}

export const ITEM_TYPES: ItemTypeOption[] = itemTypes.map(itemType => ({
  ...createOption(itemType),
  category: parseEnumValue(itemType.category, CATEGORIES),
  parcelSize: parseEnumValue(itemType.parcelSize, PARCEL_SIZES),
  ...(itemType.parent && { parent: itemType.parent }),
}));

export const COLOURS: ColourOption[] = colours.map(colour => ({
  ...createOption(colour),
  hex: colour.hex,
}));

export const MATERIALS: VocabularyOption[] = materials.map(createOption);
export const STYLES: VocabularyOption[] = styles.map(createOption);
export const DEPARTMENTS: VocabularyOption[] = departments.map(createOption);

export const BRANDS: VocabularyOption[] = brands.map(({ label }) => ({
  value: createBrandKey(label),
  label,
}));

/** A numeric `value` can occur twice: once for clothing and once for shoes. */
export const SIZES: SizeOption[] = sizes.map(size => ({
  ...createOption(size),
  category: parseEnumValue(size.category, ['clothing', 'shoes']),
}));

const ITEM_TYPES_BY_VALUE = new Map(
  ITEM_TYPES.map(itemType => [itemType.value, itemType]),
);

export function findItemType(
  value: string | undefined,
): ItemTypeOption | undefined {
  return value === undefined ? undefined : ITEM_TYPES_BY_VALUE.get(value);
}

/** Returns the item type `value` followed by its ancestors. */
export function getItemTypeLineage(value: string): string[] {
  const parent = findItemType(value)?.parent;
  return parent ? [value, ...getItemTypeLineage(parent)] : [value];
}

/** Returns `values` and all of their descendants. */
export function expandItemTypes(values: readonly string[]): string[] {
  const descendants = ITEM_TYPES.map(itemType => itemType.value).filter(value =>
    getItemTypeLineage(value).some(ancestor => values.includes(ancestor)),
  );
  return [...new Set([...values, ...descendants])];
}
