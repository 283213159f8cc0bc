import { deriveAttributes } from '../taxonomy/attributes.ts';
import { getBrandKey, getSizeKey } from '../taxonomy/keys.ts';
import { correctSpelling } from '../taxonomy/spelling.ts';
import { getDocumentTerms } from '../taxonomy/terms.ts';
import { findItemType, getItemTypeLineage } from '../taxonomy/vocabulary.ts';
import { createMeasurementTerms } from './measurementTerms.ts';
import type { ListingBody } from './schemas.ts';

type SearchableListing = Required<Omit<ListingBody, 'photoUrls'>>;

export const FACETS = [
  'category',
  'brand',
  'size',
  'condition',
  'itemType',
  'colour',
  'material',
  'style',
  'department',
] as const;

export type Facet = (typeof FACETS)[number];

/** Brands and sizes are free text, so their terms hold a normalised key. */
export function createFacetTerm(facet: Facet, value: string): string {
  switch (facet) {
    case 'brand':
      return `brand:${getBrandKey(value)}`;
    case 'size':
      return `size:${getSizeKey(value)}`;
    default:
      return `${facet}:${value}`;
  }
}

/** Marks a keyword that the title or an attribute holds, and not only the description. */
export function createTitleTerm(keyword: string): string {
  return `title:${keyword}`;
}

/** Each band spans prices up to 1.5 times those of the band before it. */
export function getPriceBand(priceMinor: number): number {
  return Math.floor(Math.log(priceMinor) / Math.log(1.5));
}

export function createPriceBandTerm(priceBand: number): string {
  return `priceBand:${priceBand}`;
}

/** Quotes `term` for the text form of a tsvector or tsquery. */
export function quoteTerm(term: string): string {
  return `'${term.replace(/['\\]/g, '$&$&')}'`;
}

function toValues(value: string | null | undefined): string[] {
  return value ? [value] : [];
}

/** The seller's choices take precedence over what the title implies. */
function getFacetValues(listing: SearchableListing): Record<Facet, string[]> {
  const derived = deriveAttributes(
    correctSpelling(listing.title) ?? listing.title,
  );
  const itemType =
    listing.itemType ??
    (derived.category === listing.category ? derived.itemType : undefined);

  return {
    category: [listing.category],
    brand: toValues(listing.brand || derived.brand),
    size: toValues(listing.size || derived.size),
    condition: toValues(listing.condition),
    itemType: toValues(itemType).flatMap(getItemTypeLineage),
    colour: toValues(listing.colour ?? derived.colour),
    material: toValues(listing.material ?? derived.material),
    style: listing.styles.length > 0 ? listing.styles : derived.styles,
    department: toValues(listing.department ?? derived.department),
  };
}

/** Queries are corrected, so a misspelt text is indexed in both spellings. */
function getKeywords(text: string): string[] {
  return [text, ...toValues(correctSpelling(text))].flatMap(getDocumentTerms);
}

/** Returns the text form of the tsvector in `items.search_terms`. */
export function createSearchTerms(listing: SearchableListing): string {
  const values = getFacetValues(listing);
  const facetTerms = FACETS.flatMap(facet =>
    values[facet].map(value => createFacetTerm(facet, value)),
  );
  const attributeLabels = FACETS.flatMap(facet => values[facet]).map(
    value => findItemType(value)?.label ?? value.replaceAll('_', ' '),
  );
  const titleKeywords = [listing.title, ...attributeLabels].flatMap(
    getKeywords,
  );
  const terms = new Set([
    ...facetTerms,
    createPriceBandTerm(getPriceBand(listing.priceMinor)),
    ...createMeasurementTerms(listing.measurements),
    ...titleKeywords,
    ...titleKeywords.map(createTitleTerm),
    ...getKeywords(listing.description),
  ]);

  return [...terms].map(quoteTerm).join(' ');
}
