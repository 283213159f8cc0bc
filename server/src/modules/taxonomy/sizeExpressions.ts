import { getSizeKey } from './keys.ts';
import type { Category } from './vocabulary.ts';

export interface SizeExtraction {
  sizeKeys: string[];
  /** The text with a clause separator in place of each size expression. */
  remainingText: string;
}

const NUMBER = String.raw`\d{1,2}(?:\.5|½| 1/2)?(?![\d%]|\.\d|\s*(?:quid|pounds?|gbp|£(?!\s*\d)))`;
const LETTERS = String.raw`(?:[2-6]xl?|x{0,4}[sl]|m|(?:extra[ -]|x{1,2}[ -]?)?(?:small|large)|medium|med)(?![\w'’&])`;
export const SIZE_VALUE = `(?:${LETTERS}|${NUMBER})`;
const SEPARATOR = String.raw`(?:\s*(?:/|or(?: an?)?|to|and|,(?=\s*${SIZE_VALUE}\s*(?:,|or\b)))\s*|[-–])`;
const LIST = String.raw`${SIZE_VALUE}(?:${SEPARATOR}(?:(?:size|uk) ?)?${SIZE_VALUE})*`;
const SIZE_WORD = String.raw`(?:sizes?|sized|sz)[\s:.]*(?:is |an? )?`;
const LEG_LENGTH = String.raw`(?:[\s/,x]*(?:(?:l|(?:inside )?leg) ?[23]\d|[23]\d"? ?(?:l|(?:inside )?leg))\b)?`;
const AGE = String.raw`\d{1,2}(?: ?[-–/] ?\d{1,2})?`;

function createPattern(source: string): RegExp {
  return new RegExp(String.raw`(?<![\w£.'’])(?:${source})`, 'gi');
}

/** Expands "10-14" to 10, 12 and 14, and "5 to 6" to 5, 5.5 and 6. */
function parseSizeList(list: string): string[] {
  const keys = [...list.matchAll(createPattern(SIZE_VALUE))].map(([value]) =>
    getSizeKey(value),
  );
  const [minimum = NaN, maximum = NaN] = keys.map(Number);
  const isRange =
    keys.length === 2 &&
    /to|[-–]/i.test(list) &&
    minimum < maximum &&
    maximum - minimum <= 8;
  if (!isRange) {
    return keys;
  }

  const step = minimum % 2 === 0 && maximum % 2 === 0 && maximum >= 8 ? 2 : 0.5;
  return Array.from({ length: (maximum - minimum) / step + 1 }, (_, index) =>
    String(minimum + index * step),
  );
}

/** The first capture group of each pattern is the argument of its parser. */
const SIZE_RULES: [RegExp, (value: string) => string[]][] = [
  [
    createPattern(
      String.raw`(?:${SIZE_WORD})?(?:w|waist(?: size)?) ?([2-5]\d)(?!\d|"? ?(?:inside )?leg\b(?! ?[23]\d))"?${LEG_LENGTH}`,
    ),
    waist => [`W${waist}`],
  ],
  [
    createPattern(
      String.raw`(?:${SIZE_WORD})?([2-5]\d)(?:"|”| ?in(?:ch)?)? ?(?:w|waist)(?![a-z/])${LEG_LENGTH}`,
    ),
    waist => [`W${waist}`],
  ],
  [
    createPattern(
      String.raw`(?:${SIZE_WORD})?([2-4]\d(?= ?x)|2[89]|[34]\d) ?[x/] ?(?:2[6-9]|3[0-6])\b`,
    ),
    waist => [`W${waist}`],
  ],
  [
    createPattern(
      String.raw`(?:${SIZE_WORD})?(aged? ${AGE}(?: ?(?:years?|yrs?))?|\d{1,2} ?[-–/] ?\d{1,2} ?(?:years?|yrs?|y|months?|mths?|m))\b(?![ -]old)`,
    ),
    age => [getSizeKey(age.replace(/^aged/i, 'age'))],
  ],
  [
    createPattern(
      String.raw`(?:${SIZE_WORD})?([2-4]\d(?:aa|dd|ff|gg|[a-h])|[2-5]t)\b`,
    ),
    braOrToddlerSize => [getSizeKey(braOrToddlerSize)],
  ],
  // The letter is the regular length: "14R", "32R".
  [
    createPattern(String.raw`(?:${SIZE_WORD})?(\d{1,2})(?:r| ?reg)\b`),
    size => [size],
  ],
  [
    createPattern(String.raw`(one[ -]size)(?: fits \w+)?\b`),
    () => ['ONE_SIZE'],
  ],
  [
    createPattern(String.raw`(?:${SIZE_WORD})?uk ?(?:${SIZE_WORD})?(${LIST})`),
    parseSizeList,
  ],
  [
    createPattern(String.raw`(?:${SIZE_WORD})?(${NUMBER}) ?uk\b`),
    parseSizeList,
  ],
  [
    createPattern(
      String.raw`(?:${SIZE_WORD})?((?:eur?|us) ?(?:size )?${NUMBER}|${NUMBER} ?eur?\b|${NUMBER}us\b)`,
    ),
    size => [getSizeKey(size)],
  ],
  [createPattern(`${SIZE_WORD}(${LIST})s?`), parseSizeList],
];

/** Extracts the sizes that say what they are: "size 10", "UK 6", "W32 L34". */
export function extractExplicitSizes(text: string): SizeExtraction {
  const sizeKeys: string[] = [];
  let remainingText = text;

  for (const [pattern, parseSizes] of SIZE_RULES) {
    remainingText = remainingText.replace(pattern, (_, value: string) => {
      sizeKeys.push(...parseSizes(value));
      return ' ; ';
    });
  }

  return { sizeKeys, remainingText };
}

export const MIN_EU_SHOE_SIZE = 35;
const MIN_WAIST_SIZES = new Map([
  ['jeans', 25],
  ['trousers', 29],
  ['shorts', 29],
]);

/** A large bare number is a European size for shoes and a waist size for jeans. */
export function qualifySizeKey(
  sizeKey: string,
  category: Category | undefined,
  itemType = '',
): string {
  const size = Number(sizeKey);
  if (category === 'shoes' && size >= MIN_EU_SHOE_SIZE) {
    return `EU${sizeKey}`;
  }
  return size >= (MIN_WAIST_SIZES.get(itemType) ?? Infinity)
    ? `W${sizeKey}`
    : sizeKey;
}
