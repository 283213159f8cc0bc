import { matchPhrases, matchPhrasesAt, type Phrase } from './phrases.ts';
import { getStems, tokenizeText } from './tokens.ts';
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

/**
 * A brand is one term. Other labels keep their separate words, so that the
 * query "ankle boots" also matches "ankle suede boots".
 */
function getLabelTerms(label: string): string[] {
  return getStems(label.replace(/^T-shirt$/, 'tshirt'));
}

function getCanonicalTerms(phrase: Phrase): string[] {
  return phrase.kind === 'brand' ? [phrase.value] : getLabelTerms(phrase.label);
}

function getImpliedTerms(phrase: Phrase): string[] {
  if (phrase.kind !== 'itemType') return getCanonicalTerms(phrase);
  if (phrase.relation === 'hint') return [];

  return getItemTypeLineage(phrase.value).flatMap(value =>
    getLabelTerms(findItemType(value)?.label ?? value),
  );
}

/** Returns the terms to index for `text`: a superset of its query terms. */
export function getDocumentTerms(text: string): string[] {
  const tokens = tokenizeText(text);

  const wordTerms = tokens
    .map(token => token.stem)
    .filter(stem => !STOP_WORDS.has(stem));
  const synonymTerms = tokens
    .flatMap((_, index) => matchPhrasesAt(tokens, index))
    .flatMap(match => match.phrases)
    .filter(phrase => phrase.relation === 'synonym')
    .flatMap(getCanonicalTerms);
  const impliedTerms = matchPhrases(tokens)
    .flatMap(match => match.phrases)
    .flatMap(getImpliedTerms);

  return [...new Set([...wordTerms, ...synonymTerms, ...impliedTerms])];
}

/** Returns the terms that a document must all contain to match `text`. */
export function getQueryTerms(text: string): string[] {
  const tokens = tokenizeText(text);
  const termsByToken = tokens.map(({ stem }) =>
    STOP_WORDS.has(stem) ? [] : [stem],
  );

  for (const { start, end, phrases } of matchPhrases(tokens)) {
    const synonym = phrases.find(phrase => phrase.relation === 'synonym');
    if (synonym) termsByToken.fill(getCanonicalTerms(synonym), start, end);
  }

  return [...new Set(termsByToken.flat())];
}
