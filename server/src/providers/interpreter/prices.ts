import type { SearchFilters } from '../../modules/taxonomy/searchFilters.ts';

type PriceRange = Pick<SearchFilters, 'minPriceMinor' | 'maxPriceMinor'>;

export interface PriceExtraction {
  priceRange: PriceRange;
  /** The text with a clause separator in place of each price expression. */
  remainingText: string;
}

const MAX_PRICE_MINOR = 500_000;
const APPROXIMATE_PRICE_TOLERANCE = 0.2;

const NUMBER_PATTERN = /\d+(?:\.\d{1,2})?/g;
const NUMBER = String.raw`(?<![\w.])\d+(?:\.\d{1,2})?(?!\.?\d)`;
const UNIT = String.raw`\s?(?:(?:pounds?|quid|gbp|squid|bucks|notes)\b|£(?!\s?\d))`;
const OTHER_UNIT = String.raw`\s?(?:%|"|'?s\b|(?:inch(?:es)?|cm|mm|ft|foot|kg|l|litres?|years?|yrs?|months?|weeks?|days?|hours?|degrees?|miles?|denier|pairs?|people)\b)`;
/** An amount with a currency. */
const MONEY = String.raw`(?:(?:[£$]|gbp)\s?${NUMBER}(?:${UNIT})?|${NUMBER}${UNIT})`;
/** An amount whose currency may be implied. */
const AMOUNT = String.raw`(?:${MONEY}|${NUMBER}(?!${OTHER_UNIT}|[a-z]))`;
const APPROXIMATE_AMOUNT = String.raw`(?:${MONEY}|${NUMBER})(?:[ -]?ish| or so| give or take)\b`;
/** An approximate limit is still a limit: "£50ish max" has no minimum. */
const LIMIT_AMOUNT = `(?:${APPROXIMATE_AMOUNT}|${AMOUNT})`;

const APPROXIMATELY = String.raw`(?:around(?: about)?(?: the)?|about|roughly|approx(?:imately|\.)?|circa|close to|near|in the region of|~)`;
const MORE_THAN =
  '(?:more th[ae]n|over|above|higher than|dearer than|exceed(?:ing)?|beyond|past)';
const LESS_THAN =
  '(?:less th[ae]n|under|below|cheaper th[ae]n|lower than|sub(?![ -]0)-?)';
// "No more than" and "don't want to spend over" reverse the comparison.
const NEGATION = String.raw`(?:no|not|nothing|never|without|(?:do|ca|wo|must|should|does|is)n'?t|cannot)(?: (?:really|want|wanting|wanna|gonna|to|be|spend|spending|pay|paying|go|going|cost|costing|afford|anything|any|much|it|looking|willing|a penny|priced))*`;
const MAXIMUM = String.raw`(?:up ?to|at most|within|(?<!air )max(?:imum)?(?: price| budget| spend)?(?: of| is)?|budget(?:'?s| of| is)?|limit(?: of| is)?|cap(?:ped)? (?:at|of)|(?:(?:happy|willing|prepared) to|can|could|will) (?:pay|spend|afford)|<=?|≤)`;
const MINIMUM = String.raw`(?:at least|min(?:imum)?(?: price)?(?: of| is)?|starting (?:at|from)|upwards of|>=?|≥)`;
const GAP = String.raw`[\s:]*(?:${APPROXIMATELY}\s?|only |just )?`;

function createPattern(source: string): RegExp {
  return new RegExp(`(?<![a-z])(?:${source})`, 'gi');
}

function createMaximum([maxPriceMinor]: number[]): PriceRange {
  return { maxPriceMinor };
}

function createMinimum([minPriceMinor]: number[]): PriceRange {
  return { minPriceMinor };
}

function createRange(amounts: number[]): PriceRange {
  return {
    minPriceMinor: Math.min(...amounts),
    maxPriceMinor: Math.max(...amounts),
  };
}

