import type { SearchFilters } from '../../modules/taxonomy/searchFilters.ts';
import { getStems } from '../../modules/taxonomy/tokens.ts';
import {
  expandItemTypes,
  ITEM_TYPES,
} from '../../modules/taxonomy/vocabulary.ts';
import fillerWords from './data/fillerWords.json' with { type: 'json' };
import itemTypeUses from './data/itemTypeUses.json' with { type: 'json' };

const SUGGESTION_COUNT = 3;
const WORD_OVERLAP_WEIGHT = 0.3;
/** Each later item type of a use keeps this share of the previous one's score. */
const POSITION_DECAY = 0.93;
/** An item type that suits two matching uses outranks one that suits only one. */
const SECOND_USE_WEIGHT = 0.25;

const IGNORED_STEMS = new Set(
  [...fillerWords, 'outfit', 'clothes', 'gear'].flatMap(getStems),
);

/** Maps "hike", "hikes" and "hiking" to one root. */
function getRoots(text: string): Set<string> {
  return new Set(
    getStems(text)
      .filter(stem => !IGNORED_STEMS.has(stem))
      .map(stem =>
        stem.replace(/(?<=...)(?:ing|ed|e|y)$/, '').replace(/(.)\1$/, '$1'),
      ),
  );
}

const USES = Object.entries(itemTypeUses).map(([text, itemTypes]) => ({
  roots: getRoots(text),
  itemTypes,
}));

const USES_BY_ITEM_TYPE = new Map(
  ITEM_TYPES.map(({ value }) => [
    value,
    USES.flatMap(({ itemTypes }, useIndex) =>
      itemTypes.includes(value)
        ? { useIndex, weight: POSITION_DECAY ** itemTypes.indexOf(value) }
        : [],
    ),
  ]),
);

/** A root weighs more when fewer uses contain it. */
function getRootWeight(root: string): number {
  const useCount = USES.filter(({ roots }) => roots.has(root)).length;
  return useCount === 0 ? 0 : Math.log(USES.length / useCount);
}

/** Returns, for each use, the weighted share of the words of `text` that it contains. */
function getWordOverlaps(text: string): number[] {
  const weights = [...getRoots(text)].map(root => ({
    root,
    weight: getRootWeight(root),
  }));
  const totalWeight =
    weights.reduce((total, { weight }) => total + weight, 0) || 1;

  return USES.map(
    ({ roots }) =>
      weights.reduce(
        (total, { root, weight }) => total + (roots.has(root) ? weight : 0),
        0,
      ) / totalWeight,
  );
}

function scoreItemType(itemType: string, useScores: number[]): number {
  const [bestScore = 0, secondScore = 0] = (
    USES_BY_ITEM_TYPE.get(itemType) ?? []
  )
    .map(({ useIndex, weight }) => weight * (useScores[useIndex] ?? 0))
    .sort((first, second) => second - first);

  return bestScore + SECOND_USE_WEIGHT * secondScore;
}

/**
 * Returns the item types that best suit `vagueText` and that `filters` allow.
 * Without the encoder's `similarities`, shared words alone decide.
 */
export function rankItemTypes(
  vagueText: string,
  filters: SearchFilters,
  similarities: number[] = [],
): string[] {
  const useScores = getWordOverlaps(vagueText).map(
    (overlap, index) =>
      (similarities[index] ?? 0) + WORD_OVERLAP_WEIGHT * overlap,
  );
  const excludedItemTypes = expandItemTypes(filters.excludedItemType ?? []);

  return ITEM_TYPES.filter(
    ({ value, category }) =>
      (filters.category?.includes(category) ?? true) &&
      !excludedItemTypes.includes(value),
  )
    .map(({ value }) => ({ value, score: scoreItemType(value, useScores) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, SUGGESTION_COUNT)
    .map(({ value }) => value);
}
