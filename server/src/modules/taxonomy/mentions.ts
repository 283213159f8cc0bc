import { matchPhrases, type Phrase, type PhraseMatch } from './phrases.ts';
import type { Token } from './tokens.ts';

/** A phrase with the one meaning that it has in its context. */
export interface Mention extends Phrase {
  start: number;
  end: number;
}

const BRAND_PREFIXES = new Set(['from', 'by', 'brand']);

function isBrandContext(tokens: Token[], match: PhraseMatch): boolean {
  return (
    match.start === 0 || BRAND_PREFIXES.has(tokens[match.start - 1]?.word ?? '')
  );
}

export function findMentions(tokens: Token[]): Mention[] {
  return matchPhrases(tokens).flatMap(match => {
    const phrase = match.phrases.find(
      ({ kind, relation }) =>
        kind !== 'brand' ||
        relation !== 'hint' ||
        isBrandContext(tokens, match),
    );
    return phrase ? [{ ...phrase, start: match.start, end: match.end }] : [];
  });
}
