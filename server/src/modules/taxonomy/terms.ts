import {
  matchPhrases,
  matchPhrasesAt,
  type Phrase,
  type PhraseMatch,
} from './phrases.ts';
import {
  findSpanAt,
  getWords,
  removePluralEnding,
  type Token,
  tokenizeText,
} from './tokens.ts';
import { findItemType, getItemTypeLineage } from './vocabulary.ts';

// "Only", "next" and single letters are absent: they are brands and sizes.
const STOP_WORDS = new Set([
  'a',
  'an',
  'and',
  'the',
  'of',
  'for',
  'with',
  'in',
  'size',
  'uk',
]);

// A search for "shorts" must not find "short sleeve".
const UNINFLECTED_WORDS = new Set(['shorts', 'tights', 'flats', 'glasses']);

function getWordTerms(word: string): string[] {
  if (STOP_WORDS.has(word)) {
    return [];
  }
  if (UNINFLECTED_WORDS.has(word)) {
    return [word];
  }
  return [removePluralEnding(word.replace(/^(?:uk|size)(?=\d)/, ''))];
}

/** A label keeps its separate words, so "ankle boots" finds "ankle suede boots". */
function getLabelTerms(label: string): string[] {
  return getWords(label.replace('T-shirt', 'tshirt')).flatMap(getWordTerms);
}

function getCanonicalTerms(phrase: Phrase): string[] {
  return phrase.kind === 'brand' ? [phrase.value] : getLabelTerms(phrase.label);
}

/** Returns the broader terms of a phrase: "chinos" implies trousers and clothing. */
function getImpliedTerms(phrase: Phrase): string[] {
  if (phrase.relation === 'ambiguous' || phrase.relation === 'hint') {
    return [];
  }
  if (phrase.kind !== 'itemType') {
    return getCanonicalTerms(phrase);
  }

  return getItemTypeLineage(phrase.value)
    .flatMap(value => findItemType(value) ?? [])
    .flatMap(({ label, category }) => [label, category])
    .flatMap(getLabelTerms);
}

function matchVocabulary(tokens: Token[]): PhraseMatch[] {
  return matchPhrases(tokens).filter(
    ({ phrases }) => phrases[0]?.kind !== 'idiom',
  );
}

/** True when the words mean nothing apart: "boot cut", "t-shirt", "M&S". */
function isIndivisible(tokens: Token[], match: PhraseMatch): boolean {
  const words = tokens.slice(match.start, match.end).map(token => token.stem);

  return (
    words.length > 1 &&
    match.phrases.some(phrase =>
      phrase.kind === 'brand'
        ? words.every(word => word.length === 1 || word === 'and')
        : getCanonicalTerms(phrase)[0] === words.join(''),
    )
  );
}

/** Returns the terms to index for `text`: a superset of its query terms. */
export function getDocumentTerms(text: string): string[] {
  const tokens = tokenizeText(text);
  const matches = matchVocabulary(tokens);
  const indivisibleMatches = matches.filter(match =>
    isIndivisible(tokens, match),
  );

  const literalTerms = tokens.flatMap((token, index) => {
    if (findSpanAt(indivisibleMatches, index)) {
      return [];
    }

    const synonymTerms = matchPhrasesAt(tokens, index)
      .flatMap(match => match.phrases)
      .filter(phrase => phrase.relation === 'synonym')
      .flatMap(getCanonicalTerms);
    return [...getWordTerms(token.word), ...synonymTerms];
  });
  const impliedTerms = matches
    .flatMap(match => match.phrases)
    .flatMap(getImpliedTerms);

  return [...new Set([...literalTerms, ...impliedTerms])];
}

/** Returns the terms that a document must all contain to match `text`. */
export function getQueryTerms(text: string): string[] {
  const tokens = tokenizeText(text);
  const termsByToken = tokens.map(token => getWordTerms(token.word));

  for (const { start, end, phrases } of matchVocabulary(tokens)) {
    const synonym = phrases.find(phrase => phrase.relation === 'synonym');
    if (synonym) {
      termsByToken.fill(getCanonicalTerms(synonym), start, end);
    }
  }

  return [...new Set(termsByToken.flat())];
}
