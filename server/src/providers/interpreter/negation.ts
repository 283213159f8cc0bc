import type { Mention } from '../../modules/taxonomy/mentions.ts';
import { isProduct } from '../../modules/taxonomy/products.ts';
import { createWordSet, type Token } from '../../modules/taxonomy/tokens.ts';
import type { TokenRole } from './TokenRole.ts';

const NEGATORS = createWordSet(
  `not no non without isnt arent aint dont doesnt cant wont except excluding exclude
   never nothing neither nor hate dislike avoid avoiding allergic minus bar`,
);
const NEGATOR_PAIRS = new Set([
  'anything but',
  'everything but',
  'colour but',
  'color but',
  'brand but',
  'other than',
  'apart from',
  'aside from',
  'rather than',
  'instead of',
  'sick of',
  'tired of',
  'bored of',
]);
// These words may stand between a negator and its object: "don't want anything made of wool".
const NEGATION_LINKS = createWordSet(
  `a an the any anything more from by in of for to on with made out be too want like
   wear do stand keen fan really contain containing have has real need necessarily fussed
   bothered matter if it its about`,
);
// "Doesn't have to be leather" neither asks for leather nor excludes it.
const INDIFFERENCE_PATTERN =
  /\b(?:have to|need|necessarily|fussed|bothered|matter)\b/;
const CONJUNCTIONS = createWordSet('or nor and');

/** Returns the index after the mention, or the single word, at `index`. */
function skipTerm(mentions: Mention[], index: number): number {
  return mentions.find(mention => mention.start === index)?.end ?? index + 1;
}

/** Returns the end of the list that starts at `start`: "red, pink or orange". */
function findListEnd(
  tokens: Token[],
  mentions: Mention[],
  start: number,
): number {
  const kind = mentions.find(mention => mention.start === start)?.kind;
  let listEnd = skipTerm(mentions, start);
  let index = listEnd;

  while (index < tokens.length) {
    const conjunction = CONJUNCTIONS.has(tokens[index]?.word ?? '')
      ? tokens[index]?.word
      : undefined;
    if (conjunction) {
      index++;
    }
    while (conjunction && NEGATION_LINKS.has(tokens[index]?.word ?? '')) {
      index++;
    }

    const mention = mentions.find(candidate => candidate.start === index);
    // Words outside the vocabulary form a list too: "no rips or stains".
    if (!mention && !kind && conjunction === 'or') {
      index++;
      listEnd = index;
      continue;
    }

    if (
      !mention ||
      (mention.kind !== kind && (conjunction ?? 'and') === 'and')
    ) {
      break;
    }

    // After a bare comma the negation continues only if a conjunction ends the list.
    if (conjunction || !tokens[index]?.startsClause) {
      listEnd = mention.end;
    }
    index = mention.end;
  }

  return listEnd;
}

/** Overwrites the `roles` of each negator and its objects. */
export function negateTerms(
  tokens: Token[],
  mentions: Mention[],
  roles: TokenRole[],
): void {
  tokens.forEach(({ word }, index) => {
    const precedingMention = mentions.find(mention => mention.end === index);
    if (
      word === 'free' &&
      precedingMention?.kind === 'material' &&
      skipTerm(mentions, index) === index + 1
    ) {
      roles.fill('negated', precedingMention.start, index + 1);
    }

    if (
      !NEGATORS.has(word) &&
      !NEGATOR_PAIRS.has(`${tokens[index - 1]?.word} ${word}`)
    ) {
      return;
    }

    let start = index + 1;
    while (
      NEGATION_LINKS.has(tokens[start]?.word ?? '') &&
      skipTerm(mentions, start) === start + 1
    ) {
      start++;
    }
    if (tokens.slice(index + 1, start + 1).some(token => token.startsClause)) {
      return;
    }

    const end = findListEnd(tokens, mentions, start);
    const linkWords = tokens.slice(index, start).map(token => token.word);
    if (INDIFFERENCE_PATTERN.test(linkWords.join(' '))) {
      roles.fill('reference', index, end);
      return;
    }

    roles.fill('negated', index, end);

    // In "a coat, not a leather jacket" the second product is no request either.
    const nextMention = mentions.find(mention => mention.start === end);
    const hasProduct = mentions.some(
      mention => isProduct(mention) && mention.end <= index,
    );
    if (
      hasProduct &&
      nextMention &&
      isProduct(nextMention) &&
      !tokens[end]?.startsClause
    ) {
      roles.fill('reference', end, nextMention.end);
    }
  });
}
