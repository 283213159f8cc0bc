import {
  type Database,
  prepareStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import { buildNewestFirstClause, getRowLimit } from '../../http/pagination.ts';
import type { StoredPhoto } from '../media/schemas.ts';
import type { Message, MessagePageQuery, MessageSend } from './schemas.ts';

export interface MessageRow extends Omit<
  Message,
  'photo' | 'photoUrl' | 'hasPaymentWarning'
> {
  photo: StoredPhoto | null;
}

export interface DeliveryRow extends MessageRow {
  senderUsername: string | null;
  /** The recipient, unless they have muted the `messages` topic. */
  alertUserId: string | null;
}

const MESSAGE_COLUMNS = sql`
  messages.id, messages.thread_id, messages.previous_id, messages.kind, messages.sender_id,
  messages.client_message_id, messages.text, messages.photo, messages.offer_id,
  messages.order_id, messages.created_at
`;

export function selectMessages(
  database: Database,
  messageIds: string[],
): Promise<MessageRow[]> {
  return queryRows(
    database,
    sql`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = ANY(${messageIds})`,
  );
}

export function selectSentMessage(
  database: Database,
  senderId: string,
  { threadId, clientMessageId }: MessageSend,
): Promise<MessageRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${MESSAGE_COLUMNS}
      FROM messages
      WHERE thread_id = ${threadId} AND sender_id = ${senderId}
        AND client_message_id = ${clientMessageId}
    `,
  );
}

export function selectDelivery(
  database: Database,
  messageId: string,
): Promise<DeliveryRow | undefined> {
  return queryOptionalRow(
    database,
    prepareStatement(
      'select_message_delivery',
      sql`
        SELECT ${MESSAGE_COLUMNS}, sender.username AS sender_username, recipient.id AS alert_user_id
        FROM messages
        JOIN threads ON threads.id = messages.thread_id
        LEFT JOIN users AS sender ON sender.id = messages.sender_id
        LEFT JOIN users AS recipient ON recipient.id IN (threads.buyer_id, threads.seller_id)
          AND recipient.id <> messages.sender_id AND 'messages' <> ALL(recipient.muted_push_topics)
        WHERE messages.id = ${messageId}
      `,
    ),
  );
}

export function selectMessagePage(
  database: Database,
  threadId: string,
  { afterId, beforeId, cursor, limit }: MessagePageQuery,
): Promise<MessageRow[]> {
  const pageClause =
    afterId === undefined
      ? buildNewestFirstClause(sql`id`, { cursor: cursor ?? beforeId, limit })
      : sql`AND id > ${cursor ?? afterId} ORDER BY id LIMIT ${getRowLimit({ limit })}`;

  return queryRows(
    database,
    sql`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE thread_id = ${threadId} ${pageClause}`,
  );
}

export function countSentMessages(
  database: Database,
  senderId: string,
  since: Date,
): Promise<{ messageCount: number }> {
  return queryRow(
    database,
    sql`
      SELECT count(*)::integer AS message_count
      FROM messages
      WHERE sender_id = ${senderId} AND created_at > ${since}
    `,
  );
}

/** Returns undefined unless the message is a user's text or photo. */
export function updateMessageRemoved(
  database: Database,
  messageId: string,
): Promise<{ userIds: string[] } | undefined> {
  return queryOptionalRow(
    database,
    sql`
      UPDATE messages
      SET kind = 'removed', text = NULL, photo = NULL
      FROM threads
      WHERE messages.id = ${messageId} AND kind = 'user' AND threads.id = messages.thread_id
      RETURNING ARRAY[threads.buyer_id, threads.seller_id] AS user_ids
    `,
  );
}
