import {
  type Database,
  empty,
  queryRow,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import { getRowLimit } from '../../http/pagination.ts';
import { ITEM_COLUMNS, type ItemRow } from '../items/queries.ts';
import { buildFeedCondition, type FeedSelection } from './conditions.ts';

const PREFERENCE_FAVOURITE_COUNT = 30;

/** A preferred brand or item type ranks an item as if it were this many listings newer. */
const RANK_BOOST = 20;
const MAX_RANK_BOOST = 2 * RANK_BOOST;

export interface RankKeyset {
  rank: string;
  id: string;
}

/** Returns the search terms of the user's latest favourites, up to `maxFavouriteId`. */
export function selectPreferredTerms(
  database: Database,
  userId: string,
  maxFavouriteId: string | undefined,
): Promise<{ terms: string[]; lastFavouriteId: string }> {
  return queryRow(
    database,
    sql`
      WITH latest AS (
        SELECT id, item_id FROM favourites
        WHERE user_id = ${userId} ${maxFavouriteId ? sql`AND id <= ${maxFavouriteId}` : empty}
        ORDER BY id DESC
        LIMIT ${PREFERENCE_FAVOURITE_COUNT}
      )
      SELECT
        (SELECT coalesce(max(id), 0) FROM latest) AS last_favourite_id,
        ARRAY(
          SELECT DISTINCT term
          FROM items, unnest(tsvector_to_array(search_terms)) AS term
          WHERE id IN (SELECT item_id FROM latest)
            AND (term LIKE 'brand:%' OR term LIKE 'itemType:%')
        ) AS terms
    `,
  );
}

function buildBoost(termQuery: string | null): Sql {
  return sql`CASE WHEN search_terms @@ ${termQuery}::tsquery THEN ${RANK_BOOST}::integer ELSE 0 END`;
}

/**
 * The rank is the id plus a bounded boost. So a page lies within MAX_RANK_BOOST
 * rows on either side of the same page in id order, and only those are ranked.
 */
export function selectPersonalizedPage(
  database: Database,
  preferences: { brandQuery: string | null; itemTypeQuery: string | null },
  query: FeedSelection,
  after: RankKeyset | undefined,
): Promise<(ItemRow & RankKeyset)[]> {
  const rowLimit = getRowLimit(query);

  return queryRows(
    database,
    sql`
      WITH candidates AS (
        SELECT id, search_terms FROM items
        WHERE ${buildFeedCondition(query)}
          ${after ? sql`AND id <= ${after.rank}` : empty}
        ORDER BY id DESC
        LIMIT ${rowLimit + 2 * MAX_RANK_BOOST + 1}
      ), ranked AS (
        SELECT id,
          id + ${buildBoost(preferences.brandQuery)} + ${buildBoost(preferences.itemTypeQuery)} AS rank
        FROM candidates
      ), page AS (
        SELECT * FROM ranked
        ${after ? sql`WHERE (rank, id) < (${after.rank}, ${after.id})` : empty}
        ORDER BY rank DESC, id DESC
        LIMIT ${rowLimit}
      )
      SELECT ${ITEM_COLUMNS}, rank
      FROM page JOIN items USING (id)
      ORDER BY rank DESC, id DESC
    `,
  );
}
