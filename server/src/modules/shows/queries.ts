import {
  type Database,
  empty,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getRowLimit } from '../../http/pagination.ts';
import { buildBlockCondition } from '../users/blockCondition.ts';
import type { StoredPhoto } from '../media/schemas.ts';
import type {
  EndReason,
  ShowListQuery,
  ShowPreview,
  ShowSummary,
} from './schemas.ts';

export interface ShowRow extends Omit<ShowPreview, 'host' | 'coverPhoto'> {
  shareSlug: string;
  itemIds: string[];
  pinnedItemIds: string[];
  coverPhoto: StoredPhoto | null;
  endedAt: Date | null;
  endReason: EndReason | null;
}

const SHOW_COLUMNS = sql`
  id, host_id, title, status, share_slug, item_ids, pinned_item_ids, viewer_count,
  scheduled_at, started_at, ended_at, end_reason, cardinality(item_ids) AS item_count,
  (
    SELECT photos -> 0 FROM items
    WHERE items.id = ANY(item_ids) AND items.status <> 'removed'
    ORDER BY array_position(item_ids, items.id)
    LIMIT 1
  ) AS cover_photo
`;

/** Live shows first, the newest first; then scheduled shows, the soonest first. */
const LIST_SORT_KEY = sql`
  coalesce(-extract(epoch FROM started_at), extract(epoch FROM scheduled_at)), id
`;

/** A condition that holds when either of two users has blocked the other. */
export function selectShow(
  database: Database,
  showId: string,
): Promise<ShowRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${SHOW_COLUMNS} FROM shows WHERE id = ${showId}`,
  );
}

export function selectShowBySlug(
  database: Database,
  shareSlug: string,
): Promise<ShowRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${SHOW_COLUMNS} FROM shows WHERE share_slug = ${shareSlug}`,
  );
}

export function lockShow(
  transaction: Transaction,
  showId: string,
): Promise<ShowRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`SELECT ${SHOW_COLUMNS} FROM shows WHERE id = ${showId} FOR NO KEY UPDATE`,
  );
}

export function selectLiveShows(
  database: Database,
): Promise<{ id: string; hostId: string }[]> {
  return queryRows(
    database,
    sql`SELECT id, host_id FROM shows WHERE status = 'live' ORDER BY id`,
  );
}

export function selectOpenShowsOfHost(
  database: Database,
  hostId: string,
): Promise<Pick<ShowRow, 'id' | 'status' | 'scheduledAt'>[]> {
  return queryRows(
    database,
    sql`
      SELECT id, status, scheduled_at FROM shows
      WHERE host_id = ${hostId} AND status <> 'ended'
      ORDER BY id
    `,
  );
}

export function selectOpenShowsWithItems(
  database: Database,
  itemIds: string[],
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    sql`SELECT id FROM shows WHERE status <> 'ended' AND item_ids && ${itemIds}::bigint[]`,
  );
}

export function selectShowPage(
  database: Database,
  viewerId: string | undefined,
  query: ShowListQuery,
): Promise<ShowRow[]> {
  const { hostId, cursor } = query;

  return queryRows(
    database,
    sql`
      SELECT ${SHOW_COLUMNS}
      FROM shows
      WHERE status <> 'ended'
        AND (status = 'live' OR scheduled_at IS NOT NULL)
        AND NOT ${buildBlockCondition(sql`host_id`, viewerId)}
        ${hostId ? sql`AND host_id = ${hostId}` : empty}
        ${cursor ? sql`AND (${LIST_SORT_KEY}) > (SELECT ${LIST_SORT_KEY} FROM shows WHERE id = ${cursor})` : empty}
      ORDER BY ${LIST_SORT_KEY}
      LIMIT ${getRowLimit(query)}
    `,
  );
}

/**
 * A sale is one of the show's items, paid for while it was live and not refunded.
 * It bears its share of its order's bundle discount.
 */
export function selectShowSummary(
  database: Database,
  showId: string,
  now: Date,
): Promise<ShowSummary> {
  return queryRow(
    database,
    sql`
      SELECT peak_viewer_count, sales.*,
        coalesce(extract(epoch FROM coalesce(ended_at, ${now}) - started_at), 0)::integer AS duration_seconds,
        (SELECT count(*) FROM show_viewers WHERE show_id = shows.id)::integer AS total_viewer_count,
        (SELECT count(*) FROM show_messages WHERE show_id = shows.id AND NOT is_deleted)::integer AS message_count
      FROM shows, LATERAL (
        SELECT count(*)::integer AS sold_item_count,
          coalesce(sum(price_minor::numeric * item_minor / (item_minor + discount_minor)), 0)::integer
            AS sales_minor
        FROM orders JOIN order_items ON order_items.order_id = orders.id
        WHERE orders.seller_id = shows.host_id
          AND order_items.item_id = ANY(shows.item_ids)
          AND orders.paid_at BETWEEN shows.started_at AND coalesce(shows.ended_at, ${now})
          AND orders.status NOT IN ('cancelled', 'refunded')
      ) AS sales
      WHERE shows.id = ${showId}
    `,
  );
}

export function selectFollowerIds(
  database: Database,
  hostId: string,
  page: { afterId: string; limit: number },
): Promise<{ followerId: string }[]> {
  return queryRows(
    database,
    sql`
      SELECT follower_id
      FROM follows
      WHERE seller_id = ${hostId} AND follower_id > ${page.afterId}
        AND NOT ${buildBlockCondition(sql`follower_id`, hostId)}
      ORDER BY follower_id
      LIMIT ${page.limit}
    `,
  );
}
