import {
  type Database,
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import {
  buildNewestFirstClause,
  type PageQuery,
} from '../../http/pagination.ts';
import type { StoredPhoto } from '../media/schemas.ts';
import type { NewNotification, Notification } from './schemas.ts';

export interface NotificationRow extends Omit<Notification, 'photo'> {
  listingPhoto: StoredPhoto | null;
}

const NOTIFICATION_COLUMNS = sql`
  id, type, title, body, path, listing_photo, is_push_enabled, is_read, created_at
`;

/** Returns undefined when the recipient's account is deleted. */
export function insertNotification(
  database: Database,
  notification: NewNotification,
  now: Date,
): Promise<{ id: string; isEmailEnabled: boolean } | undefined> {
  const {
    userId,
    type,
    title,
    body,
    path,
    listingPhoto,
    topic = '',
  } = notification;

  return queryOptionalRow(
    database,
    prepareStatement(
      'insert_notification',
      sql`
        INSERT INTO notifications
          (user_id, type, title, body, path, listing_photo, is_push_enabled, created_at)
        SELECT id, ${type}, ${title}, ${body}, ${path}, ${listingPhoto},
          ${topic} <> ALL(muted_push_topics), ${now}
        FROM users
        WHERE id = ${userId} AND deleted_at IS NULL
        RETURNING id, (
          SELECT ${topic} <> ALL(muted_email_topics) FROM users WHERE id = ${userId}
        ) AS is_email_enabled
      `,
    ),
  );
}

export function selectNotification(
  database: Database,
  notificationId: string,
): Promise<NotificationRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${NOTIFICATION_COLUMNS} FROM notifications WHERE id = ${notificationId}`,
  );
}

export function selectNotificationEmail(
  database: Database,
  notificationId: string,
): Promise<
  { email: string; title: string; body: string; path: string } | undefined
> {
  return queryOptionalRow(
    database,
    sql`
      SELECT users.email, notifications.title, notifications.body, notifications.path
      FROM notifications
      JOIN users ON users.id = notifications.user_id
      WHERE notifications.id = ${notificationId} AND users.deleted_at IS NULL
    `,
  );
}

export function selectNotificationPage(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<NotificationRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${NOTIFICATION_COLUMNS}
      FROM notifications
      WHERE user_id = ${userId}
      ${buildNewestFirstClause(sql`id`, query)}
    `,
  );
}

export function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<{ unreadCount: number }> {
  return queryRow(
    database,
    sql`
      SELECT count(*)::integer AS unread_count
      FROM notifications
      WHERE user_id = ${userId} AND NOT is_read
    `,
  );
}

export async function updateNotificationsRead(
  database: Database,
  userId: string,
  lastReadId: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE notifications
      SET is_read = true
      WHERE user_id = ${userId} AND id <= ${lastReadId} AND NOT is_read
    `,
  );
}
