import { addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { enqueueFormerAddressEmail } from '../auth/formerAddressEmails.ts';
import { revokeSessions } from '../auth/sessions.ts';
import { insertSuspendedEmail } from '../auth/suspendedEmails.ts';
import { publishItemsChanged } from '../items/events.ts';
import { terminateHostShows } from '../shows/lifecycle.ts';
import { getAccount } from '../users/service.ts';
import { selectBalances } from '../wallet/queries.ts';
import {
  anonymizeUser,
  insertErasure,
  lockUserForDeletion,
  removeListings,
  selectBlockers,
} from './queries.ts';
import type { DeletionPreview } from './schemas.ts';
import { settleBalance } from './settleBalance.ts';

/** Lets requests in flight finish, so that erasure also covers what they write. */
const ERASURE_DELAY_MINUTES = 10;

/** Keeps each event within the 8,000 bytes of a NOTIFY payload. */
const ITEM_IDS_PER_EVENT = 300;

export async function getDeletionPreview(
  context: Context,
  userId: string,
): Promise<DeletionPreview> {
  const blockers = await selectBlockers(context.pool, userId);
  const { availableMinor } = await selectBalances(context.pool, userId);
  const { payoutReady } = await getAccount(context, userId);

  return { blockers, availableMinor, payoutReady };
}

async function assertNoBlockers(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const blockers = await selectBlockers(transaction, userId);

  if (blockers.length > 0) {
    const message =
      'You can delete your account once your orders are finished.';
    throw new ApiError(409, 'deletion_blocked', message, { blockers });
  }
}

async function unlistSellerItems(
  context: Context,
  transaction: Transaction,
  sellerId: string,
): Promise<void> {
  const itemIds = await removeListings(transaction, sellerId);

  for (let start = 0; start < itemIds.length; start += ITEM_IDS_PER_EVENT) {
    const batch = itemIds.slice(start, start + ITEM_IDS_PER_EVENT);
    publishItemsChanged(context, transaction, batch);
  }
}

/** The caller has verified the user's password. */
export async function deleteAccount(
  context: Context,
  userId: string,
): Promise<void> {
  await withTransaction(context.pool, async transaction => {
    // A checkout either commits first and blocks the deletion, or waits and finds the user deleted.
    const user = await lockUserForDeletion(transaction, userId);

    if (!user) {
      throw createNotFoundError('account');
    }

    await assertNoBlockers(transaction, userId);
    await revokeSessions(context, transaction, { userId });
    await unlistSellerItems(context, transaction, userId);
    await terminateHostShows(context, transaction, userId, 'host');
    const balanceParagraphs = await settleBalance(
      context,
      transaction,
      userId,
      user.isSuspended,
    );

    if (user.isSuspended) {
      await insertSuspendedEmail(context, transaction, user.email);
    }

    await enqueueFormerAddressEmail(transaction, userId, {
      subject: 'Your Rehang account has been deleted',
      text: [
        "We've deleted your account, and are now erasing your personal data.",
        ...balanceParagraphs,
      ].join('\n\n'),
    });

    const now = context.clock.now();
    const erasureDueAt = addMinutes(now, ERASURE_DELAY_MINUTES);
    await insertErasure(transaction, userId, erasureDueAt);
    await anonymizeUser(transaction, userId, now);
  });
}
