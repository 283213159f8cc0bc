import {
  type Database,
  empty,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import { getRowLimit } from '../../http/pagination.ts';
import { ITEM_COLUMNS, type ItemRow } from '../items/queries.ts';
import { buildFeedCondition, type FeedSelection } from './conditions.ts';
import { selectScannedItems } from './queries.ts';
import { estimateScanSize } from './sampling.ts';
import { buildTermIndexScan } from './scans.ts';
import { createScan } from './selection.ts';

/** A size is rare when this many of everyone's items would not fill a page. */
const RARE_SIZE_WINDOW_SIZE = 3000;
/** The ranges of recent ids that the feed tries in turn when it filters by a common size. */
const RECENT_WINDOW_SIZES = [20_000, 100_000];

function buildFollowedSellers(followerId: string): Sql {
  return sql`
    SELECT seller_id FROM follows
    WHERE follower_id = ${followerId} AND seller_id NOT IN (
      SELECT blocked_id FROM blocks WHERE blocker_id = ${followerId}
      UNION ALL
      SELECT blocker_id FROM blocks WHERE blocked_id = ${followerId}
    )
  `;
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
        FROM (${buildFollowedSellers(followerId)}) AS sellers,
          LATERAL (${sellerItemIds} LIMIT 1) AS newest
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
async function selectRecentFollowedItems(
  database: Database,
  followerId: string,
  query: FeedSelection,
): Promise<ItemRow[]> {
  const endId = sql`coalesce(${query.cursor}::bigint, (SELECT max(id) FROM items))`;

  for (const windowSize of RECENT_WINDOW_SIZES) {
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

export async function selectFollowingPage(
  database: Database,
  followerId: string,
  query: FeedSelection,
): Promise<ItemRow[]> {
  const { termQuery, cursor } = query;

  if (termQuery === null) {
    return selectFollowedItems(database, followerId, query, empty);
  }

  const scan = createScan(
    { termQuery },
    {
      sort: 'newest',
      after: cursor ? { sortKey: 0, id: cursor } : undefined,
      rowLimit: getRowLimit(query),
    },
  );

  if ((await estimateScanSize(database, scan)) <= RARE_SIZE_WINDOW_SIZE) {
    return selectRecentFollowedItems(database, followerId, query);
  }

  return selectScannedItems(
    database,
    scan,
    sql`
      SELECT id FROM (${buildTermIndexScan(scan)}) AS items
      WHERE seller_id IN (${buildFollowedSellers(followerId)})
    `,
  );
}
