import { addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { formatPrice } from '../../formatting.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { flagForModerators } from '../audit/moderatorFlags.ts';
import { enqueueFormerAddressEmail } from '../auth/formerAddressEmails.ts';
import { assertCurrentPassword } from '../auth/passwords.ts';
import { revokeSessions } from '../auth/sessions.ts';
import { publishItemsChanged } from '../items/events.ts';
import { terminateHostShows } from '../shows/lifecycle.ts';
import { getAccount } from '../users/service.ts';
import { selectBalances } from '../wallet/queries.ts';
import { withdrawRemainingBalance } from '../withdrawals/service.ts';
import {
  anonymizeUser,
  insertErasure,
  lockUserForDeletion,
  removeListings,
  selectBlockers,
} from './queries.ts';
import type { DeletionPreview } from './schemas.ts';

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

async function withdrawListings(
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

/** Pays out the balance or flags it as owed. Returns the paragraphs that tell the user which. */
async function settleBalance(
  context: Context,
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const { availableMinor } = await selectBalances(transaction, userId);
  const owedMinor = await withdrawRemainingBalance(
    context,
    transaction,
    userId,
  );

  if (owedMinor === 0) {
    return availableMinor > 0
      ? [`${formatPrice(availableMinor)} is on its way to your bank.`]
      : [];
  }

  await flagForModerators(
    transaction,
    {
      type: 'balance_owed_after_deletion',
      subjectType: 'user',
      subjectId: userId,
      description: `This member deleted their account with ${formatPrice(owedMinor)} in their wallet and no bank account. It is still owed. Their reference is ${userId}.`,
    },
    context.clock.now(),
  );

  return [
    `We still owe you ${formatPrice(owedMinor)}. To claim it, reply to this email and quote reference ${userId}.`,
  ];
}

export async function deleteAccount(
  context: Context,
  userId: string,
  password: string,
): Promise<void> {
  await assertCurrentPassword(context, userId, password);

  await withTransaction(context.pool, async transaction => {
    // A checkout either commits first and blocks the deletion, or waits and finds the user deleted.
    if (!(await lockUserForDeletion(transaction, userId))) {
      throw createNotFoundError('account');
    }

    await assertNoBlockers(transaction, userId);
    await revokeSessions(context, transaction, { userId });
    await withdrawListings(context, transaction, userId);
    await terminateHostShows(context, transaction, userId, 'host');
    const balanceParagraphs = await settleBalance(context, transaction, userId);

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
