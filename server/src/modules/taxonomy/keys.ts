import brands from './data/brands.json' with { type: 'json' };
import { getStem, getWords } from './tokens.ts';
import { createBrandKey } from './vocabulary.ts';

/** Ignores spacing, "the", "and" and a plural ending. */
function getBrandLookupKey(name: string): string {
  const words = getWords(name).filter(word => word !== 'and' && word !== 'the');
  return getStem(words.join('').replaceAll('_', ''));
}

const BRAND_KEYS = new Map(
  brands.flatMap(({ label, aliases = [], ambiguousNames = [], hints = [] }) =>
    [label, ...aliases, ...ambiguousNames, ...hints].map(
      name => [getBrandLookupKey(name), createBrandKey(label)] as const,
    ),
  ),
);

export function getBrandKey(text: string): string {
  const key = BRAND_KEYS.get(getBrandLookupKey(text)) ?? createBrandKey(text);
  return key === '' ? text.trim() : key;
}

const NAMED_SIZES: [RegExp, string][] = [
  [/^(?:xx|2x|extra extra )[ ]?s(?:mall)?$/, 'XXS'],
  [/^(?:x|extra)[ ]?s(?:mall)?$/, 'XS'],
  [/^(?:s|sm|sml|small)$/, 'S'],
  [/^(?:m|med|medium)$/, 'M'],
  [/^(?:l|lg|lrg|large)$/, 'L'],
  [/^(?:x|1x|extra)[ ]?l(?:arge)?$/, 'XL'],
  [/^(?:xx|2x|extra extra )[ ]?l(?:arge)?$/, 'XXL'],
  [/^(?:xxx|3x)[ ]?l(?:arge)?$/, '3XL'],
  [/^(?:xxxx|4x)[ ]?l(?:arge)?$/, '4XL'],
  [/^(?:one|one ?size(?: fits \w+)?|os|osfa|free size)$/, 'ONE_SIZE'],
];

const WAIST_PATTERNS = [
  /^(?:w|waist) ?(\d\d)(?!\d)/,
  /^([2-5]\d) ?(?:in |inch )?(?:w|waist)(?![a-z])/,
  /^([2-4]\d) ?[x ] ?(?:2[6-9]|3[0-8])$/,
];

function normalizeSize(text: string): string {
  return text
    .replace(/ ?(?:½|\b1\/2|and a half)/gi, '.5')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=\d),(?=5\b)/g, '.')
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}.]+|(?<!\d)\.|\.(?!\d)/gu, ' ')
    .replace(/(?<!one |free )\b(?:size|sz)(?![a-z])/g, ' ')
    .replace(/\b(?:womens?|mens?|ladies|adults?)\b/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Sizes of other countries keep their prefix: conversions differ by brand. */
export function getSizeKey(text: string): string {
  const size = normalizeSize(text);

  const namedSize = NAMED_SIZES.find(([pattern]) =>
    pattern.test(size.replace(/^uk /, '')),
  );
  if (namedSize) {
    return namedSize[1];
  }

  for (const pattern of WAIST_PATTERNS) {
    const waist = pattern.exec(size)?.[1];
    if (waist) {
      return `W${waist}`;
    }
  }

  const ukSize =
    /\buk ?(\d+(?:\.\d)?)\b/.exec(size) ??
    /^(\d+(?:\.\d)?)(?: ?uk\b.*| (?:eur?|us) ?\d.*)?$/.exec(size);
  if (ukSize) {
    return String(Number(ukSize[1]));
  }

  const key = size
    .replace(/^(eu|us)[ra]? ?([\d.]+)$/, '$1$2')
    .replace(/^([\d.]+) ?(eu|us)[ra]?$/, '$2$1')
    .replace(/^ages? (\d+(?: \d+)?)(?: ?(?:years?|yrs?|y))?$/, '$1y')
    .replace(/(?<=\d) ?(?:years?|yrs?|y)$/, 'y')
    .replace(/(?<=\d) ?(?:months?|mths?|m)$/, 'm');
  return key.toUpperCase().replaceAll(' ', '_');
}

/** The offsets from an age to the bounds of each range of one or two years that includes it. */
const AGE_RANGE_OFFSETS = [
  [-2, 0],
  [-1, 0],
  [-1, 1],
  [0, 1],
  [0, 2],
] as const;

/** Returns `size` and, for a single age such as "4Y", the ranges that include it, such as "3-4Y". */
export function expandAgeSize(size: string): string[] {
  const ageText = /^(\d+)Y$/.exec(getSizeKey(size))?.[1];

  if (ageText === undefined) {
    return [size];
  }

  const age = Number(ageText);
  const ranges = AGE_RANGE_OFFSETS.filter(([lower]) => age + lower >= 0).map(
    ([lower, upper]) => `${age + lower}-${age + upper}Y`,
  );

  return [size, ...ranges];
}

/** Returns the display label of a key from `getSizeKey`. */
export function getSizeLabel(key: string): string {
  if (key === 'ONE_SIZE') {
    return 'One size';
  }

  return key
    .replace(/(?<=\d)_(?=\d)/, '-')
    .replace(/^(EU|US)(?=\d)/, '$1 ')
    .replace(/(?<=\d)Y$/, ' years')
    .replace(/(?<=\d)M$/, ' months');
}
