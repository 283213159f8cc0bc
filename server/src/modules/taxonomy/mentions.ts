import { matchPhrases, type Phrase, type PhraseMatch } from './phrases.ts';
import type { Token } from './tokens.ts';

/** A listing title is a list of labels; a request is a sentence. */
export type TextKind = 'title' | 'request';

/** A phrase with the one meaning that it has in its context. */
export interface Mention extends Phrase {
  start: number;
  end: number;
}

interface MatchContext {
  textKind: TextKind;
  tokens: Token[];
  matches: PhraseMatch[];
}

export const BRAND_PREFIXES = new Set(['from', 'by', 'brand']);
const COMMON_WORD_PREFIXES = new Set([
  'the',
  'my',
  'i',
  'this',
  'to',
  'at',
  'on',
]);
const BRAND_LIST_WORDS = new Set(['or', 'and', 'not', 'no', 'except']);
const VERB_PREFIXES = new Set(['to', 'will', 'would', 'can', 'could', 'might']);
const ITEM_TYPE_VERBS = new Set([
  'dress',
  'suit',
  'watch',
  'tie',
  'top',
  'swim',
]);

/** Decides whether an ordinary word such as "next" or "office" names a brand. */
function isBrandReference(
  phrase: Phrase,
  match: PhraseMatch,
  context: MatchContext,
): boolean {
  const { textKind, tokens, matches } = context;
  const previousWord = tokens[match.start - 1]?.word ?? '';
  const nextToken = tokens[match.end];

  if (BRAND_PREFIXES.has(previousWord)) {
    return true;
  }
  if (COMMON_WORD_PREFIXES.has(previousWord)) {
    return false;
  }

  if (phrase.relation === 'hint') {
    const isCapitalized = tokens
      .slice(match.start, match.end)
      .every(token => /^\p{Lu}/u.test(token.source));
    const isFirst = match.start === 0;
    // A request capitalises its first word whatever that word is.
    return isCapitalized && (textKind === 'title' ? isFirst : !isFirst);
  }

  if (textKind === 'title') {
    return true;
  }

  const endsClause = nextToken === undefined || nextToken.startsClause;
  const followsVocabulary = matches.some(other => other.end === match.start);
  const startsClause =
    match.start === 0 || tokens[match.start]?.startsClause === true;
  return (
    matches.some(other => other.start === match.end) ||
    (startsClause && /^\d/.test(nextToken?.word ?? '')) ||
    BRAND_LIST_WORDS.has(nextToken?.word ?? '') ||
    (endsClause &&
      (startsClause || followsVocabulary || BRAND_LIST_WORDS.has(previousWord)))
  );
}

function isMeaningPlausible(
  phrase: Phrase,
  match: PhraseMatch,
  context: MatchContext,
): boolean {
  if (phrase.kind === 'brand' && phrase.relation !== 'synonym') {
    return isBrandReference(phrase, match, context);
  }

  const { textKind, tokens } = context;
  // "A trip to Patagonia" and "similar to Zara" ask for no brand.
  if (phrase.kind === 'brand') {
    return textKind === 'title' || tokens[match.start - 1]?.word !== 'to';
  }

  const isVerb =
    match.end - match.start === 1 &&
    ITEM_TYPE_VERBS.has(tokens[match.start]?.word ?? '') &&
    VERB_PREFIXES.has(tokens[match.start - 1]?.word ?? '');
  return !isVerb;
}

/** Returns the vocabulary that `tokens` mention, in order and without overlaps. */
export function findMentions(tokens: Token[], textKind: TextKind): Mention[] {
  const matches = matchPhrases(tokens);
  const context = { textKind, tokens, matches };

  return matches.flatMap(match => {
    const phrase = match.phrases.find(candidate =>
      isMeaningPlausible(candidate, match, context),
    );
    return phrase ? [{ ...phrase, start: match.start, end: match.end }] : [];
  });
}
