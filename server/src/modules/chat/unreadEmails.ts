import type { Context } from '../../context.ts';
import { type Database, queryRows, sql } from '../../database/query.ts';
import type { Email } from '../../providers/Mailer.ts';

interface UnreadThread {
  threadId: string;
  email: string;
  itemTitle: string;
  unreadCount: number;
}

/** Clears the due deadlines, and returns those whose user accepts the email. */
function claimDueThreads(
  database: Database,
  now: Date,
): Promise<UnreadThread[]> {
  return queryRows(
    database,
    sql`
      WITH claimed AS (
        UPDATE thread_participants
        SET email_due_at = NULL
        WHERE (thread_id, user_id) IN (
          SELECT thread_id, user_id
          FROM thread_participants
          WHERE email_due_at <= ${now}
          LIMIT 50
          FOR UPDATE SKIP LOCKED
        )
        RETURNING thread_id, user_id, unread_count
      )
      SELECT claimed.thread_id, users.email, items.title AS item_title, claimed.unread_count
      FROM claimed
      JOIN users ON users.id = claimed.user_id
      JOIN threads ON threads.id = claimed.thread_id
      JOIN items ON items.id = threads.item_id
      WHERE users.deleted_at IS NULL AND 'messages' <> ALL(users.muted_email_topics)
    `,
  );
}

/** Leaves the messages' text out, so that nobody can send a link in our name. */
function createEmail({ email, itemTitle, unreadCount }: UnreadThread): Email {
  const summary =
    unreadCount === 1 ? 'an unread message' : `${unreadCount} unread messages`;

  return {
    to: email,
    subject: `You have ${summary}`,
    text: `You have ${summary} about "${itemTitle}".\n\nOpen the Rehang app to reply. You can switch these emails off in Settings.`,
  };
}

/** Sends each reminder at most once. After a failure, the inbox still shows the messages. */
export async function emailUnreadThreads(context: Context): Promise<void> {
  for (const thread of await claimDueThreads(
    context.pool,
    context.clock.now(),
  )) {
    await context.mailer
      .sendEmail(createEmail(thread))
      .catch((error: unknown) => {
        context.logger.error(
          error,
          `unread email of thread ${thread.threadId} failed`,
        );
      });
  }
}
