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
import { SCAN_WINDOW_SIZE } from './queries.ts';
import { estimateScanSize } from './sampling.ts';
import { buildTermIndexScan } from './scans.ts';
import { createScan } from './selection.ts';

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

/** A rare size comes from the term index, where the planner would walk every item. */
async function buildCandidateQuery(
  database: Database,
  query: FeedSelection,
  after: RankKeyset | undefined,
): Promise<Sql> {
  const rowLimit = getRowLimit(query) + 2 * MAX_RANK_BOOST + 1;
  const scan = createScan(
    { termQuery: query.termQuery },
    { sort: 'newest', rowLimit },
  );
  const isRareSize =
    (await estimateScanSize(database, scan)) > SCAN_WINDOW_SIZE;
  const matches = isRareSize
    ? buildTermIndexScan(scan)
    : sql`SELECT id, search_terms FROM items WHERE ${buildFeedCondition(query)}`;

  return sql`
    SELECT id, search_terms FROM (${matches}) AS items
    ${after ? sql`WHERE id <= ${after.rank}` : empty}
    ORDER BY id DESC
    LIMIT ${rowLimit}
  `;
}

/**
 * The rank is the id plus a bounded boost. So a page lies within MAX_RANK_BOOST
 * rows on either side of the same page in id order, and only those are ranked.
 */
export async function selectPersonalizedPage(
  database: Database,
  preferences: { brandQuery: string | null; itemTypeQuery: string | null },
  query: FeedSelection,
  after: RankKeyset | undefined,
): Promise<(ItemRow & RankKeyset)[]> {
  const candidateQuery = await buildCandidateQuery(database, query, after);

  return queryRows(
    database,
    sql`
      WITH candidates AS (${candidateQuery}), ranked AS (
        SELECT id,
          id + ${buildBoost(preferences.brandQuery)} + ${buildBoost(preferences.itemTypeQuery)} AS rank
        FROM candidates
      ), page AS (
        SELECT * FROM ranked
        ${after ? sql`WHERE (rank, id) < (${after.rank}, ${after.id})` : empty}
        ORDER BY rank DESC, id DESC
        LIMIT ${getRowLimit(query)}
      )
      SELECT ${ITEM_COLUMNS}, rank
      FROM page JOIN items USING (id)
      ORDER BY rank DESC, id DESC
    `,
  );
}
