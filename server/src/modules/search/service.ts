import type { Context } from '../../context.ts';
import { createPage, getRowLimit } from '../../http/pagination.ts';
import { toItem } from '../items/presenter.ts';
import type { ItemRow } from '../items/queries.ts';
import {
  createCriteria,
  formatRelevanceTiers,
  formatTermQuery,
  omitClothingGroup,
  type SearchCriteria,
} from './criteria.ts';
import {
  countMatchingItems,
  type Keyset,
  selectMatchingIds,
  selectMatchingItems,
} from './queries.ts';
import type {
  CountQuery,
  ResultCount,
  SearchPage,
  SearchQuery,
  SizeMatchQuery,
} from './schemas.ts';

const MAX_RESULT_COUNT = 500;

interface ResultRow extends Keyset {
  item: ItemRow;
}

function parseCursor(cursor: string | undefined): Keyset | undefined {
  const [sortKey, id] = cursor?.split('_') ?? [];
  return id ? { sortKey: Number(sortKey), id } : undefined;
}

/** Reads the tiers in turn, each newest first, until the page is full. */
async function findByTier(
  context: Context,
  query: SearchQuery,
  tiers: (string | null)[],
): Promise<ResultRow[]> {
  const cursor = parseCursor(query.cursor);
  const results: ResultRow[] = [];

  for (const [tier, termQuery] of tiers.entries()) {
    const rowLimit = getRowLimit(query) - results.length;

    if (rowLimit > 0 && tier >= (cursor?.sortKey ?? 0)) {
      const after = tier === cursor?.sortKey ? cursor : undefined;
      const rows = await selectMatchingItems(
        context.pool,
        { ...query, termQuery },
        { sort: 'newest', after, rowLimit },
      );
      results.push(...rows.map(item => ({ id: item.id, sortKey: tier, item })));
    }
  }

  return results;
}

async function findByPrice(
  context: Context,
  query: SearchQuery,
  sort: 'price_asc' | 'price_desc',
  termQuery: string | null,
): Promise<ResultRow[]> {
  const rows = await selectMatchingItems(
    context.pool,
    { ...query, termQuery },
    { sort, after: parseCursor(query.cursor), rowLimit: getRowLimit(query) },
  );

  return rows.map(item => ({ id: item.id, sortKey: item.priceMinor, item }));
}

function findResults(
  context: Context,
  query: SearchQuery,
  criteria: SearchCriteria,
): Promise<ResultRow[]> {
  switch (query.sort) {
    case 'price_asc':
    case 'price_desc':
      return findByPrice(context, query, query.sort, formatTermQuery(criteria));
    case 'newest':
      return findByTier(context, query, [formatTermQuery(criteria)]);
    default:
      return findByTier(
        context,
        query,
        formatRelevanceTiers(criteria, query.suggestedItemType),
      );
  }
}

export async function searchItems(
  context: Context,
  query: SearchQuery,
): Promise<SearchPage> {
  const criteria = omitClothingGroup(createCriteria(query));
  const page = createPage(
    await findResults(context, query, criteria),
    query,
    row => toItem(context, row.item),
    row => `${row.sortKey}_${row.id}`,
  );

  return { ...page, correctedQuery: criteria.correctedQuery };
}

export async function countResults(
  context: Context,
  query: CountQuery,
): Promise<ResultCount> {
  const count = await countMatchingItems(
    context.pool,
    {
      ...query,
      termQuery: formatTermQuery(omitClothingGroup(createCriteria(query))),
    },
    MAX_RESULT_COUNT + 1,
  );

  return {
    count: Math.min(count, MAX_RESULT_COUNT),
    isCapped: count > MAX_RESULT_COUNT,
  };
}

export function findSizeMatches(
  context: Context,
  { itemId: itemIds, clothingSize, shoeSize }: SizeMatchQuery,
): Promise<string[]> {
  const criteria = createCriteria({ clothingSize, shoeSize });
  return selectMatchingIds(context.pool, itemIds, formatTermQuery(criteria));
}
