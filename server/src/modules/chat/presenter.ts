import type { Context } from '../../context.ts';
import { toItem } from '../items/presenter.ts';
import { selectItems } from '../items/queries.ts';
import { toPhoto } from '../media/urls.ts';
import { loadUsers } from '../users/service.ts';
import { type MessageRow, selectMessages } from './messageQueries.ts';
import { suggestsOffAppPayment } from './paymentWarning.ts';
import type { Message, Thread } from './schemas.ts';
import type { ThreadRow } from './threadQueries.ts';

export function toMessage(context: Context, row: MessageRow): Message {
  const photo = row.photo && toPhoto(context, 'message', row.photo);

  return {
    ...row,
    photo,
    photoUrl: photo?.detailUrl ?? null,
    hasPaymentWarning:
      row.kind === 'user' && suggestsOffAppPayment(row.text ?? ''),
  };
}

/** Loads the items, users and last messages of `rows`, and returns the function that presents one. */
export async function loadThreadPresenter(
  context: Context,
  rows: ThreadRow[],
): Promise<(row: ThreadRow) => Thread> {
  const [items, messages, getLoadedUser] = await Promise.all([
    selectItems(
      context.pool,
      rows.map(row => row.itemId),
    ),
    selectMessages(
      context.pool,
      rows.flatMap(row => row.lastMessageId ?? []),
    ),
    loadUsers(
      context,
      rows.map(row => row.otherUserId),
    ),
  ]);

  return row => {
    const item = items.find(({ id }) => id === row.itemId);
    const lastMessage = messages.find(({ id }) => id === row.lastMessageId);

    if (!item) {
      throw new Error(`thread ${row.id}: item ${row.itemId} was not loaded`);
    }

    return {
      ...row,
      item: toItem(context, item),
      otherUser: getLoadedUser(row.otherUserId),
      lastMessage: lastMessage ? toMessage(context, lastMessage) : null,
      lastMessageAt: lastMessage?.createdAt ?? null,
    };
  };
}
