import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import {
  buildNewestFirstClause,
  type PageQuery,
} from '../../http/pagination.ts';
import { IS_LISTED } from '../search/conditions.ts';
import type { SavedSearch } from './schemas.ts';

export type SavedSearchRow = Omit<SavedSearch, 'title'>;

export type SearchDefinition = Pick<SavedSearch, 'query' | 'filters'>;

const FREQUENCY_SAMPLE_SIZE = 5000;

const SAVED_SEARCH_COLUMNS = sql`
  id, user_id, query, filters, last_notified_at, created_at,
  (
    SELECT count(*)::integer FROM items WHERE items.id = ANY(new_item_ids) AND ${IS_LISTED}
  ) AS new_item_count
`;

/** Returns the index of the tsquery that the fewest of the newest listings match. */
export async function selectRarestQueryIndex(
  database: Database,
  termQueries: string[],
): Promise<number> {
  const { index } = await queryRow<{ index: number }>(
    database,
    sql`
      WITH sample AS MATERIALIZED (
        SELECT search_terms FROM items ORDER BY id DESC LIMIT ${FREQUENCY_SAMPLE_SIZE}
      )
      SELECT ordinal::integer - 1 AS index
      FROM unnest(${termQueries}::tsquery[]) WITH ORDINALITY AS queries (term_query, ordinal)
      ORDER BY (SELECT count(*) FROM sample WHERE search_terms @@ term_query), ordinal
      LIMIT 1
    `,
  );

  return index;
}

export function insertSavedSearch(
  transaction: Transaction,
  userId: string,
  { query, filters }: SearchDefinition,
  terms: { termQuery: string | null; indexTerms: string[] },
  now: Date,
): Promise<SavedSearchRow> {
  return queryRow(
    transaction,
    sql`
      INSERT INTO saved_searches (
        user_id, query, filters, term_query, index_terms,
        min_price_minor, max_price_minor, created_at
      )
      VALUES (
        ${userId}, ${query}, ${JSON.stringify(filters)}, ${terms.termQuery}, ${terms.indexTerms},
        ${filters.minPriceMinor}, ${filters.maxPriceMinor}, ${now}
      )
      RETURNING ${SAVED_SEARCH_COLUMNS}
    `,
  );
}

/** Finds a saved search that matches the same items, however it was typed. */
export function selectEquivalentSearch(
  database: Database,
  userId: string,
  { filters }: SearchDefinition,
  termQuery: string | null,
): Promise<SavedSearchRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${SAVED_SEARCH_COLUMNS}
      FROM saved_searches
      WHERE user_id = ${userId}
        AND term_query IS NOT DISTINCT FROM ${termQuery}
        AND min_price_minor IS NOT DISTINCT FROM ${filters.minPriceMinor}
        AND max_price_minor IS NOT DISTINCT FROM ${filters.maxPriceMinor}
    `,
  );
}

export async function countSavedSearches(
  database: Database,
  userId: string,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    sql`SELECT count(*)::integer FROM saved_searches WHERE user_id = ${userId}`,
  );

  return count;
}

export function selectSavedSearchPage(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<SavedSearchRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${SAVED_SEARCH_COLUMNS}
      FROM saved_searches
      WHERE user_id = ${userId}
      ${buildNewestFirstClause(sql`id`, query)}
    `,
  );
}

export function clearNewItems(
  database: Database,
  userId: string,
  savedSearchId: string,
): Promise<SavedSearchRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      UPDATE saved_searches
      SET new_item_ids = '{}'
      WHERE id = ${savedSearchId} AND user_id = ${userId}
      RETURNING ${SAVED_SEARCH_COLUMNS}
    `,
  );
}

/** Returns the number of deleted rows. */
export function deleteSavedSearch(
  database: Database,
  userId: string,
  savedSearchId: string,
): Promise<number> {
  return executeStatement(
    database,
    sql`DELETE FROM saved_searches WHERE id = ${savedSearchId} AND user_id = ${userId}`,
  );
}
