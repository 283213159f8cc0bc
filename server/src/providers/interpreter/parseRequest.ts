import { classifyByBrand } from '../../modules/taxonomy/attributes.ts';
import { findImplicitSizes } from '../../modules/taxonomy/implicitSizes.ts';
import { getSizeLabel } from '../../modules/taxonomy/keys.ts';
import type { Mention } from '../../modules/taxonomy/mentions.ts';
import type { PhraseKind } from '../../modules/taxonomy/phrases.ts';
import { getProductCategory } from '../../modules/taxonomy/products.ts';
import type { SearchFilters } from '../../modules/taxonomy/searchFilters.ts';
import {
  extractExplicitSizes,
  qualifySizeKey,
} from '../../modules/taxonomy/sizeExpressions.ts';
import { correctSpelling } from '../../modules/taxonomy/spelling.ts';
import { findSpanAt } from '../../modules/taxonomy/tokens.ts';
import {
  getItemTypeLineage,
  type Category,
} from '../../modules/taxonomy/vocabulary.ts';
import { analyzeRequest, type RequestAnalysis } from './analyzeRequest.ts';
import { extractConditions } from './conditions.ts';
import { getChildSizeKeys, getDepartments } from './departments.ts';
import { getKeywords, getVagueWords } from './keywords.ts';
import { replaceNumberWords } from './numberWords.ts';
import { extractPrices } from './prices.ts';
import { extractSizeLimits } from './sizeLimits.ts';
import type { TokenRole } from './TokenRole.ts';

export interface ParsedRequest {
  filters: SearchFilters;
  /** The request without prices, sizes and brands, when it is vague about the item type. */
  vagueText?: string;
}

// Without a product these styles describe an occasion: "something casual".
const OCCASION_STYLES = new Set([
  'casual',
  'formal',
  'party',
  'sporty',
  'workwear',
]);

// A closing "xx" is a sign-off, not part of a size.
const SIGN_OFF_PATTERN = / x+ ?$/i;

