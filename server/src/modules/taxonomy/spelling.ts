import { distance } from 'fastest-levenshtein';
import { isEnglishWord, isInformalWord } from './englishWords.ts';
import { PHRASES } from './phrases.ts';
import { getStem, getWords, tokenizeText } from './tokens.ts';

const MIN_WORD_LENGTH = 4;
// Below this length one wrong letter turns many names into vocabulary.
const MIN_SUBSTITUTION_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 7;

const VOCABULARY_WORDS = new Set([
  ...PHRASES.filter(phrase => phrase.kind !== 'idiom').flatMap(phrase =>
    getWords(phrase.text),
  ),
  ...[
    'dresses',
    'size',
    'under',
    'between',
    'pounds',
    'small',
    'medium',
    'large',
  ],
]);
const VOCABULARY_STEMS = new Set([...VOCABULARY_WORDS].map(getStem));

function isTransposition(word: string, candidate: string): boolean {
  const index = [...word].findIndex(
    (letter, position) => letter !== candidate[position],
  );
  const swapped =
    word.slice(0, index) +
    word.charAt(index + 1) +
    word.charAt(index) +
    word.slice(index + 2);
  return swapped === candidate;
}

/** Returns the cost of the typo that turns `candidate` into `word`, or Infinity. */
export function getTypoCost(word: string, candidate: string): number {
  if (Math.abs(word.length - candidate.length) > 2) {
    return Infinity;
  }
  if (isTransposition(word, candidate)) {
    return 0.5;
  }
  if (word[0] !== candidate[0] || candidate.length < MIN_WORD_LENGTH) {
    return Infinity;
  }

  const editCount = distance(word, candidate);
  if (editCount === 1) {
    if (word.length !== candidate.length) {
      return 1;
    }
    return word.length >= MIN_SUBSTITUTION_LENGTH ? 1.5 : Infinity;
  }

  const isSimilar = editCount === 2 && word.startsWith(candidate.slice(0, 3));
  return isSimilar && word.length >= MIN_TWO_EDIT_LENGTH ? 2 : Infinity;
}

function findCorrection(word: string): string | undefined {
  const isCorrectable =
    word.length >= MIN_WORD_LENGTH &&
    /^[a-z]+$/.test(word) &&
    !VOCABULARY_STEMS.has(getStem(word)) &&
    !isInformalWord(word) &&
    !isEnglishWord(word);
  if (!isCorrectable) {
    return undefined;
  }

  let correction: string | undefined;
  let lowestCost = Infinity;
  for (const candidate of VOCABULARY_WORDS) {
    const cost = getTypoCost(word, candidate);
    if (cost < lowestCost) {
      [correction, lowestCost] = [candidate, cost];
    }
  }
  return correction;
}

/** Returns `text` with misspelt vocabulary corrected, or undefined when it has none. */
export function correctSpelling(text: string): string | undefined {
  let correctedText = text;

  // From the end, so that a replacement leaves the remaining offsets valid.
  for (const { word, source, offset } of tokenizeText(text).reverse()) {
    const correction = /['’]/.test(source) ? undefined : findCorrection(word);
    if (correction === undefined) {
      continue;
    }

    correctedText =
      correctedText.slice(0, offset) +
      correction +
      correctedText.slice(offset + source.length);
  }

  return correctedText === text ? undefined : correctedText;
}
