import brands from './data/brands.json' with { type: 'json' };
import { findImplicitSizes } from './implicitSizes.ts';
import { getSizeLabel } from './keys.ts';
import { findMentions, type Mention } from './mentions.ts';
import type { PhraseKind } from './phrases.ts';
import {
  findProductHeads,
  getProductCategory,
  isDefinite,
  isSubtype,
} from './products.ts';
import { extractExplicitSizes, qualifySizeKey } from './sizeExpressions.ts';
import { tokenizeText, type Token } from './tokens.ts';
import {
  CATEGORIES,
  findItemType,
  type Category,
  type ParcelSize,
} from './vocabulary.ts';

export interface DerivedAttributes {
  category?: Category;
  itemType?: string;
  /** Display label. */
  brand?: string;
  /** Display label. */
  size?: string;
  colour?: string;
  material?: string;
  styles: string[];
  department?: string;
  parcelSize?: ParcelSize;
}

type Classification = Pick<DerivedAttributes, 'category' | 'itemType'>;

const BRANDS_BY_LABEL = new Map(brands.map(brand => [brand.label, brand]));

const DEFAULT_PARCEL_SIZES: Record<Category, ParcelSize> = {
  clothing: 'medium',
  shoes: 'medium',
  bags: 'medium',
  accessories: 'small',
};

/** The first definite product is the item: "dress with belt" is a dress. */
function classifyByProduct(
  tokens: Token[],
  mentions: Mention[],
): Classification | undefined {
  const heads = findProductHeads(tokens, mentions);
  const head = heads.find(isDefinite) ?? heads[0];
  if (!head) {
    return undefined;
  }

  const product =
    head.kind === 'itemType'
      ? head
      : mentions.find(
          mention => mention.kind === 'itemType' && isSubtype(mention, head),
        );
  return { category: getProductCategory(head), itemType: product?.value };
}

/** Some brands make mostly one product: "Converse" implies trainers. */
export function classifyByBrand(
  label: string | undefined,
): Classification | undefined {
  const brand = BRANDS_BY_LABEL.get(label ?? '');
  const itemType = findItemType(brand?.itemType);
  const category =
    itemType?.category ?? CATEGORIES.find(value => value === brand?.category);
  return category && { category, itemType: itemType?.value };
}

/** Half sizes and sizes such as 3 or 9 exist only for shoes. */
function classifyBySize(
  sizeKey: string | undefined,
): Classification | undefined {
  if (sizeKey === undefined || sizeKey === 'ONE_SIZE') {
    return undefined;
  }
  return {
    category: /^(?:\d+\.5|[3579]|11|13|EU\d+)$/.test(sizeKey)
      ? 'shoes'
      : 'clothing',
  };
}

function classifyByDescription(
  mentions: Mention[],
): Classification | undefined {
  const describesGarment = mentions.some(
    ({ kind, label }) =>
      kind === 'descriptor' &&
      /sleeve|neck|waist|leg|knit|skinny|zip|hood|cargo|graphic|bootcut/.test(
        label,
      ),
  );
  return describesGarment ? { category: 'clothing' } : undefined;
}

/** Returns the attributes that a listing title states or implies. */
export function deriveAttributes(title: string): DerivedAttributes {
  const { sizeKeys, remainingText } = extractExplicitSizes(title);
  const tokens = tokenizeText(remainingText);
  const mentions = findMentions(tokens, 'title');
  const getValues = (kind: PhraseKind): string[] =>
    mentions
      .filter(mention => mention.kind === kind)
      .map(mention => mention.value);

  const brandMentions = mentions.filter(mention => mention.kind === 'brand');
  const brand = (brandMentions.find(isDefinite) ?? brandMentions[0])?.label;
  const product =
    classifyByProduct(tokens, mentions) ??
    classifyByDescription(mentions) ??
    classifyByBrand(brand);
  const sizeKey =
    sizeKeys[0] ??
    findImplicitSizes(tokens, mentions, product?.category)[0]?.sizeKey;
  const { category, itemType } = product ?? classifyBySize(sizeKey) ?? {};

  return {
    category,
    itemType,
    brand,
    size: sizeKey && getSizeLabel(qualifySizeKey(sizeKey, category, itemType)),
    colour: getValues('colour')[0],
    material:
      getValues('material')[0] ?? (itemType === 'jeans' ? 'denim' : undefined),
    styles: [...new Set(getValues('style'))],
    department: getValues('department')[0],
    parcelSize:
      findItemType(itemType)?.parcelSize ??
      (category && DEFAULT_PARCEL_SIZES[category]),
  };
}
