import { isCommonWord, isInformalWord } from './englishWords.ts';
import { getSizeKey } from './keys.ts';
import type { Mention } from './mentions.ts';
import { isProduct } from './products.ts';
import { MIN_EU_SHOE_SIZE } from './sizeExpressions.ts';
import { createWordSet, findSpanAt, type Token } from './tokens.ts';
import type { Category } from './vocabulary.ts';

export interface ImplicitSize {
  sizeKey: string;
  /** Index of the size's token. */
  index: number;
}

const LETTER_SIZE_PATTERN =
  /^(?:[2-6]xl?|x{0,4}[sl]|m|small|med|medium|large)$/;
const SIZE_PREFIXES = new Set(['a', 'an', 'in', 'or', 'to', 'im', 'am']);
const SIZE_FOLLOWERS = createWordSet(
  `or and to in for from with without but no not nothing that if as because i any anything
   please pls thanks cheers only ideally preferably maybe cheap tall short regular nwt bnwt`,
);
// After these words a number is a date, a time, an age or a count.
const NON_SIZE_PREFIXES = createWordSet(
  `at on by of for the is its are about around than until till after before and with x
   hes shes turning turned turns year number no week day all these those
   january february march april may june july august september october november december`,
);

function isPlausibleNumber(
  size: number,
  category: Category | undefined,
): boolean {
  if (category === 'shoes') {
    return (
      size % 0.5 === 0 &&
      ((size >= 1 && size <= 15) || (size >= MIN_EU_SHOE_SIZE && size <= 48))
    );
  }
  return (
    size % 2 === 0 && size >= 4 && size <= (category === 'clothing' ? 40 : 24)
  );
}

/** False when the token qualifies the next word: "medium wash", "6 weeks". */
function endsExpression(
  tokens: Token[],
  mentions: Mention[],
  index: number,
): boolean {
  const nextToken = tokens[index + 1];

  return (
    nextToken === undefined ||
    nextToken.startsClause ||
    SIZE_FOLLOWERS.has(nextToken.word) ||
    isInformalWord(nextToken.word) ||
    /^[\d_]+$/.test(nextToken.word) ||
    LETTER_SIZE_PATTERN.test(nextToken.word) ||
    mentions.some(
      ({ start, kind }) => start === index + 1 && kind !== 'pattern',
    )
  );
}

/** A small number straight after a brand or a product line is a model: "Jordan 5". */
function followsLabel(
  mentions: Mention[],
  index: number,
  size: number,
  category: Category | undefined,
): boolean {
  const previousMention = mentions.find(mention => mention.end === index);
  if (!previousMention) {
    return false;
  }
  if (size >= MIN_EU_SHOE_SIZE || !Number.isInteger(size)) {
    return true;
  }

  if (previousMention.kind !== 'brand') {
    return previousMention.relation !== 'hint';
  }

  // Of the shoe brands, only Jordan numbers its models as shoes are sized.
  return (
    (category === 'shoes' && previousMention.value !== 'jordan') ||
    mentions.some(mention => isProduct(mention) && mention.start < index)
  );
}

/** True for the number in "shirt for work 12", but not in "dress for June 12". */
function followsDescription(
  tokens: Token[],
  mentions: Mention[],
  index: number,
): boolean {
  const previousWord = tokens[index - 1]?.word ?? '';

  return (
    mentions.some(mention => isProduct(mention) && mention.end < index) &&
    !mentions.some(mention => mention.end === index) &&
    (isCommonWord(previousWord) || isInformalWord(previousWord)) &&
    !NON_SIZE_PREFIXES.has(previousWord)
  );
}

/** Finds sizes that only their position identifies: "trainers 5.5", "jumper, medium". */
export function findImplicitSizes(
  tokens: Token[],
  mentions: Mention[],
  category: Category | undefined,
): ImplicitSize[] {
  if (category === 'bags' || category === 'accessories') {
    return [];
  }

  const sizes: ImplicitSize[] = [];

  tokens.forEach(({ word, source, startsClause }, index) => {
    if (findSpanAt(mentions, index)) {
      return;
    }

    const previousWord = tokens[index - 1]?.word ?? '';
    const isLetterSize = category !== 'shoes' && LETTER_SIZE_PATTERN.test(word);
    const isNumericSize =
      isPlausibleNumber(Number(source), category) &&
      (startsClause ||
        SIZE_PREFIXES.has(previousWord) ||
        sizes.at(-1)?.index === index - 1 ||
        followsLabel(mentions, index, Number(source), category) ||
        followsDescription(tokens, mentions, index));

    const isUnambiguous = isLetterSize && word.includes('x');
    if (
      isUnambiguous ||
      ((isLetterSize || isNumericSize) &&
        endsExpression(tokens, mentions, index))
    ) {
      const prefix = ['extra', 'x', 'xx'].includes(previousWord)
        ? `${previousWord} `
        : '';
      sizes.push({ sizeKey: getSizeKey(prefix + source), index });
    }
  });

  return sizes;
}
