import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { withTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { type ItemRow, selectItem } from '../items/queries.ts';
import { loadThreadPresenter } from './presenter.ts';
import type { Thread, ThreadDetail } from './schemas.ts';
import {
  assertThreadWritable,
  getThreadActions,
  getWriteError,
  hasOpenCheckout,
  isReservedForBuyer,
  selectThreadAccess,
} from './threadAccess.ts';
import { lockOrCreateThread, type ThreadKey } from './threadLocks.ts';
import {
  selectOrderThreadKey,
  selectThread,
  selectThreadId,
  selectThreadPage,
  type ThreadRow,
} from './threadQueries.ts';

export async function getThreadItem(
  database: Database,
  itemId: string,
): Promise<ItemRow> {
  const item = await selectItem(database, itemId);

  if (!item) {
    throw createNotFoundError('item');
  }

  return item;
}

/** Throws a 404 unless `viewerId` is the thread's buyer or seller. */
export async function getThreadRow(
  context: Context,
  viewerId: string,
  threadId: string,
): Promise<ThreadRow> {
  const thread = await selectThread(context.pool, viewerId, threadId);

  if (!thread) {
    throw createNotFoundError('chat');
  }

  return thread;
}

export async function getThread(
  context: Context,
  viewerId: string,
  threadId: string,
): Promise<ThreadDetail> {
  const thread = await getThreadRow(context, viewerId, threadId);
  const [toThread, item, access] = await Promise.all([
    loadThreadPresenter(context, [thread]),
    getThreadItem(context.pool, thread.itemId),
    selectThreadAccess(context.pool, thread),
  ]);
  const actions = getThreadActions(thread, item, access, viewerId);
  const canResumeCheckout = await hasOpenCheckout(context.pool, item, viewerId);

  return {
    ...toThread(thread),
    orderId: access.orderId,
    otherUserLastReadId: thread.otherUserLastReadId,
    otherUserReadAt: thread.otherUserReadAt,
    isReservedForBuyer: isReservedForBuyer(item, thread.buyerId),
    readOnlyReason: getWriteError(access)?.message ?? null,
    availableActions: canResumeCheckout
      ? [...actions, 'resume_checkout']
      : actions,
  };
}

export async function listThreads(
  context: Context,
  viewerId: string,
  query: PageQuery & { itemId?: string },
): Promise<Page<Thread>> {
  const rows = await selectThreadPage(context.pool, viewerId, query);
  const toThread = await loadThreadPresenter(context, rows);

  return createPage(rows, query, toThread, row => String(row.lastMessageId));
}

/** An existing thread opens even when it is read-only. */
async function openThread(
  context: Context,
  viewerId: string,
  key: ThreadKey,
): Promise<ThreadDetail> {
  const thread =
    (await selectThreadId(context.pool, key)) ??
    (await withTransaction(context.pool, async transaction => {
      await assertThreadWritable(transaction, key);
      return lockOrCreateThread(transaction, key, context.clock.now());
    }));

  return getThread(context, viewerId, thread.id);
}

export async function getBuyerThreadKey(
  database: Database,
  buyerId: string,
  itemId: string,
): Promise<ThreadKey> {
  const { sellerId } = await getThreadItem(database, itemId);

  if (sellerId === buyerId) {
    throw new ApiError(403, 'own_item', 'This is your own item.');
  }

  return { itemId, buyerId, sellerId };
}

export async function openItemThread(
  context: Context,
  buyerId: string,
  itemId: string,
): Promise<ThreadDetail> {
  const key = await getBuyerThreadKey(context.pool, buyerId, itemId);
  return openThread(context, buyerId, key);
}

export async function openOrderThread(
  context: Context,
  userId: string,
  orderId: string,
): Promise<ThreadDetail> {
  const key = await selectOrderThreadKey(context.pool, userId, orderId);

  if (!key) {
    throw createNotFoundError('order');
  }

  return openThread(context, userId, key);
}
