import { subSeconds } from 'date-fns';
import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { publishAfterCommit, publishEvent } from '../../realtime/events.ts';
import { lockUser } from '../users/queries.ts';
import { getUser, loadUsers } from '../users/service.ts';
import { assertLive, getJoinableShow, requireHostedShow } from './access.ts';
import {
  countMessagesSince,
  insertMessage,
  markMessageDeleted,
  markSenderMessagesDeleted,
  selectMessagePage,
} from './chatQueries.ts';
import { toShowMessage } from './presenter.ts';
import { selectShow } from './queries.ts';
import type { ShowMessage } from './schemas.ts';
import { markViewerRemoved } from './viewerQueries.ts';

const RATE_WINDOW_SECONDS = 10;
const MAX_MESSAGES_PER_WINDOW = 5;

export async function listShowMessages(
  context: Context,
  viewerId: string,
  showId: string,
  query: PageQuery,
): Promise<Page<ShowMessage>> {
  await getJoinableShow(context.pool, showId, viewerId);
  const rows = await selectMessagePage(context.pool, showId, viewerId, query);
  const getSender = await loadUsers(
    context,
    rows.map(row => row.senderId),
  );

  return createPage(rows, query, row =>
    toShowMessage(row, getSender(row.senderId)),
  );
}

export async function sendShowMessage(
  context: Context,
  senderId: string,
  showId: string,
  text: string,
): Promise<ShowMessage> {
  const row = await withTransaction(context.pool, async transaction => {
    // The user lock makes the rate limit hold for parallel requests.
    await lockUser(transaction, senderId);
    assertLive(await getJoinableShow(transaction, showId, senderId));

    const createdAt = context.clock.now();
    const recentMessageCount = await countMessagesSince(
      transaction,
      senderId,
      subSeconds(createdAt, RATE_WINDOW_SECONDS),
    );

    if (recentMessageCount >= MAX_MESSAGES_PER_WINDOW) {
      throw new ApiError(
        429,
        'rate_limited',
        `Slow down a little: up to ${MAX_MESSAGES_PER_WINDOW} messages every ${RATE_WINDOW_SECONDS} seconds.`,
      );
    }

    return insertMessage(transaction, { showId, senderId, text, createdAt });
  });

  await publishEvent(context, 'show_message_sent', {
    showId,
    messageId: row.id,
  });
  return toShowMessage(row, await getUser(context, senderId));
}

export async function deleteShowMessage(
  context: Context,
  hostId: string,
  { id: showId, messageId }: { id: string; messageId: string },
): Promise<void> {
  requireHostedShow(await selectShow(context.pool, showId), hostId);

  if (!(await markMessageDeleted(context.pool, showId, messageId))) {
    throw createNotFoundError('message');
  }

  await publishEvent(context, 'show_message_deleted', { showId, messageId });
}

/** Deletes the viewer's messages, and keeps them out for the rest of the show. */
export async function removeShowViewer(
  context: Context,
  hostId: string,
  { id: showId, userId }: { id: string; userId: string },
): Promise<void> {
  await withTransaction(context.pool, async transaction => {
    requireHostedShow(await selectShow(transaction, showId), hostId);

    // The user lock serialises this call with the viewer's sendShowMessage.
    await lockUser(transaction, userId);
    const isRemoved =
      userId !== hostId &&
      (await markViewerRemoved(
        transaction,
        showId,
        userId,
        context.clock.now(),
      ));

    if (!isRemoved) {
      throw createNotFoundError('viewer');
    }

    await markSenderMessagesDeleted(transaction, showId, userId);
    publishAfterCommit(context, transaction, 'show_viewer_removed', {
      showId,
      userId,
    });
  });
}
