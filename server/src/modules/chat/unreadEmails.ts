import type { Context } from '../../context.ts';
import {
  type Database,
  queryOptionalRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import { withTransaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { Email } from '../../providers/Mailer.ts';
import { createAppLink } from '../notifications/appLinks.ts';

interface Participant {
  threadId: string;
  userId: string;
}

declare module '../../jobs/jobTypes.ts' {
  interface JobPayloads {
    email_unread_thread: Participant;
  }
}

interface UnreadThread {
  email: string;
  itemTitle: string;
  unreadCount: number;
}

function claimDueParticipants(
  database: Database,
  now: Date,
): Promise<Participant[]> {
  return queryRows(
    database,
    sql`
      UPDATE thread_participants
      SET email_due_at = NULL
      WHERE (thread_id, user_id) IN (
        SELECT thread_id, user_id
        FROM thread_participants
        WHERE email_due_at <= ${now}
        LIMIT 50
        FOR UPDATE SKIP LOCKED
      )
      RETURNING thread_id, user_id
    `,
  );
}

/** Returns undefined when the user has since read the thread, or takes no such email. */
function selectUnreadThread(
  database: Database,
  { threadId, userId }: Participant,
): Promise<UnreadThread | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT users.email, items.title AS item_title, participant.unread_count
      FROM thread_participants AS participant
      JOIN users ON users.id = participant.user_id
      JOIN threads ON threads.id = participant.thread_id
      JOIN items ON items.id = threads.item_id
      WHERE participant.thread_id = ${threadId} AND participant.user_id = ${userId}
        AND participant.unread_count > 0
        AND users.deleted_at IS NULL AND 'messages' <> ALL(users.muted_email_topics)
    `,
  );
}

/** Leaves the messages' text out, so that nobody can send a link in our name. */
function createEmail(
  { email, itemTitle, unreadCount }: UnreadThread,
  threadUrl: string,
): Email {
  const summary =
    unreadCount === 1 ? 'an unread message' : `${unreadCount} unread messages`;

  return {
    to: email,
    subject: `You have ${summary}`,
    text: `You have ${summary} about “${itemTitle}”.\n\nReply in Rehang: ${threadUrl}\n\nYou can switch these emails off in Settings.`,
  };
}

/** Runs on a timer, so that sending a message enqueues nothing. */
export async function enqueueUnreadEmails(context: Context): Promise<void> {
  await withTransaction(context.pool, async transaction => {
    for (const participant of await claimDueParticipants(
      transaction,
      context.clock.now(),
    )) {
      await enqueueJob(transaction, 'email_unread_thread', participant);
    }
  });
}

export async function emailUnreadThread(
  context: Context,
  participant: Participant,
): Promise<void> {
  const thread = await selectUnreadThread(context.pool, participant);

  if (thread) {
    const threadUrl = createAppLink(
      context,
      `/threads/${participant.threadId}`,
    );
    await context.mailer.sendEmail(createEmail(thread, threadUrl));
  }
}
