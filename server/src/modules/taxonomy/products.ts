import type { Mention } from './mentions.ts';
import { createWordSet, type Token } from './tokens.ts';
import {
  CATEGORIES,
  findItemType,
  getItemTypeLineage,
  type Category,
} from './vocabulary.ts';

const NOUN_PHRASE_BOUNDARIES =
  createWordSet(`with w without for in on to from by and or plus but that which like not no
   as of includes including inc`);

/** True for a mention of an item type or a category. */
export function isProduct(mention: Mention): boolean {
  return mention.kind === 'itemType' || mention.kind === 'category';
}

export function isDefinite(mention: Mention): boolean {
  return mention.relation === 'synonym' || mention.relation === 'variant';
}

export function getProductCategory(product: Mention): Category | undefined {
  return product.kind === 'itemType'
    ? findItemType(product.value)?.category
    : CATEGORIES.find(category => category === product.value);
}

/** True when `product` is a kind of `other`, or the same item type. */
export function isSubtype(product: Mention, other: Mention): boolean {
  return other.kind === 'category'
    ? getProductCategory(product) === other.value
    : getItemTypeLineage(product.value).includes(other.value);
}

function isSameNounPhrase(
  tokens: Token[],
  first: Mention,
  second: Mention,
): boolean {
  return (
    !tokens[second.start]?.startsClause &&
    tokens
      .slice(first.end, second.start)
      .every(
        token => !token.startsClause && !NOUN_PHRASE_BOUNDARIES.has(token.word),
      )
  );
}

/** The last noun is the head ("shirt dress"), unless it is broader ("loafers shoes"). */
function selectHead(nounPhrase: Mention[]): Mention {
  const definiteProducts = nounPhrase.filter(isDefinite);
  const candidates =
    definiteProducts.length > 0 ? definiteProducts : nounPhrase;

  return candidates.reduce((head, product) =>
    isSubtype(head, product) && !isSubtype(product, head) ? head : product,
  );
}

/** Returns the head of each noun phrase that names a product, in order. */
export function findProductHeads(
  tokens: Token[],
  mentions: Mention[],
): Mention[] {
  const nounPhrases: Mention[][] = [];

  for (const product of mentions.filter(isProduct)) {
    const nounPhrase = nounPhrases.at(-1);
    const previous = nounPhrase?.at(-1);

    if (nounPhrase && previous && isSameNounPhrase(tokens, previous, product)) {
      nounPhrase.push(product);
    } else {
      nounPhrases.push([product]);
    }
  }

  return nounPhrases.map(selectHead);
}
