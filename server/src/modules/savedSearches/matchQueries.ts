import { executeStatement, queryRows, sql } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { buildBlockCondition } from '../users/blockCondition.ts';
import {
  buildPriceCondition,
  buildTermCondition,
  IS_LISTED,
} from '../search/conditions.ts';
import type { SearchDefinition } from './queries.ts';

const MAX_NEW_ITEM_COUNT = 100;

/**
 * Returns the ids of the saved searches that the item matches and that have not
 * recorded it. Locks in id order, so that concurrent jobs cannot deadlock.
 */
export async function lockMatchingSearches(
  transaction: Transaction,
  itemId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    sql`
      SELECT searches.id
      FROM items
      JOIN saved_searches AS searches
        ON searches.index_terms && tsvector_to_array(items.search_terms)
      WHERE items.id = ${itemId} AND ${IS_LISTED}
        AND ${buildTermCondition(sql`searches.term_query`)}
        AND ${buildPriceCondition(sql`searches.min_price_minor`, sql`searches.max_price_minor`)}
        AND searches.created_at <= items.created_at
        AND searches.user_id <> items.seller_id
        AND items.id <> ALL(searches.new_item_ids)
        AND NOT ${buildBlockCondition(sql`searches.user_id`, sql`items.seller_id`)}
      ORDER BY searches.id
      FOR NO KEY UPDATE OF searches
    `,
  );

  return rows.map(row => row.id);
}

export async function addNewItem(
  transaction: Transaction,
  savedSearchIds: string[],
  itemId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      UPDATE saved_searches
      SET new_item_ids = (${itemId}::bigint || new_item_ids)[:${MAX_NEW_ITEM_COUNT}]
      WHERE id = ANY(${savedSearchIds})
    `,
  );
}

/** Marks as notified, and returns, the searches with no alert after `windowStart`. */
export function claimAlerts(
  transaction: Transaction,
  savedSearchIds: string[],
  windowStart: Date,
  now: Date,
): Promise<(SearchDefinition & { id: string; userId: string })[]> {
  return queryRows(
    transaction,
    sql`
      UPDATE saved_searches
      SET last_notified_at = ${now}
      WHERE id = ANY(${savedSearchIds})
        AND (last_notified_at IS NULL OR last_notified_at <= ${windowStart})
      RETURNING id, user_id, query, filters
    `,
  );
}
