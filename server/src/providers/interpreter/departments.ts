import type { SearchFilters } from '../../modules/taxonomy/searchFilters.ts';
import type { RequestAnalysis } from './analyzeRequest.ts';

const WEARER_PATTERNS: [RegExp, string][] = [
  [
    /^(?:him|husband|hubby|boyfriend|bf|fiance|fella|bloke|dad|father|grandad|granddad|grandpa|grandfather|brother|uncle)s?$/,
    'men',
  ],
  [
    /^(?:wife|girlfriend|gf|fiancee|missus|mum|mam|mom|mother|nan|nana|nanna|gran|granny|grandma|grandmother|sister|aunt|auntie)s?$/,
    'women',
  ],
  [
    /^(?:son|daughter|lad|grandson|granddaughter|grandkid|niece|nephew)s?$/,
    'kids',
  ],
];
const GIFT_WORDS = new Set(['birthday', 'christmas', 'present', 'gift']);
const MAX_CHILD_AGE = 14;
const AGE_PATTERNS = [
  /\b(\d+)[ -]?(?:(?:years?|yrs?)[ -]old|yo)\b(?!'s)/i,
  /\b(?:s?he|who)(?:'?s| is) (?:nearly |almost |turning |just )?(\d+)\b(?![.']\d| ?(?:ft|foot|months?|weeks?))/i,
];

/** Reads the department from the wearer: "for my husband", "for a 9 year old". */
function findWearerDepartment({
  tokens,
  roles,
}: RequestAnalysis): string | undefined {
  const words = tokens
    .filter((_, index) => roles[index] === 'purpose')
    .map(token => token.word);

  const age = /\b(\d+) ?(?:years? old|yrs? old|yo)\b/.exec(
    words.join(' '),
  )?.[1];
  if (age !== undefined && Number(age) <= MAX_CHILD_AGE) {
    return 'kids';
  }

  for (const [index, word] of words.entries()) {
    const department = WEARER_PATTERNS.find(([pattern]) =>
      pattern.test(word),
    )?.[1];
    // "For my sister's wedding" names the occasion, not the wearer.
    const namesOccasion =
      word.endsWith('s') &&
      word !== 'missus' &&
      !GIFT_WORDS.has(words[index + 1] ?? '');
    if (
      department &&
      !namesOccasion &&
      (age === undefined || department !== 'kids')
    ) {
      return department;
    }
  }

  return undefined;
}

/** Reads a child's size from "for my 4 year old" and "for my son, he's 7". */
export function getChildSizeKeys(
  text: string,
  { category, department }: SearchFilters,
): string[] {
  // Only children's clothing is sized by age.
  if (!category?.includes('clothing') || !department?.includes('kids')) {
    return [];
  }

  const age = AGE_PATTERNS.map(pattern => pattern.exec(text)?.[1]).find(
    value => value !== undefined,
  );
  return Number(age) <= MAX_CHILD_AGE ? [`${age}Y`] : [];
}

export function getDepartments(analysis: RequestAnalysis): string[] {
  const { tokens, roles, mentions, products } = analysis;

  const departments = mentions
    .filter(({ kind, start, end }) => {
      if (kind !== 'department') {
        return false;
      }
      if (roles[start] === 'item') {
        return true;
      }

      const namesOccasion =
        /['’]s$/.test(tokens[start]?.source ?? '') && tokens[end] !== undefined;
      return roles[start] === 'purpose' && !namesOccasion;
    })
    .map(mention => mention.value);
  if (departments.length > 0 || products.length === 0) {
    return departments;
  }

  const wearerDepartment = findWearerDepartment(analysis);
  return wearerDepartment ? [wearerDepartment] : [];
}
