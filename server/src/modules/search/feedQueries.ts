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
import {
  buildCategoryClause,
  buildTermCondition,
  IS_LISTED,
} from './conditions.ts';
import type { FeedQuery } from './feedSchemas.ts';

const PREFERENCE_FAVOURITE_COUNT = 30;

/** A preferred brand or item type ranks an item as if it were this many listings newer. */
const RANK_BOOST = 20;
const MAX_RANK_BOOST = 2 * RANK_BOOST;

/** The ranges of recent ids that the Following feed tries in turn when it filters by size. */
const FOLLOWING_WINDOW_SIZES = [20_000, 100_000];

export interface RankKeyset {
  rank: string;
  id: string;
}

export interface FeedSelection extends FeedQuery {
  termQuery: string | null;
}

function buildFeedCondition({ category, termQuery }: FeedSelection): Sql {
  return sql`${IS_LISTED} AND ${buildTermCondition(termQuery)} ${buildCategoryClause(category)}`;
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
      SELECT *
      FROM (
        SELECT ${ITEM_COLUMNS},
          id + ${buildBoost(preferences.brandQuery)} + ${buildBoost(preferences.itemTypeQuery)} AS rank
        FROM items
        WHERE ${buildFeedCondition(query)}
          ${after ? sql`AND id <= ${after.rank}` : empty}
        ORDER BY id DESC
        LIMIT ${rowLimit + 2 * MAX_RANK_BOOST + 1}
      ) AS candidates
      ${after ? sql`WHERE (rank, id) < (${after.rank}, ${after.id})` : empty}
      ORDER BY rank DESC, id DESC
      LIMIT ${rowLimit}
    `,
  );
}

/**
 * A page comes from the sellers with the newest items, at most one seller per row.
 * Finding those first reads one index entry for each of the other followed sellers.
 */
function selectFollowedItems(
  database: Database,
  followerId: string,
  query: FeedSelection,
  windowClause: Sql,
): Promise<ItemRow[]> {
  const rowLimit = getRowLimit(query);
  const sellerItemIds = sql`
    SELECT items.id FROM items
    WHERE items.seller_id = sellers.seller_id AND ${buildFeedCondition(query)}
      ${query.cursor ? sql`AND items.id < ${query.cursor}` : empty} ${windowClause}
    ORDER BY items.id DESC
  `;

  return queryRows(
    database,
    sql`
      WITH latest_sellers AS (
        SELECT sellers.seller_id
        FROM follows AS sellers, LATERAL (${sellerItemIds} LIMIT 1) AS newest
        WHERE sellers.follower_id = ${followerId}
          AND sellers.seller_id NOT IN (
            SELECT blocked_id FROM blocks WHERE blocker_id = ${followerId}
            UNION ALL
            SELECT blocker_id FROM blocks WHERE blocked_id = ${followerId}
          )
        ORDER BY newest.id DESC
        LIMIT ${rowLimit}
      )
      SELECT ${ITEM_COLUMNS}
      FROM items
      WHERE id = ANY(ARRAY(
        SELECT page.id
        FROM latest_sellers AS sellers, LATERAL (${sellerItemIds} LIMIT ${rowLimit}) AS page
        ORDER BY page.id DESC
        LIMIT ${rowLimit}
      ))
      ORDER BY id DESC
    `,
  );
}

/** A size filter reads each seller's items until one fits, so the recent items are tried first. */
export async function selectFollowingPage(
  database: Database,
  followerId: string,
  query: FeedSelection,
): Promise<ItemRow[]> {
  const windowSizes = query.termQuery === null ? [] : FOLLOWING_WINDOW_SIZES;
  const endId = sql`coalesce(${query.cursor}::bigint, (SELECT max(id) FROM items))`;

  for (const windowSize of windowSizes) {
    const windowClause = sql`AND items.id > ${endId} - ${windowSize}`;
    const rows = await selectFollowedItems(
      database,
      followerId,
      query,
      windowClause,
    );

    if (rows.length === getRowLimit(query)) {
      return rows;
    }
  }

  return selectFollowedItems(database, followerId, query, empty);
}
