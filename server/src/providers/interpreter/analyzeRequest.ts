import { findMentions, type Mention } from '../../modules/taxonomy/mentions.ts';
import {
  findProductHeads,
  getProductCategory,
  isDefinite,
  isProduct,
  isSubtype,
} from '../../modules/taxonomy/products.ts';
import { tokenizeText, type Token } from '../../modules/taxonomy/tokens.ts';
import type { TokenRole } from './TokenRole.ts';
import { assignTokenRoles } from './tokenRoles.ts';

export interface RequestAnalysis {
  tokens: Token[];
  /** The role of each token. */
  roles: TokenRole[];
  mentions: Mention[];
  /** The item types and categories that the buyer asks for. */
  products: Mention[];
}

const ALTERNATIVE_WORDS = new Set(['or', 'and', 'maybe', 'plus', 'also']);
const REPLACEMENT_PATTERN =
  /\b(?:need|want|after)\b.*\b(?:ones?|another|new pair|replacement)\b(?!.*\b(?:with|match)\b)|\breplace\b/;

/** True for the second product of "a skirt or a dress" and "hats, gloves". */
function isAlternative(
  tokens: Token[],
  previous: Mention,
  product: Mention,
): boolean {
  return (
    tokens[product.start]?.startsClause === true ||
    tokens
      .slice(previous.end, product.start)
      .some(token => token.startsClause || ALTERNATIVE_WORDS.has(token.word))
  );
}

/** "Boots/trainers" is one noun phrase to the tokenizer, so a slash becomes a word too. */
function expandAbbreviations(text: string): string {
  return text
    .replace(/\blbd\b/gi, 'black dress')
    .replace(/\bw\/o\b/gi, 'without')
    .replace(/\bw\//gi, 'with ')
    .replaceAll('/', ' or ');
}

function selectProducts(
  tokens: Token[],
  roles: TokenRole[],
  mentions: Mention[],
): Mention[] {
  const findHeads = (role: TokenRole): Mention[] =>
    findProductHeads(
      tokens,
      mentions.filter(
        mention => isProduct(mention) && roles[mention.start] === role,
      ),
    );

  // "On the hunt today for a coat" names its product only after "for".
  // "My boots leak, need new ones" names it only as the item to replace.
  const asksForReplacement = REPLACEMENT_PATTERN.test(
    tokens.map(token => token.word).join(' '),
  );
  const heads =
    [
      findHeads('item'),
      findHeads('purpose').filter(isDefinite),
      asksForReplacement ? findHeads('reference') : [],
    ].find(roleHeads => roleHeads.length > 0) ?? [];
  const candidates = heads.some(isDefinite) ? heads.filter(isDefinite) : heads;

  const products = candidates.filter((head, index) => {
    const previous = candidates[index - 1];
    return (
      previous === undefined ||
      isAlternative(tokens, previous, head) ||
      isSubtype(head, previous)
    );
  });

  // "Shoes, ideally loafers" asks for loafers, and "bags or boots" for two categories.
  return products.filter(
    product =>
      product.kind === 'itemType' ||
      !products.some(
        other =>
          other.kind === 'itemType' &&
          getProductCategory(other) === product.value,
      ),
  );
}

/** Finds the vocabulary in `text` and what each part of it describes. */
export function analyzeRequest(text: string): RequestAnalysis {
  const tokens = tokenizeText(
    expandAbbreviations(text).replace(/(?<=\p{L}{3}|\d)\.\s/gu, ' ; '),
  );
  const mentions = findMentions(tokens, 'request');
  const roles = assignTokenRoles(tokens, mentions);
  const products = selectProducts(tokens, roles, mentions);

  // The words between "for" and a requested product describe that product.
  for (const { start, end } of products) {
    let index = start;
    while (roles[index] === 'purpose' && tokens[index]?.word !== 'for') {
      index--;
    }
    roles.fill('item', index, end);
  }

  return { tokens, roles, mentions, products };
}
