import type { Database } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import {
  getWriteError,
  hasOpenCheckout,
  selectThreadAccess,
} from '../chat/threadAccess.ts';
import { lockThread } from '../chat/threadLocks.ts';
import { getThreadItem } from '../chat/threads.ts';
import { type OfferRow, selectOffer } from './queries.ts';
import { getOfferActions, type OfferScope } from './rules.ts';
import type { OfferAction } from './schemas.ts';

export async function loadScope(
  database: Database,
  thread: OfferScope['thread'],
  now: Date,
): Promise<OfferScope> {
  const item = await getThreadItem(database, thread.itemId);
  const access = await selectThreadAccess(database, thread);

  return {
    thread,
    item,
    now,
    isThreadWritable: !getWriteError(access),
    isBuyerPaying: await hasOpenCheckout(database, item, thread.buyerId),
  };
}

async function getOfferRow(
  database: Database,
  offerId: string,
): Promise<OfferRow> {
  const offer = await selectOffer(database, offerId);

  if (!offer) {
    // The same error as lockThread's, so that a third user cannot probe offer ids.
    throw createNotFoundError('chat');
  }

  return offer;
}

/** The thread's row lock serialises every answer with a newer offer. */
export async function lockOffer(
  transaction: Transaction,
  request: { offerId: string; userId: string; action: OfferAction },
  now: Date,
): Promise<{ offer: OfferRow; scope: OfferScope }> {
  const { threadId } = await getOfferRow(transaction, request.offerId);
  const thread = await lockThread(transaction, threadId, request.userId);
  // The offer may have changed during the wait for the lock.
  const offer = await getOfferRow(transaction, request.offerId);
  const scope = await loadScope(transaction, thread, now);

  if (offer.authorId === request.userId) {
    throw new ApiError(403, 'own_offer', "You can't answer your own offer.");
  }

  if (!getOfferActions(offer, scope, request.userId).includes(request.action)) {
    throw new ApiError(409, 'offer_closed', 'This offer is no longer open.');
  }

  return { offer, scope };
}
