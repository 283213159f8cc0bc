import brands from './data/brands.json' with { type: 'json' };
import categories from './data/categories.json' with { type: 'json' };
import colours from './data/colours.json' with { type: 'json' };
import departments from './data/departments.json' with { type: 'json' };
import descriptors from './data/descriptors.json' with { type: 'json' };
import idioms from './data/idioms.json' with { type: 'json' };
import itemTypes from './data/itemTypes.json' with { type: 'json' };
import materials from './data/materials.json' with { type: 'json' };
import patterns from './data/patterns.json' with { type: 'json' };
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
  | 'pattern'
  | 'descriptor'
  | 'idiom';

/**
 * How a phrase relates to its value:
 * - `synonym` has the same meaning: "sweater" for jumper.
 * - `variant` is narrower: "chinos" for trousers.
 * - `ambiguous` is a synonym with other meanings too: "mac", "Next".
 * - `hint` only implies the value: "air max" for trainers, "only" for Only.
 */
export type PhraseRelation = 'synonym' | 'variant' | 'ambiguous' | 'hint';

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
  ambiguousNames?: string[];
  hints?: string[];
}

function createEntryPhrases(
  kind: PhraseKind,
  entry: VocabularyEntry,
): Phrase[] {
  const {
    label,
    value = label,
    aliases = [],
    variants = [],
    ambiguousNames = [],
    hints = [],
  } = entry;
  const isLabelAmbiguous = [...ambiguousNames, ...hints].some(
    text => createBrandKey(text) === createBrandKey(label),
  );

  const textsByRelation: [PhraseRelation, string[]][] = [
    ['synonym', isLabelAmbiguous ? aliases : [label, ...aliases]],
    ['variant', variants],
    ['ambiguous', ambiguousNames],
    ['hint', hints],
  ];
  return textsByRelation.flatMap(([relation, texts]) =>
    texts.map(text => ({ text, kind, value, label, relation })),
  );
}

// A text with several meanings takes the first that fits its context.
const ENTRIES_BY_KIND: [PhraseKind, VocabularyEntry[]][] = [
  ['idiom', idioms.map(label => ({ label }))],
  ['itemType', itemTypes],
  ['category', categories.map(entry => ({ ...entry, label: entry.value }))],
  [
    'brand',
    brands.map(brand => ({ ...brand, value: createBrandKey(brand.label) })),
  ],
  ['colour', colours],
  ['material', materials],
  ['style', styles],
  ['department', departments],
  ['pattern', patterns],
  ['descriptor', descriptors],
];

export const PHRASES: Phrase[] = ENTRIES_BY_KIND.flatMap(([kind, entries]) =>
  entries.flatMap(entry => createEntryPhrases(kind, entry)),
);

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
    if (!token || (index > start && token.startsClause)) {
      break;
    }

    key = index === start ? token.stem : `${key} ${token.stem}`;
    if (!PHRASE_PREFIXES.has(key)) {
      break;
    }

    const phrases = PHRASES_BY_STEMS.get(key);
    if (phrases) {
      matches.push({ start, end: index + 1, phrases });
    }
  }

  return matches;
}

/** Returns the leftmost longest matches, which never overlap. */
export function matchPhrases(tokens: Token[]): PhraseMatch[] {
  const matches: PhraseMatch[] = [];

  for (let index = 0; index < tokens.length;) {
    const match = matchPhrasesAt(tokens, index).at(-1);
    if (match) {
      matches.push(match);
    }
    index = match?.end ?? index + 1;
  }

  return matches;
}
