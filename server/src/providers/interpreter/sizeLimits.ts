import { getSizeKey } from '../../modules/taxonomy/keys.ts';
import {
  qualifySizeKey,
  SIZE_VALUE,
  type SizeExtraction,
} from '../../modules/taxonomy/sizeExpressions.ts';
import { SIZES, type Category } from '../../modules/taxonomy/vocabulary.ts';

interface SizeContext {
  category: Category | undefined;
  itemType: string | undefined;
}

type SelectSizes = (scale: string[], index: number) => string[];

const SIZE_PREFIX = '(?:(?:uk )?(?:sizes?|sz) ?(?:uk ?)?|uk ?)';
const SIZE = String.raw`(?:an? )?${SIZE_PREFIX}?(w\d\d|${SIZE_VALUE})`;
/** A size that cannot be a price: "size 12", "a 12", "XL". */
const MARKED_SIZE = String.raw`(?=an? |${SIZE_PREFIX}|[a-z])${SIZE}`;
const NOT_MORE = '(?:no|not|nothing)(?: any)?';
// In "size 10 and under £20" the comparison belongs to the price.
const NO_AMOUNT = String.raw`\b(?! (?:than )?[£\d])`;

function createPattern(source: string): RegExp {
  return new RegExp(String.raw`(?<![\w£$.'’]|\baged? |\d-)(?:${source})`, 'gi');
}

const selectLarger: SelectSizes = (scale, index) => scale.slice(index);
const selectSmaller: SelectSizes = (scale, index) => scale.slice(0, index + 1);
const selectExact: SelectSizes = (scale, index) =>
  scale.slice(index, index + 1);

/** The only capture group of each pattern is the size. */
const SIZE_LIMIT_RULES: [RegExp, SelectSizes][] = [
  [createPattern(`${NOT_MORE} (?:bigger|larger) than ${SIZE}`), selectSmaller],
  [createPattern(`${NOT_MORE} smaller than ${SIZE}`), selectLarger],
  [createPattern(`at least ${MARKED_SIZE}`), selectLarger],
  [
    createPattern(
      String.raw`${SIZE}(?:\+| (?:(?:or|and|&) (?:above|over|up(?! to)|upwards|bigger|larger)|upwards)${NO_AMOUNT})`,
    ),
    selectLarger,
  ],
  [createPattern(`${SIZE} (?:or|and|&) smaller${NO_AMOUNT}`), selectSmaller],
  // A bare "10 or under" is a budget.
  [
    createPattern(
      `${MARKED_SIZE} (?:or|and|&) (?:under|below|less)${NO_AMOUNT}`,
    ),
    selectSmaller,
  ],
  // Budgets are round numbers, so "6ish" is a size and "20ish" is a price.
  [
    createPattern(String.raw`(?!\d?[05][ -]?ish)${SIZE}[ -]?ish\b`),
    selectExact,
  ],
];

/** Returns the sizes of the same kind as `sizeKey`, in ascending order. */
function getSizeScale(sizeKey: string, category: Category): string[] {
  const scalePattern = [/^[\d.]+$/, /^W\d+$/, /^\d?X*[SML]$/].find(pattern =>
    pattern.test(sizeKey),
  );

  return SIZES.filter(
    size => size.category === category && scalePattern?.test(size.value),
  ).map(size => size.value);
}

/**
 * Extracts "10 or above", "XL and up" and "no bigger than a 4". A number
 * outside the category's sizes stays in the text, where it may be a price.
 */
export function extractSizeLimits(
  text: string,
  { category = 'clothing', itemType }: SizeContext,
): SizeExtraction {
  const sizeKeys: string[] = [];
  let remainingText = text;

  for (const [pattern, selectSizes] of SIZE_LIMIT_RULES) {
    remainingText = remainingText.replace(
      pattern,
      (expression, size: string) => {
        const sizeKey = qualifySizeKey(getSizeKey(size), category, itemType);
        const scale = getSizeScale(sizeKey, category);
        if (!scale.includes(sizeKey)) {
          return expression;
        }

        sizeKeys.push(...selectSizes(scale, scale.indexOf(sizeKey)));
        return ' ; ';
      },
    );
  }

  return { sizeKeys, remainingText };
}
