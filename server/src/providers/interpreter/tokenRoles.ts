import type { Mention } from '../../modules/taxonomy/mentions.ts';
import { isProduct } from '../../modules/taxonomy/products.ts';
import {
  createWordSet,
  findSpanAt,
  type Token,
} from '../../modules/taxonomy/tokens.ts';
import { negateTerms } from './negation.ts';
import type { TokenRole } from './TokenRole.ts';

const SEARCH_VERBS = createWordSet(
  'looking look searching search hunting hunt lookout shopping browsing asking hoping go market',
);
const PAIRING_VERBS = createWordSet(
  'go goes going wear worn wearing pair paired well nice good great works work layer',
);
const PAIRING_PREPOSITIONS = createWordSet('with over under underneath');
const LAYERING_PREPOSITIONS = createWordSet('over under underneath beneath');
const ARTICLES = createWordSet('a an');
const OWNERSHIP_VERBS = createWordSet('have got own bought');
const OWNERSHIP_PREFIXES = createWordSet('i ive already just');
const REQUEST_VERBS = createWordSet('need want');
const REFERENCE_WORDS = createWordSet(
  'match matches complement complements replace',
);
const POSSESSIVES = createWordSet('my his her our their');
const ITEM_WORDS = createWordSet(
  'but preferably ideally maybe need want thinking',
);

/** True for "got" in "got a red dress, need shoes", but not in "anyone got a red dress". */
function introducesOwnedItem(tokens: Token[], index: number): boolean {
  const previousWord = tokens[index - 1]?.word;

  return (
    OWNERSHIP_VERBS.has(tokens[index]?.word ?? '') &&
    (previousWord === undefined || OWNERSHIP_PREFIXES.has(previousWord)) &&
    tokens[index + 1]?.word !== 'to' &&
    tokens.slice(index).some(token => REQUEST_VERBS.has(token.word))
  );
}

function getClauseRole(
  tokens: Token[],
  index: number,
  mentions: Mention[],
  role: TokenRole,
): TokenRole {
  const word = tokens[index]?.word ?? '';
  const previousWord = tokens[index - 1]?.word ?? '';
  const nextMention = mentions.find(mention => mention.start === index + 1);

  if (REFERENCE_WORDS.has(word) || introducesOwnedItem(tokens, index)) {
    return 'reference';
  }
  if (
    LAYERING_PREPOSITIONS.has(word) &&
    ARTICLES.has(tokens[index + 1]?.word ?? '')
  ) {
    return 'reference';
  }
  if (PAIRING_PREPOSITIONS.has(word) && PAIRING_VERBS.has(previousWord)) {
    return 'reference';
  }
  if (
    POSSESSIVES.has(word) &&
    nextMention &&
    nextMention.kind !== 'department'
  ) {
    return 'reference';
  }
  if (
    word === 'like' &&
    mentions.some(mention => isProduct(mention) && mention.end === index)
  ) {
    return 'reference';
  }
  if (word === 'for' && !SEARCH_VERBS.has(previousWord)) {
    return 'purpose';
  }
  if (word === 'with') {
    return 'detail';
  }
  if (ITEM_WORDS.has(word)) {
    return 'item';
  }
  if ((word === 'in' || word === 'from' || word === 'by') && nextMention) {
    return 'item';
  }
  return role;
}

/** Returns the role of each token. */
export function assignTokenRoles(
  tokens: Token[],
  mentions: Mention[],
): TokenRole[] {
  let role: TokenRole = 'item';

  const roles = tokens.map((token, index) => {
    if (token.startsClause) {
      role = 'item';
    }

    if (!findSpanAt(mentions, index)) {
      role = getClauseRole(tokens, index, mentions, role);
    }
    return role;
  });

  negateTerms(tokens, mentions, roles);
  return roles;
}
