import {
  type Database,
  executeStatement,
  queryRow,
  sql,
} from '../../database/query.ts';
import { buildBlockCondition } from '../users/blockCondition.ts';
import type { ShowRow } from './queries.ts';

/** Whether the host removed `userId`, or either has blocked the other. */
export async function isViewerExcluded(
  database: Database,
  show: ShowRow,
  userId: string | undefined,
): Promise<boolean> {
  const { isExcluded } = await queryRow<{ isExcluded: boolean }>(
    database,
    sql`
      SELECT ${buildBlockCondition(show.hostId, userId)} OR EXISTS (
        SELECT FROM show_viewers WHERE show_id = ${show.id} AND user_id = ${userId} AND is_removed
      ) AS is_excluded
    `,
  );

  return isExcluded;
}

/** Writes in user id order, so that two processes cannot deadlock. */
export async function renewPresence(
  database: Database,
  showId: string,
  userIds: string[],
  presentUntil: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO show_viewers (show_id, user_id, present_until)
      SELECT ${showId}, id, ${presentUntil} FROM users WHERE id = ANY(${userIds}) ORDER BY id
      ON CONFLICT (show_id, user_id) DO UPDATE SET present_until = excluded.present_until
    `,
  );
}

export async function updateViewerCount(
  database: Database,
  showId: string,
  now: Date,
): Promise<number> {
  const { viewerCount } = await queryRow<{ viewerCount: number }>(
    database,
    sql`
      UPDATE shows
      SET viewer_count = present.count, peak_viewer_count = greatest(peak_viewer_count, present.count)
      FROM (
        SELECT count(*) FROM show_viewers
        WHERE show_id = ${showId} AND present_until > ${now} AND NOT is_removed
      ) AS present
      WHERE id = ${showId}
      RETURNING viewer_count
    `,
  );

  return viewerCount;
}

/** Returns false when no user has the id `userId`. */
export async function markViewerRemoved(
  database: Database,
  showId: string,
  userId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`
      INSERT INTO show_viewers (show_id, user_id, present_until, is_removed)
      SELECT ${showId}, id, ${now}, true FROM users WHERE id = ${userId}
      ON CONFLICT (show_id, user_id) DO UPDATE SET is_removed = true
    `,
  );

  return rowCount > 0;
}