function createApproximateRange([amountMinor = 0]: number[]): PriceRange {
  const tolerance = Math.round(amountMinor * APPROXIMATE_PRICE_TOLERANCE);
  return createRange([amountMinor - tolerance, amountMinor + tolerance]);
}

/** The first rule that matches an expression consumes it. */
const PRICE_RULES: [RegExp, (amounts: number[]) => PriceRange][] = [
  [
    createPattern(
      String.raw`between ${AMOUNT}\s?(?:and|&|to|[-–])\s?${AMOUNT}`,
    ),
    createRange,
  ],
  [
    createPattern(
      String.raw`(?:from |${APPROXIMATELY} )?(?:${MONEY}\s?(?:to|[-–])\s?${AMOUNT}|${NUMBER}(?: to |[-–]| [-–] (?!£))${MONEY})`,
    ),
    createRange,
  ],
  [
    createPattern(
      String.raw`(?:from|budget(?: of| is)?|price[d:]?) ${AMOUNT}\s?(?:to|[-–])\s?${AMOUNT}`,
    ),
    createRange,
  ],
  [
    createPattern(`${NEGATION} ${MORE_THAN}${GAP}${LIMIT_AMOUNT}`),
    createMaximum,
  ],
  [
    createPattern(`${NEGATION} ${LESS_THAN}${GAP}${LIMIT_AMOUNT}`),
    createMinimum,
  ],
  [
    createPattern(
      String.raw`(?:${LESS_THAN}|${MAXIMUM})${GAP}${LIMIT_AMOUNT}(?: (?:max|tops)\s*(?=$|[,.;]))?`,
    ),
    createMaximum,
  ],
  [
    createPattern(
      `(?:${MORE_THAN}|${MINIMUM})${GAP}${LIMIT_AMOUNT}|from ${MONEY}`,
    ),
    createMinimum,
  ],
  [
    createPattern(
      String.raw`${LIMIT_AMOUNT} (?:(?:or|and|&) (?:less|under|below|cheaper)|max(?:imum)?(?! mara)|at (?:the )?(?:very )?most|budget|limit|to spend)\b|(?<=\S\s+)(?:${APPROXIMATE_AMOUNT}|${MONEY}|${APPROXIMATELY} ${NUMBER}) tops\b`,
    ),
    createMaximum,
  ],
  [
    createPattern(
      String.raw`${LIMIT_AMOUNT} (?:(?:or|and|&) (?:more|over|above|up)|min(?:imum)?|upwards)\b|${MONEY}(?:\s?\+| plus\b(?! size))`,
    ),
    createMinimum,
  ],
  [
    createPattern(
      String.raw`${APPROXIMATELY}\s?${AMOUNT}(?: mark\b|[ -]?ish\b)?|${APPROXIMATE_AMOUNT}`,
    ),
    createApproximateRange,
  ],
  [createPattern(MONEY), createMaximum],
  // No range of sizes runs between two multiples of five.
  [
    createPattern(
      String.raw`(?<![\d.])\d*[05](?: to |[-–])\d+[05]\b(?!${OTHER_UNIT})`,
    ),
    createRange,
  ],
];

function parseAmounts(expression: string): number[] {
  return [...expression.matchAll(NUMBER_PATTERN)].map(([pounds]) =>
    Math.min(Math.round(Number(pounds) * 100), MAX_PRICE_MINOR),
  );
}

/** Extracts price limits. A number is a price only beside a currency or a comparison. */
export function extractPrices(text: string): PriceExtraction {
  let priceRange: PriceRange = {};
  let remainingText = text;

  for (const [pattern, createPriceRange] of PRICE_RULES) {
    remainingText = remainingText.replace(pattern, expression => {
      priceRange = {
        ...createPriceRange(parseAmounts(expression)),
        ...priceRange,
      };
      return ' ; ';
    });
  }

  const { minPriceMinor = 0, maxPriceMinor = Infinity } = priceRange;
  return {
    priceRange:
      minPriceMinor > maxPriceMinor
        ? createRange([minPriceMinor, maxPriceMinor])
        : priceRange,
    remainingText,
  };
}
