import {
  isCommonWord,
  isEnglishWord,
  isInformalWord,
} from '../../modules/taxonomy/englishWords.ts';
import { getTypoCost } from '../../modules/taxonomy/spelling.ts';
import type { Token } from '../../modules/taxonomy/tokens.ts';
import fillerWords from './data/fillerWords.json' with { type: 'json' };
import subjectiveWords from './data/subjectiveWords.json' with { type: 'json' };

const FILLER_WORDS = new Set(fillerWords);
const SUBJECTIVE_WORDS = new Set(subjectiveWords);
const ADJECTIVE_PATTERN =
  /(?:y|ing|ed|ful|less|ish|ous|[ai]ble|ive|est|ier|ic|al|[ae]nt|proof|wear)$/;
const SIZE_WORD_PATTERN = /^(?:\d?x*[sml]|small|med|medium|large|extra|uk)$/;

export function isContentWord(word: string): boolean {
  return (
    !FILLER_WORDS.has(word) &&
    !isInformalWord(word) &&
    !SIZE_WORD_PATTERN.test(word) &&
    !/^[\d_]+$/.test(word)
  );
}

/** True for a word in no word list: an unlisted brand, slang or a typo. */
export function isUnknownWord({ word, source }: Token): boolean {
  return (
    word.length > 2 &&
    isContentWord(word) &&
    !/^\d|['’](?!s$)|(.)\1\1/.test(source) &&
    !isEnglishWord(word) &&
    !SUBJECTIVE_WORDS.has(word) &&
    !ADJECTIVE_PATTERN.test(word) &&
    ![...fillerWords, ...subjectiveWords].some(
      filler => getTypoCost(word, filler) <= 1,
    )
  );
}

/** True for a specific noun that a seller would also write: "dinosaur", "peplum". */
export function isSpecificNoun({ word }: Token): boolean {
  return (
    isEnglishWord(word) &&
    isContentWord(word) &&
    !isCommonWord(word) &&
    !SUBJECTIVE_WORDS.has(word) &&
    !ADJECTIVE_PATTERN.test(word)
  );
}
