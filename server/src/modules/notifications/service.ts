import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { JobPayloads } from '../../jobs/jobTypes.ts';
import {
  type EventPayloads,
  publishAfterCommit,
} from '../../realtime/events.ts';
import { toPhoto } from '../media/urls.ts';
import { createAppLink } from './appLinks.ts';
import {
  insertNotification,
  type NotificationRow,
  selectNotification,
  selectNotificationEmail,
  selectNotificationPage,
} from './queries.ts';
import type { NewNotification, Notification } from './schemas.ts';

declare module '../../jobs/jobTypes.ts' {
  interface JobPayloads {
    email_notification: { notificationId: string };
  }
}

declare module '../../realtime/events.ts' {
  interface EventPayloads {
    notification_created: { userId: string; notificationId: string };
  }
}

function toNotification(context: Context, row: NotificationRow): Notification {
  const { listingPhoto, ...fields } = row;
  return {
    ...fields,
    photo: listingPhoto && toPhoto(context, 'listing', listingPhoto),
  };
}

/** Stores the notification, and sends it by socket and email if `transaction` commits. */
export async function createNotification(
  context: Context,
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  const row = await insertNotification(
    transaction,
    notification,
    context.clock.now(),
  );

  if (!row) {
    return;
  }

  if (notification.shouldEmail && row.isEmailEnabled) {
    await enqueueJob(transaction, 'email_notification', {
      notificationId: row.id,
    });
  }

  publishAfterCommit(context, transaction, 'notification_created', {
    userId: notification.userId,
    notificationId: row.id,
  });
}

export async function listNotifications(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<Notification>> {
  const rows = await selectNotificationPage(context.pool, userId, query);
  return createPage(rows, query, row => toNotification(context, row));
}

export async function pushNotification(
  context: Context,
  { userId, notificationId }: EventPayloads['notification_created'],
): Promise<void> {
  if (context.sockets.getConnections(`user:${userId}`).length === 0) {
    return;
  }

  const row = await selectNotification(context.pool, notificationId);

  if (row) {
    context.sockets.broadcast(`user:${userId}`, {
      type: 'notification.new',
      data: toNotification(context, row),
    });
  }
}

export async function emailNotification(
  context: Context,
  { notificationId }: JobPayloads['email_notification'],
): Promise<void> {
  const row = await selectNotificationEmail(context.pool, notificationId);

  if (row) {
    await context.mailer.sendEmail({
      to: row.email,
      subject: row.title,
      text: `${row.body}\n\nOpen in Rehang: ${createAppLink(context, row.path)}`,
    });
  }
}
