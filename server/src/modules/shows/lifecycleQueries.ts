import {
  type Database,
  executeStatement,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { EndReason } from './schemas.ts';

interface NewShow {
  hostId: string;
  title: string;
  shareSlug: string;
  itemIds: string[];
  scheduledAt: Date | null;
  expiresAt: Date;
}

/** Every item starts pinned. */
export function insertShow(
  database: Database,
  show: NewShow,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    database,
    sql`
      INSERT INTO shows
        (host_id, title, share_slug, item_ids, pinned_item_ids, scheduled_at, expires_at, created_at)
      VALUES (
        ${show.hostId}, ${show.title}, ${show.shareSlug}, ${show.itemIds}, ${show.itemIds},
        ${show.scheduledAt}, ${show.expiresAt}, ${now}
      )
      RETURNING id
    `,
  );
}

export async function markShowLive(
  database: Database,
  showId: string,
  now: Date,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE shows
      SET status = 'live', started_at = ${now}, expires_at = ${expiresAt}
      WHERE id = ${showId}
    `,
  );
}

/** Returns false when the show had already ended. */
export async function markShowEnded(
  database: Database,
  showId: string,
  reason: EndReason,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`
      UPDATE shows
      SET status = 'ended', ended_at = ${now}, end_reason = ${reason}, viewer_count = 0
      WHERE id = ${showId} AND status <> 'ended'
    `,
  );

  return rowCount > 0;
}

export async function updatePinnedItems(
  database: Database,
  showId: string,
  pinnedItemIds: string[],
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE shows SET pinned_item_ids = ${pinnedItemIds} WHERE id = ${showId}`,
  );
}

/** Locks in id order, since every process runs this over the same shows. */
export async function updateShowExpiry(
  database: Database,
  showIds: string[],
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE shows SET expires_at = ${expiresAt}
      WHERE id IN (SELECT id FROM shows WHERE id = ANY(${showIds}) ORDER BY id FOR NO KEY UPDATE)
    `,
  );
}

export function lockExpiredShows(
  transaction: Transaction,
  now: Date,
): Promise<{ id: string }[]> {
  return queryRows(
    transaction,
    sql`
      SELECT id FROM shows
      WHERE status <> 'ended' AND expires_at <= ${now}
      LIMIT 100
      FOR NO KEY UPDATE SKIP LOCKED
    `,
  );
}
