import type { SearchFilters } from '../../modules/taxonomy/searchFilters.ts';
import { getStems } from '../../modules/taxonomy/tokens.ts';
import {
  expandItemTypes,
  ITEM_TYPES,
} from '../../modules/taxonomy/vocabulary.ts';
import fillerWords from './data/fillerWords.json' with { type: 'json' };
import itemTypeUses from './data/itemTypeUses.json' with { type: 'json' };
import type { ItemTypeScores } from './SentenceEncoder.ts';

const SUGGESTION_COUNT = 3;
const WORD_OVERLAP_WEIGHT = 0.3;

const FILLER_STEMS = new Set(fillerWords.flatMap(getStems));

/** Maps "hike", "hikes" and "hiking" to one root. */
function getRoots(text: string): Set<string> {
  return new Set(
    getStems(text)
      .filter(stem => !FILLER_STEMS.has(stem))
      .map(stem =>
        stem.replace(/(?<=...)(?:ing|ed|e|y)$/, '').replace(/(.)\1$/, '$1'),
      ),
  );
}

const USE_ROOTS = new Map(
  Object.entries(itemTypeUses).map(([itemType, texts]) => [
    itemType,
    getRoots(texts.join(' ')),
  ]),
);

/** A root weighs more when fewer item types share it. */
function getRootWeight(root: string): number {
  const itemTypeCount = [...USE_ROOTS.values()].filter(roots =>
    roots.has(root),
  ).length;
  return itemTypeCount === 0 ? 0 : Math.log(USE_ROOTS.size / itemTypeCount);
}

/** Returns the weighted share of the words of `text` that each item type's uses contain. */
function scoreWordOverlap(text: string): ItemTypeScores {
  const weights = [...getRoots(text)].map(root => ({
    root,
    weight: getRootWeight(root),
  }));
  const totalWeight =
    weights.reduce((total, { weight }) => total + weight, 0) || 1;

  return new Map(
    [...USE_ROOTS].map(([itemType, roots]) => [
      itemType,
      weights.reduce(
        (total, { root, weight }) => total + (roots.has(root) ? weight : 0),
        0,
      ) / totalWeight,
    ]),
  );
}

/**
 * Returns the item types that best suit `vagueText` and that `filters` allow.
 * Without `encoderScores`, shared words alone decide.
 */
export function rankItemTypes(
  vagueText: string,
  filters: SearchFilters,
  encoderScores?: ItemTypeScores,
): string[] {
  const overlapScores = scoreWordOverlap(vagueText);
  const excludedItemTypes = expandItemTypes(filters.excludedItemType ?? []);

  return ITEM_TYPES.filter(
    ({ value, category }) =>
      (filters.category?.includes(category) ?? true) &&
      !excludedItemTypes.includes(value),
  )
    .map(({ value }) => ({
      value,
      score:
        (encoderScores?.get(value) ?? 0) +
        WORD_OVERLAP_WEIGHT * (overlapScores.get(value) ?? 0),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, SUGGESTION_COUNT)
    .map(({ value }) => value);
}
