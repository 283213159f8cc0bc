export interface Token {
  /** Lower case, without accents or apostrophes. */
  word: string;
  /** `word` without its plural ending. */
  stem: string;
  /** The token as typed. */
  source: string;
  /** Offset of `source` in the tokenized text. */
  offset: number;
  /** True when punctuation that separates clauses precedes the token. */
  startsClause: boolean;
}

const TOKEN_PATTERN =
  /\d+\.\d+|[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['’‘`´][\p{L}\p{M}]+)*|&/gu;
const CLAUSE_SEPARATOR_PATTERN = /[,;:|()!?\n–—]|\s-|-\s/;

// Unicode has no decomposition for these letters.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
};

// The singular of each of these words has another meaning.
const PLURAL_ONLY_WORDS =
  createWordSet(`shorts tights flats heels glasses cords slacks sweats trunks briefs shades
   bottoms courts platforms flares cargos khakis oxfords frames hoops studs
   overalls thermals slides docs vans toms dms news churchs peacocks yours
   runners boxers crocs skims whistles kickers brooks kicks pumps spurs rangers`);

const IRREGULAR_PLURALS = new Map([
  ['scarves', 'scarf'],
  ['headscarves', 'headscarf'],
]);

function normalizeWord(source: string): string {
  if (/^\d+\.\d+$/.test(source)) {
    return source.replace('.', '_');
  }

  return source
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßæœøłđ]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\p{M}]|[\u0300-\u036f]|ʼ/gu, '')
    .replace(/^\p{M}+/u, '')
    .normalize('NFC');
}

/** Maps a singular and its plural to one string, which need not be a word. */
export function removePluralEnding(word: string): string {
  if (word.length <= 3) {
    return word;
  }

  return (
    IRREGULAR_PLURALS.get(word) ??
    word
      .replace(/(?<=..)ies?$/, 'y')
      .replace(/(ss|sh|ch|x)es$/, '$1')
      .replace(/(?<!s)s$/, '')
  );
}

export function getStem(word: string): string {
  return PLURAL_ONLY_WORDS.has(word) ? word : removePluralEnding(word);
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let previousEnd = 0;

  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const source = match[0];
    const word = source === '&' ? 'and' : normalizeWord(source);
    if (word === '') {
      continue;
    }

    tokens.push({
      word,
      stem: getStem(word),
      source,
      offset: match.index,
      startsClause: CLAUSE_SEPARATOR_PATTERN.test(
        text.slice(previousEnd, match.index),
      ),
    });
    previousEnd = match.index + source.length;
  }

  return tokens;
}

export function getWords(text: string): string[] {
  return tokenizeText(text).map(token => token.word);
}

export function getStems(text: string): string[] {
  return tokenizeText(text).map(token => token.stem);
}

/** Builds a set from whitespace-separated `words`. */
export function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

/** Returns the span that holds the token at `index`. A span excludes its `end`. */
export function findSpanAt<Span extends { start: number; end: number }>(
  spans: Span[],
  index: number,
): Span | undefined {
  return spans.find(({ start, end }) => index >= start && index < end);
}
