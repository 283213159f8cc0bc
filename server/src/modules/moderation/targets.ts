import {
  type Database,
  queryOptionalRow,
  type Sql,
  sql,
} from '../../database/query.ts';
import type { StoredPhoto } from '../media/schemas.ts';
import type { TargetType } from './reportSchemas.ts';

export interface Target {
  targetType: TargetType;
  targetId: string;
}

/** What a target showed when it was reported. */
export interface StoredEvidence {
  title?: string;
  brand?: string;
  text?: string;
  priceMinor?: number;
  stars?: number;
  photos?: StoredPhoto[];
  /** The messages that preceded a reported chat message, oldest first. */
  precedingMessages?: { isByAuthor: boolean; text: string }[];
}

export interface TargetSnapshot {
  authorId: string;
  relatedUserId?: string;
  evidence: StoredEvidence;
}

/** What users call each target. */
export const TARGET_NOUNS: Record<TargetType, string> = {
  item: 'listing',
  user: 'profile',
  review: 'review',
  message: 'message',
  show: 'show',
  show_message: 'message',
};

const PRECEDING_MESSAGE_COUNT = 6;

/** Each statement returns a row only when `viewerId` can see the target. */
const SNAPSHOT_STATEMENTS: Record<
  TargetType,
  (targetId: string, viewerId: string) => Sql
> = {
  item: itemId => sql`
    SELECT seller_id AS author_id, jsonb_build_object(
      'title', title, 'brand', brand, 'text', description,
      'priceMinor', price_minor, 'photos', photos
    ) AS evidence
    FROM items
    WHERE id = ${itemId} AND status <> 'removed'
  `,
  user: userId => sql`
    SELECT id AS author_id, jsonb_build_object('text', bio, 'photos', (
      SELECT jsonb_agg(jsonb_build_object('id', id, 'blurhash', blurhash))
      FROM photos
      WHERE id = avatar_id
    )) AS evidence
    FROM users
    WHERE id = ${userId} AND deleted_at IS NULL
  `,
  review: reviewId => sql`
    SELECT author_id, subject_id AS related_user_id,
      jsonb_build_object('text', text, 'stars', stars) AS evidence
    FROM reviews
    WHERE id = ${reviewId} AND removed_at IS NULL
  `,
  message: (messageId, viewerId) => sql`
    SELECT reported.sender_id AS author_id, jsonb_build_object(
      'text', reported.text,
      'photos', CASE WHEN reported.photo IS NOT NULL THEN jsonb_build_array(reported.photo) END,
      'precedingMessages', (
        SELECT jsonb_agg(
          jsonb_build_object('isByAuthor', sender_id = reported.sender_id, 'text', text) ORDER BY id
        )
        FROM (
          SELECT id, sender_id, text
          FROM messages
          WHERE thread_id = reported.thread_id AND id < reported.id
            AND kind = 'user' AND text IS NOT NULL
          ORDER BY id DESC
          LIMIT ${PRECEDING_MESSAGE_COUNT}
        ) AS preceding
      )
    ) AS evidence
    FROM messages AS reported
    JOIN threads ON threads.id = reported.thread_id
    WHERE reported.id = ${messageId} AND reported.kind = 'user'
      AND ${viewerId} IN (threads.buyer_id, threads.seller_id)
  `,
  show: showId => sql`
    SELECT host_id AS author_id, jsonb_build_object('title', title, 'photos', (
      SELECT jsonb_agg(photos -> 0) FROM items WHERE id = ANY(pinned_item_ids)
    )) AS evidence
    FROM shows
    WHERE id = ${showId}
  `,
  show_message: messageId => sql`
    SELECT sender_id AS author_id, host_id AS related_user_id,
      jsonb_build_object('text', text) AS evidence
    FROM show_messages
    JOIN shows ON shows.id = show_id
    WHERE show_messages.id = ${messageId} AND NOT is_deleted
  `,
};

/** Returns undefined when the target does not exist or is hidden from `viewerId`. */
export function selectTargetSnapshot(
  database: Database,
  { targetType, targetId }: Target,
  viewerId: string,
): Promise<TargetSnapshot | undefined> {
  return queryOptionalRow(
    database,
    SNAPSHOT_STATEMENTS[targetType](targetId, viewerId),
  );
}
