import brands from './data/brands.json' with { type: 'json' };
import categories from './data/categories.json' with { type: 'json' };
import colours from './data/colours.json' with { type: 'json' };
import departments from './data/departments.json' with { type: 'json' };
import descriptors from './data/descriptors.json' with { type: 'json' };
import itemTypes from './data/itemTypes.json' with { type: 'json' };
import materials from './data/materials.json' with { type: 'json' };
import styles from './data/styles.json' with { type: 'json' };
import { getStems, type Token } from './tokens.ts';
import { createBrandKey } from './vocabulary.ts';

export type PhraseKind =
  | 'brand'
  | 'itemType'
  | 'category'
  | 'colour'
  | 'material'
  | 'style'
  | 'department'
  | 'descriptor';

/**
 * How a phrase relates to its value: `synonym` has the same meaning, `variant`
 * is narrower, and `hint` implies the value only in a suitable context.
 */
export type PhraseRelation = 'synonym' | 'variant' | 'hint';

export interface Phrase {
  text: string;
  kind: PhraseKind;
  value: string;
  label: string;
  relation: PhraseRelation;
}

/** Every meaning of the tokens from `start` up to, but excluding, `end`. */
export interface PhraseMatch {
  start: number;
  end: number;
  phrases: Phrase[];
}

interface VocabularyEntry {
  value?: string;
  label: string;
  aliases?: string[];
  variants?: string[];
  hints?: string[];
}

function createPhrases(kind: PhraseKind, entries: VocabularyEntry[]): Phrase[] {
  return entries.flatMap(entry => {
    const {
      label,
      value = label,
      aliases = [],
      variants = [],
      hints = [],
    } = entry;
    const createPhrase = (text: string, relation: PhraseRelation): Phrase => ({
      text,
      kind,
      value,
      label,
      relation,
    });
    const isLabelHint = hints.some(
      hint => createBrandKey(hint) === createBrandKey(label),
    );

    return [
      ...(isLabelHint ? aliases : [label, ...aliases]).map(text =>
        createPhrase(text, 'synonym'),
      ),
      ...variants.map(text => createPhrase(text, 'variant')),
      ...hints.map(text => createPhrase(text, 'hint')),
    ];
  });
}

export const PHRASES: Phrase[] = [
  ...createPhrases('itemType', itemTypes),
  ...createPhrases(
    'category',
    categories.map(entry => ({ ...entry, label: entry.value })),
  ),
  ...createPhrases(
    'brand',
    brands.map(({ label, aliases, ambiguousNames }) => ({
      value: createBrandKey(label),
      label,
      aliases,
      hints: ambiguousNames,
    })),
  ),
  ...createPhrases('colour', colours),
  ...createPhrases('material', materials),
  ...createPhrases('style', styles),
  ...createPhrases('department', departments),
  ...createPhrases('descriptor', descriptors),
];

const PHRASES_BY_STEMS = new Map<string, Phrase[]>();
const PHRASE_PREFIXES = new Set<string>();

for (const phrase of PHRASES) {
  const stems = getStems(phrase.text);
  const key = stems.join(' ');
  PHRASES_BY_STEMS.set(key, [...(PHRASES_BY_STEMS.get(key) ?? []), phrase]);
  stems.forEach((_, index) =>
    PHRASE_PREFIXES.add(stems.slice(0, index + 1).join(' ')),
  );
}

/** Returns the phrases that begin at token `start`, shortest first. */
export function matchPhrasesAt(tokens: Token[], start: number): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  let key = '';

  for (let index = start; index < tokens.length; index++) {
    const token = tokens[index];
    if (!token || (index > start && token.startsClause)) break;

    key = index === start ? token.stem : `${key} ${token.stem}`;
    if (!PHRASE_PREFIXES.has(key)) break;

    const phrases = PHRASES_BY_STEMS.get(key);
    if (phrases) matches.push({ start, end: index + 1, phrases });
  }

  return matches;
}

/** Returns the leftmost longest matches, which never overlap. */
export function matchPhrases(tokens: Token[]): PhraseMatch[] {
  const matches: PhraseMatch[] = [];

  for (let index = 0; index < tokens.length;) {
    const match = matchPhrasesAt(tokens, index).at(-1);
    if (match) matches.push(match);
    index = match?.end ?? index + 1;
  }

  return matches;
}
