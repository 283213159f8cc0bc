import {
  ANY_INSIDE_LEG_TERM,
  createRangeTerms,
} from '../items/measurementTerms.ts';
import { createFacetTerm } from '../items/searchTerms.ts';
import type { SearchFilters } from '../taxonomy/searchFilters.ts';
import { CATEGORIES, type Category } from '../taxonomy/vocabulary.ts';

const TOLERANCE_MM = 20;

/** An item passes if it has one of `sizes`, or is in another of the searched categories. */
function createSizeGroup(
  sizedCategory: Category,
  sizes: string[] = [],
  searchedCategories: readonly Category[] = CATEGORIES,
): string[] {
  if (sizes.length === 0 || !searchedCategories.includes(sizedCategory)) {
    return [];
  }

  return [
    ...[...sizes, 'One size'].map(size => createFacetTerm('size', size)),
    ...searchedCategories
      .filter(category => category !== sizedCategory)
      .map(category => createFacetTerm('category', category)),
  ];
}

function createToleranceTerms(
  filters: SearchFilters,
  name: 'pitToPitMm' | 'waistMm' | 'insideLegMm',
): string[] {
  const valueMm = filters[name];

  return valueMm === undefined
    ? []
    : createRangeTerms(name, valueMm - TOLERANCE_MM, valueMm + TOLERANCE_MM);
}

/** Returns the term groups of the size preference and measurement filters. */
export function createFitGroups(filters: SearchFilters): string[][] {
  const { category, clothingSize, shoeSize } = filters;
  const searchedCategories = category?.length ? category : undefined;
  const insideLegTerms = createToleranceTerms(filters, 'insideLegMm');

  return [
    createSizeGroup('clothing', clothingSize, searchedCategories),
    createSizeGroup('shoes', shoeSize, searchedCategories),
    [
      ...createToleranceTerms(filters, 'pitToPitMm'),
      ...createToleranceTerms(filters, 'waistMm'),
    ],
    insideLegTerms.length > 0 ? [...insideLegTerms, ANY_INSIDE_LEG_TERM] : [],
  ].filter(terms => terms.length > 0);
}
