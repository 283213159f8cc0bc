import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { createFacetTerm } from '../items/searchTerms.ts';
import {
  createCriteria,
  formatAnyTerm,
  formatTermQuery,
  type SearchCriteria,
} from '../search/criteria.ts';
import { CATEGORIES } from '../taxonomy/vocabulary.ts';
import { lockUser } from '../users/queries.ts';
import {
  clearNewItems,
  countSavedSearches,
  deleteSavedSearch,
  insertSavedSearch,
  type SavedSearchRow,
  selectEquivalentSearch,
  selectRarestQueryIndex,
  selectSavedSearchPage,
} from './queries.ts';
import type { SavedSearch, SavedSearchBody } from './schemas.ts';
import { createSearchTitle } from './title.ts';

const MAX_SAVED_SEARCH_COUNT = 100;

/** Every item has one of these, so they index a search that requires no term. */
const CATEGORY_TERMS = CATEGORIES.map(category =>
  createFacetTerm('category', category),
);

function toSavedSearch(row: SavedSearchRow): SavedSearch {
  return { ...row, title: createSearchTitle(row.query, row.filters) };
}

async function chooseIndexTerms(
  context: Context,
  { termGroups }: SearchCriteria,
): Promise<string[]> {
  const rarestIndex =
    termGroups.length > 1
      ? await selectRarestQueryIndex(
          context.pool,
          termGroups.map(formatAnyTerm),
        )
      : 0;

  return termGroups[rarestIndex] ?? CATEGORY_TERMS;
}

/** Saving the same search again returns the existing one. */
export async function saveSearch(
  context: Context,
  userId: string,
  body: SavedSearchBody,
): Promise<SavedSearch> {
  const { query: filterQuery, ...filters } = body.filters;
  const query = body.query || filterQuery;
  const criteria = createCriteria({ ...filters, query });
  const search = { query: criteria.correctedQuery ?? (query || null), filters };
  const termQuery = formatTermQuery(criteria);
  const indexTerms = await chooseIndexTerms(context, criteria);

  const row = await withTransaction(context.pool, async transaction => {
    await lockUser(transaction, userId);
    const existingRow = await selectEquivalentSearch(
      transaction,
      userId,
      search,
      termQuery,
    );

    if (existingRow) {
      return existingRow;
    }

    const searchCount = await countSavedSearches(transaction, userId);

    if (searchCount >= MAX_SAVED_SEARCH_COUNT) {
      throw new ApiError(
        409,
        'saved_search_limit',
        `You can save up to ${MAX_SAVED_SEARCH_COUNT} searches. Remove one to save this.`,
      );
    }

    return insertSavedSearch(
      transaction,
      userId,
      search,
      { termQuery, indexTerms },
      context.clock.now(),
    );
  });

  return toSavedSearch(row);
}

export async function listSavedSearches(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<SavedSearch>> {
  const rows = await selectSavedSearchPage(context.pool, userId, query);
  return createPage(rows, query, toSavedSearch);
}

export async function markSavedSearchSeen(
  context: Context,
  userId: string,
  savedSearchId: string,
): Promise<SavedSearch> {
  const row = await clearNewItems(context.pool, userId, savedSearchId);

  if (!row) {
    throw createNotFoundError('saved search');
  }

  return toSavedSearch(row);
}

export async function removeSavedSearch(
  context: Context,
  userId: string,
  savedSearchId: string,
): Promise<void> {
  if ((await deleteSavedSearch(context.pool, userId, savedSearchId)) === 0) {
    throw createNotFoundError('saved search');
  }
}
