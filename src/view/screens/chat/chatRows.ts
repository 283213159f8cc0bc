import { isSameDay } from 'date-fns/isSameDay';
import type { Message, ThreadDetail } from '../../../shared/api/generatedApi';
import type { OutboxEntry } from '../../../shared/redux/outboxSlice';
import { compareIds } from '../../../shared/utils/compareIds';
import {
  formatDay,
  formatRecentTime,
  formatTime,
} from '../../../shared/utils/dates';

interface RowBase {
  /** The same for an outbox entry and its stored message, so the row is not remounted. */
  key: string;
  createdAt: string;
  isOwn: boolean;
  /** Set on the first row of each day. */
  dayLabel?: string;
}

export interface StoredRow extends RowBase {
  type: 'stored';
  message: Message;
  /** The receipt under the user's latest message, or the time under the other user's. */
  caption?: string;
}

export type ChatRow =
  StoredRow | (RowBase & { type: 'unsent'; entry: OutboxEntry });

function getReceipt(
  { otherUserLastReadId, otherUserReadAt }: ThreadDetail,
  message: Message,
): string {
  return otherUserLastReadId &&
    otherUserReadAt &&
    compareIds(otherUserLastReadId, message.id) >= 0
    ? `Read ${formatRecentTime(otherUserReadAt)}`
    : `Sent ${formatTime(message.createdAt)}`;
}

function createStoredRows(
  thread: ThreadDetail,
  messages: Message[],
): StoredRow[] {
  const lastUserMessage = messages.filter(message => message.senderId).at(-1);

  return messages.map(message => {
    const isOwn =
      message.senderId !== null && message.senderId !== thread.otherUser.id;
    const row: StoredRow = {
      type: 'stored',
      key: (isOwn && message.clientMessageId) || `message:${message.id}`,
      createdAt: message.createdAt,
      isOwn,
      message,
    };

    if (message === lastUserMessage) {
      row.caption = isOwn
        ? getReceipt(thread, message)
        : formatTime(message.createdAt);
    }

    return row;
  });
}

/** Lists the stored messages, and then the thread's outbox entries that are not among them. */
export function createChatRows(
  thread: ThreadDetail,
  messages: Message[],
  outboxEntries: OutboxEntry[],
): ChatRow[] {
  const storedRows = createStoredRows(thread, messages);
  const unsentRows = outboxEntries
    .filter(
      entry =>
        entry.threadId === thread.id &&
        !storedRows.some(row => row.key === entry.clientMessageId),
    )
    .map((entry): ChatRow => ({
      type: 'unsent',
      key: entry.clientMessageId,
      createdAt: entry.createdAt,
      isOwn: true,
      entry,
    }));

  return [...storedRows, ...unsentRows].map((row, index, rows) => {
    const previousRow = rows[index - 1];

    return previousRow && isSameDay(previousRow.createdAt, row.createdAt)
      ? row
      : { ...row, dayLabel: formatDay(row.createdAt) };
  });
}
