import {
  createFacetTerm,
  createTitleTerm,
  type Facet,
  FACETS,
  quoteTerm,
} from '../items/searchTerms.ts';
import { expandAgeSize } from '../taxonomy/keys.ts';
import type { SearchFilters } from '../taxonomy/searchFilters.ts';
import { correctSpelling } from '../taxonomy/spelling.ts';
import { getQueryTerms } from '../taxonomy/terms.ts';
import { createFitGroups } from './fitCriteria.ts';

/** A search in the terms of `items.search_terms`. */
export interface SearchCriteria {
  correctedQuery: string | null;
  keywords: string[];
  /** An item must have one term of each group. */
  termGroups: string[][];
  excludedTerms: string[];
}

function createFacetTerms(facet: Facet, values: string[] = []): string[] {
  return values.map(value => createFacetTerm(facet, value));
}

export function createCriteria(filters: SearchFilters): SearchCriteria {
  const { query = '' } = filters;
  const correctedQuery = correctSpelling(query) ?? null;
  const keywords = getQueryTerms(correctedQuery ?? query);
  const facetValues = {
    ...filters,
    size: filters.size?.flatMap(expandAgeSize),
  };
  const facetGroups = FACETS.map(facet =>
    createFacetTerms(facet, facetValues[facet]),
  ).filter(terms => terms.length > 0);

  return {
    correctedQuery,
    keywords,
    termGroups: [
      ...keywords.map(keyword => [keyword]),
      ...facetGroups,
      ...createFitGroups(filters),
    ],
    excludedTerms: [
      ...createFacetTerms('brand', filters.excludedBrand),
      ...createFacetTerms('itemType', filters.excludedItemType),
      ...createFacetTerms('colour', filters.excludedColour),
      ...createFacetTerms('material', filters.excludedMaterial),
    ],
  };
}

/**
 * For a query that also checks each row's category. Most items are clothing, so beside
 * a keyword that term's posting list takes longer to read than the rows that it excludes.
 */
export function omitClothingGroup(criteria: SearchCriteria): SearchCriteria {
  const clothingTerm = createFacetTerm('category', 'clothing');
  const termGroups = criteria.termGroups.filter(
    terms => terms.length > 1 || terms[0] !== clothingTerm,
  );

  return criteria.keywords.length > 0 ? { ...criteria, termGroups } : criteria;
}

/** Returns a tsquery that matches any of `terms`. */
export function formatAnyTerm(terms: string[]): string {
  return `(${terms.map(quoteTerm).join(' | ')})`;
}

function formatClauses(criteria: SearchCriteria): string[] {
  return [
    ...criteria.termGroups.map(formatAnyTerm),
    ...criteria.excludedTerms.map(term => `!${quoteTerm(term)}`),
  ];
}

/** Returns the tsquery of `criteria`, or null when every item matches. */
export function formatTermQuery(criteria: SearchCriteria): string | null {
  return formatClauses(criteria).join(' & ') || null;
}

/** Two disjoint tsqueries that together match a search, the more relevant first. */
export type RelevanceTiers = [string, string];

/**
 * The first tier holds the suggested item types, or else the items with every keyword
 * in the title. Returns null when neither exists, so that all matches rank alike.
 */
export function formatRelevanceTiers(
  criteria: SearchCriteria,
  suggestedItemTypes: string[] = [],
): RelevanceTiers | null {
  const preference =
    suggestedItemTypes.length > 0
      ? formatAnyTerm(createFacetTerms('itemType', suggestedItemTypes))
      : criteria.keywords.map(createTitleTerm).map(quoteTerm).join(' & ');

  if (preference === '') {
    return null;
  }

  // A title term implies its keyword, whose long posting list the index need not read.
  const impliedTerms = suggestedItemTypes.length > 0 ? [] : criteria.keywords;
  const termGroups = criteria.termGroups.filter(
    terms => !terms.some(term => impliedTerms.includes(term)),
  );

  return [
    [...formatClauses({ ...criteria, termGroups }), preference].join(' & '),
    [...formatClauses(criteria), `!(${preference})`].join(' & '),
  ];
}
