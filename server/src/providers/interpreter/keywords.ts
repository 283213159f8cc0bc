import {
  BRAND_PREFIXES,
  type Mention,
} from '../../modules/taxonomy/mentions.ts';
import { isSubtype } from '../../modules/taxonomy/products.ts';
import {
  createWordSet,
  findSpanAt,
  getStems,
  type Token,
} from '../../modules/taxonomy/tokens.ts';
import type { RequestAnalysis } from './analyzeRequest.ts';
import { isContentWord, isSpecificNoun, isUnknownWord } from './wordClasses.ts';

const FUNCTION_WORDS = createWordSet('a and of over the');
const LOCATION_PREPOSITIONS = createWordSet('to in at');

/** True when only vocabulary stands between the token and a requested product. */
function modifiesProduct(analysis: RequestAnalysis, index: number): boolean {
  if (analysis.tokens[index + 1]?.startsClause) {
    return false;
  }

  const nextMention = findSpanAt(analysis.mentions, index + 1);
  if (!nextMention) {
    return false;
  }
  return (
    analysis.products.includes(nextMention) ||
    modifiesProduct(analysis, nextMention.end - 1)
  );
}

/** True for the number in "Jordan 4", "air max 90" and "Levi's 527". */
function isModelNumber(
  analysis: RequestAnalysis,
  token: Token,
  index: number,
): boolean {
  const previousMention = findSpanAt(analysis.mentions, index - 1);
  return (
    /^\d{1,4}s?$/.test(token.word) &&
    !token.startsClause &&
    (previousMention?.kind === 'brand' || previousMention?.relation === 'hint')
  );
}

function getMentionKeywords(
  analysis: RequestAnalysis,
  mention: Mention,
): string[] {
  const { tokens, roles, products } = analysis;
  const role = roles[mention.start];
  const mentionTokens = tokens.slice(mention.start, mention.end);
  const words = mentionTokens.map(token => token.word);

  if (role !== 'item' && role !== 'detail') {
    return [];
  }
  if (mention.kind === 'pattern') {
    return words;
  }
  if (mention.kind === 'descriptor') {
    const isVocabularyOnly = tokens.every((_, index) =>
      findSpanAt(analysis.mentions, index),
    );
    return products.length > 0 || isVocabularyOnly ? words : [];
  }
  if (mention.kind !== 'itemType' || role === 'detail') {
    return [];
  }

  // The item type filter covers its own label: "cowboy boots" leaves "cowboy".
  if (products.some(product => product.value === mention.value)) {
    if (mention.relation === 'synonym' || mention.relation === 'ambiguous') {
      return [];
    }

    const labelStems = getStems(mention.label);
    return mentionTokens
      .filter(token => !labelStems.includes(token.stem))
      .map(token => token.word)
      .filter(word => !FUNCTION_WORDS.has(word));
  }

  if (products.some(product => isSubtype(product, mention))) {
    return [];
  }
  return mention.relation === 'hint' ||
    modifiesProduct(analysis, mention.end - 1)
    ? words
    : [];
}

/** Slang and typos resemble unlisted names, so only its context marks an unknown word as one. */
function isName(
  analysis: RequestAnalysis,
  token: Token,
  index: number,
): boolean {
  const { tokens, mentions } = analysis;
  const previousWord = tokens[index - 1]?.word ?? '';

  const isWholeRequest =
    mentions.length === 0 &&
    tokens.every(other => !isContentWord(other.word) || isUnknownWord(other)) &&
    !LOCATION_PREPOSITIONS.has(previousWord);
  const isCapitalized =
    index > 0 && !token.startsClause && /^\p{Lu}\p{Ll}/u.test(token.source);
  const followsBrand =
    findSpanAt(analysis.mentions, index - 1)?.kind === 'brand';

  return (
    isWholeRequest ||
    BRAND_PREFIXES.has(previousWord) ||
    ((isCapitalized || followsBrand) && modifiesProduct(analysis, index))
  );
}

/** Returns the words that an item must contain. When in doubt a word is left out. */
export function getKeywords(
  analysis: RequestAnalysis,
  sizeIndexes: number[],
): string[] {
  const { tokens, roles, products } = analysis;

  const keywords = tokens.flatMap((token, index) => {
    const mention = findSpanAt(analysis.mentions, index);
    if (mention) {
      return mention.start === index
        ? getMentionKeywords(analysis, mention)
        : [];
    }
    if (roles[index] !== 'item' || sizeIndexes.includes(index)) {
      return [];
    }

    const isKeyword =
      isModelNumber(analysis, token, index) ||
      (isUnknownWord(token) && isName(analysis, token, index)) ||
      (isSpecificNoun(token) && modifiesProduct(analysis, index));
    return isKeyword ? [token.word] : [];
  });

  // With alternatives, "chinos or jeans", no keyword holds for every result.
  return products.length > 1 ? [] : [...new Set(keywords)];
}

/** Returns the words that say what the item is for, which no filter expresses. */
export function getVagueWords(
  analysis: RequestAnalysis,
  keywords: string[],
): string[] {
  return analysis.tokens
    .filter((token, index) => {
      const mention = findSpanAt(analysis.mentions, index);
      const role = analysis.roles[index];
      const isFilter =
        mention !== undefined &&
        role === 'item' &&
        !['idiom', 'descriptor', 'style'].includes(mention.kind);
      return (
        role !== 'negated' &&
        !isFilter &&
        isContentWord(token.word) &&
        !keywords.includes(token.word)
      );
    })
    .map(token => token.word);
}
