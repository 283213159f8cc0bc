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
  selectMatchingIds,
  selectMatchingItems,
} from './queries.ts';
import { selectItemsByRelevance } from './relevanceQueries.ts';
import type {
  CountQuery,
  ResultCount,
  SearchPage,
  SearchQuery,
  SearchSort,
  SizeMatchQuery,
} from './schemas.ts';
import type { Keyset } from './selection.ts';

const MAX_RESULT_COUNT = 500;

type ResultRow = ItemRow & { tier?: number };

function parseCursor(cursor: string | undefined): Keyset | undefined {
  const [sortKey, id] = cursor?.split('_') ?? [];
  return id ? { sortKey: Number(sortKey), id } : undefined;
}

function formatCursor(row: ResultRow, sort: SearchSort | undefined): string {
  const isPriceOrder = sort === 'price_asc' || sort === 'price_desc';
  return `${isPriceOrder ? row.priceMinor : (row.tier ?? 0)}_${row.id}`;
}

function findResults(
  { pool }: Context,
  query: SearchQuery,
  criteria: SearchCriteria,
): Promise<ResultRow[]> {
  const { sort = 'relevance' } = query;
  const selection = { ...query, termQuery: formatTermQuery(criteria) };
  const range = {
    after: parseCursor(query.cursor),
    rowLimit: getRowLimit(query),
  };

  if (sort !== 'relevance') {
    return selectMatchingItems(pool, selection, { ...range, sort });
  }

  const tiers = formatRelevanceTiers(criteria, query.suggestedItemType);

  return tiers
    ? selectItemsByRelevance(pool, selection, tiers, range)
    : selectMatchingItems(pool, selection, { ...range, sort: 'newest' });
}

export async function searchItems(
  context: Context,
  query: SearchQuery,
): Promise<SearchPage> {
  const criteria = omitClothingGroup(createCriteria(query));
  const page = createPage(
    await findResults(context, query, criteria),
    query,
    row => toItem(context, row),
    row => formatCursor(row, query.sort),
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
