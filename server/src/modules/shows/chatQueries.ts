import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import {
  buildNewestFirstClause,
  type PageQuery,
} from '../../http/pagination.ts';
import { buildBlockCondition } from '../users/blockCondition.ts';
import type { ShowMessage } from './schemas.ts';

export interface ShowMessageRow extends Omit<ShowMessage, 'sender'> {
  senderId: string;
}

const MESSAGE_COLUMNS = sql`id, show_id, sender_id, text, created_at`;

export function insertMessage(
  database: Database,
  message: Omit<ShowMessageRow, 'id'>,
): Promise<ShowMessageRow> {
  return queryRow(
    database,
    sql`
      INSERT INTO show_messages (show_id, sender_id, text, created_at)
      VALUES (${message.showId}, ${message.senderId}, ${message.text}, ${message.createdAt})
      RETURNING ${MESSAGE_COLUMNS}
    `,
  );
}

export async function countMessagesSince(
  database: Database,
  senderId: string,
  since: Date,
): Promise<number> {
  const { messageCount } = await queryRow<{ messageCount: number }>(
    database,
    sql`
      SELECT count(*)::integer AS message_count
      FROM show_messages
      WHERE sender_id = ${senderId} AND created_at > ${since}
    `,
  );

  return messageCount;
}

/** `hiddenFromUserIds` are the users who have a block with the sender. */
export function selectMessageForDelivery(
  database: Database,
  messageId: string,
): Promise<(ShowMessageRow & { hiddenFromUserIds: string[] }) | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${MESSAGE_COLUMNS}, ARRAY(
        SELECT blocked_id FROM blocks WHERE blocker_id = sender_id
        UNION ALL
        SELECT blocker_id FROM blocks WHERE blocked_id = sender_id
      ) AS hidden_from_user_ids
      FROM show_messages
      WHERE id = ${messageId} AND NOT is_deleted
    `,
  );
}

export function selectMessagePage(
  database: Database,
  showId: string,
  viewerId: string,
  query: PageQuery,
): Promise<ShowMessageRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${MESSAGE_COLUMNS}
      FROM show_messages
      WHERE show_id = ${showId} AND NOT is_deleted
        AND NOT ${buildBlockCondition(sql`sender_id`, viewerId)}
      ${buildNewestFirstClause(sql`id`, query)}
    `,
  );
}

/** Returns false when the show has no such message. */
export async function markMessageDeleted(
  database: Database,
  showId: string,
  messageId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`UPDATE show_messages SET is_deleted = true WHERE id = ${messageId} AND show_id = ${showId}`,
  );

  return rowCount > 0;
}

export async function markSenderMessagesDeleted(
  database: Database,
  showId: string,
  senderId: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE show_messages SET is_deleted = true WHERE show_id = ${showId} AND sender_id = ${senderId}`,
  );
}