// Openings such as "what should I wear" resemble every use, so the encoder never sees them.
const FRAMING_PATTERN =
  /^(?:(?:i|i'm|im|am|need|want|looking|after|what|do|can|should|something|anything|stuff|things?|an?|outfit|clothes|for|(?:to )?wear)\s+)+/i;

function selectMentions(
  { mentions, roles }: RequestAnalysis,
  kind: PhraseKind,
  ...acceptedRoles: TokenRole[]
): Mention[] {
  return mentions.filter(
    mention =>
      mention.kind === kind &&
      acceptedRoles.some(role => role === roles[mention.start]),
  );
}

function getValues(mentions: Mention[]): string[] {
  return mentions.map(mention => mention.value);
}

function getLabels(mentions: Mention[]): string[] {
  return mentions.map(mention => mention.label);
}

function getAttributeFilters(analysis: RequestAnalysis): SearchFilters {
  const { products } = analysis;
  const itemTypes = getValues(
    products.filter(product => product.kind === 'itemType'),
  );
  const materials = getValues(selectMentions(analysis, 'material', 'item'));

  return {
    category: products.flatMap(product => getProductCategory(product) ?? []),
    // An item type filter would hide the whole category in "bags or boots".
    itemType: itemTypes.length === products.length ? itemTypes : [],
    brand: getLabels(selectMentions(analysis, 'brand', 'item', 'purpose')),
    colour: getValues(selectMentions(analysis, 'colour', 'item')),
    material: materials,
    style: getValues(selectMentions(analysis, 'style', 'item')).filter(
      style => products.length > 0 || !OCCASION_STYLES.has(style),
    ),
    department: getDepartments(analysis),
  };
}

function getExclusionFilters(analysis: RequestAnalysis): SearchFilters {
  const requestedItemTypes = getValues(analysis.products).flatMap(
    getItemTypeLineage,
  );
  // "Not cowboy boots" must not exclude every boot.
  const itemTypes = selectMentions(analysis, 'itemType', 'negated').filter(
    ({ relation, value }) =>
      (relation === 'synonym' || relation === 'ambiguous') &&
      !requestedItemTypes.includes(value),
  );

  return {
    excludedBrand: getLabels(selectMentions(analysis, 'brand', 'negated')),
    excludedItemType: getValues(itemTypes),
    excludedColour: getValues(selectMentions(analysis, 'colour', 'negated')),
    excludedMaterial: getValues(
      selectMentions(analysis, 'material', 'negated'),
    ),
  };
}

function getSizeCategory(filters: SearchFilters): Category | undefined {
  return filters.category?.[0] ?? classifyByBrand(filters.brand?.[0])?.category;
}

/** Drops empty filters and repeated values. */
function compactFilters(filters: SearchFilters): SearchFilters {
  return Object.fromEntries(
    Object.entries(filters)
      .filter(([, value]) => typeof value === 'number' || value.length > 0)
      .map(([name, value]) => [
        name,
        Array.isArray(value) ? [...new Set(value)] : value,
      ]),
  );
}

function getVagueText({ tokens, roles, mentions }: RequestAnalysis): string {
  const filterMentions = mentions.filter(
    ({ kind }) => kind === 'brand' || kind === 'colour',
  );

  return tokens
    .filter(
      (_, index) =>
        roles[index] !== 'negated' && !findSpanAt(filterMentions, index),
    )
    .map(token => token.source)
    .join(' ')
    .replace(FRAMING_PATTERN, '');
}

/** Applies the grammar and the vocabulary, the two layers that set hard filters. */
export function parseRequest(text: string): ParsedRequest {
  const plainText = text
    .replace(/[’‘]/g, "'")
    .replace(/[^\S\n]+/g, ' ')
    .replace(SIGN_OFF_PATTERN, '');
  const normalizedText = replaceNumberWords(
    correctSpelling(plainText) ?? plainText,
  );

  // Sizes go first, so that "size 10 max £20" does not read "10 max" as a price.
  // Whether "10 or above" is a size depends on the product, which needs a first analysis.
  const initialFilters = getAttributeFilters(analyzeRequest(normalizedText));
  const sizeLimits = extractSizeLimits(normalizedText, {
    category: getSizeCategory(initialFilters),
    itemType: initialFilters.itemType?.[0],
  });
  const explicitSizes = extractExplicitSizes(sizeLimits.remainingText);
  const prices = extractPrices(explicitSizes.remainingText);
  const { conditions, remainingText } = extractConditions(prices.remainingText);

  const analysis = analyzeRequest(remainingText);
  const attributeFilters = getAttributeFilters(analysis);
  const category = getSizeCategory(attributeFilters);

  const implicitSizes = findImplicitSizes(
    analysis.tokens,
    analysis.mentions,
    category,
  ).filter(
    ({ index }) =>
      sizeLimits.sizeKeys.length === 0 &&
      explicitSizes.sizeKeys.length === 0 &&
      analysis.roles[index] !== 'negated',
  );
  const sizeKeys = [
    ...explicitSizes.sizeKeys,
    ...implicitSizes.map(size => size.sizeKey),
  ]
    .map(sizeKey =>
      qualifySizeKey(sizeKey, category, attributeFilters.itemType?.[0]),
    )
    .concat(sizeLimits.sizeKeys);
  const keywords = getKeywords(
    analysis,
    implicitSizes.map(size => size.index),
  );

  const filters = compactFilters({
    query: keywords.join(' '),
    ...attributeFilters,
    size: (sizeKeys.length > 0
      ? sizeKeys
      : getChildSizeKeys(normalizedText, attributeFilters)
    ).map(getSizeLabel),
    condition: conditions,
    ...getExclusionFilters(analysis),
    ...prices.priceRange,
  });

  const isVague =
    !filters.itemType && getVagueWords(analysis, keywords).length > 0;
  return isVague ? { filters, vagueText: getVagueText(analysis) } : { filters };
}
