import { deriveAttributes } from './attributes.ts';
import { findMentions } from './mentions.ts';
import { PHRASES, type Phrase, type PhraseKind } from './phrases.ts';
import { isProduct } from './products.ts';
import { getWords, tokenizeText } from './tokens.ts';
import { findItemType } from './vocabulary.ts';

interface Completion {
  /** The normalised words that the typed text is compared with. */
  key: string;
  text: string;
}

const MAX_PHRASE_WORD_COUNT = 4;
const KIND_ORDER: PhraseKind[] = [
  'itemType',
  'category',
  'brand',
  'colour',
  'material',
  'style',
  'pattern',
  'descriptor',
];
const POPULAR_ITEM_TYPES = [
  'jacket',
  'top',
  'jeans',
  'dress',
  'trainers',
  'jumper',
  'bag',
];

function createCompletion({ kind, label, text }: Phrase): Completion {
  return {
    key: getWords(text).join(' '),
    text: kind === 'brand' ? label : text.toLowerCase(),
  };
}

function isLabel(phrase: Phrase): boolean {
  return phrase.text.toLowerCase() === phrase.label.toLowerCase();
}

const ORDERED_PHRASES = KIND_ORDER.flatMap(kind =>
  PHRASES.filter(phrase => phrase.kind === kind),
);

// Labels precede aliases, so "dr" offers "dress" and "Dr. Martens" before "dress shoes".
const COMPLETIONS = [
  ...ORDERED_PHRASES.filter(isLabel),
  ...ORDERED_PHRASES.filter(phrase => !isLabel(phrase)),
].map(createCompletion);

/** Completes the longest run of final words that begins a known phrase. */
function completeLastWords(prefix: string): string[] {
  const tokens = tokenizeText(prefix).slice(-MAX_PHRASE_WORD_COUNT);

  for (const [index, token] of tokens.entries()) {
    const words = tokens.slice(index).map(({ word }) => word);
    const typedKey = words.join(' ') + (prefix.endsWith(' ') ? ' ' : '');
    const completions = COMPLETIONS.filter(({ key }) =>
      key.startsWith(typedKey),
    );

    if (completions.length > 0) {
      return completions.map(
        ({ text }) => prefix.slice(0, token.offset) + text,
      );
    }
  }

  return [];
}

/** Follows a brand, colour or other modifier with likely item types. */
function appendItemTypes(text: string): string[] {
  const tokens = tokenizeText(text);
  const mentions = findMentions(tokens, 'title');
  if (mentions.at(-1)?.end !== tokens.length || mentions.some(isProduct)) {
    return [];
  }

  const { category, itemType } = deriveAttributes(text);
  const nouns = category
    ? [findItemType(itemType)?.label ?? category]
    : POPULAR_ITEM_TYPES;
  return nouns.map(noun => `${text} ${noun.toLowerCase()}`);
}

/** Returns up to `limit` whole queries that continue the typed `prefix`. */
export function getCompletions(prefix: string, limit: number): string[] {
  const normalizedPrefix = prefix.trimStart().replace(/\s+/g, ' ');
  const completions = completeLastWords(normalizedPrefix);
  const continuations = appendItemTypes(
    completions[0] ?? normalizedPrefix.trimEnd(),
  );

  return [...new Set([...completions, ...continuations])].slice(0, limit);
}
