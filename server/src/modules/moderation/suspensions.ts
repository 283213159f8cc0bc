import { subDays } from 'date-fns';
import type { Context } from '../../context.ts';
import { sql } from '../../database/query.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { ApiError } from '../../http/errors.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import {
  logModeratorAction,
  type ModeratorAction,
} from '../audit/moderatorActions.ts';
import { revokeSessions } from '../auth/sessions.ts';
import { createNotification } from '../notifications/service.ts';
import { terminateHostShows } from '../shows/lifecycle.ts';
import { loadUsers } from '../users/service.ts';
import { createOwnCaseError } from './cases.ts';
import type { Suspension } from './consoleSchemas.ts';
import {
  clearUserSuspension,
  hideListings,
  isSuspensionParty,
  markUserSuspended,
  restoreListings,
  selectSuspensionPage,
} from './suspensionQueries.ts';

/** Who took an action, and why. */
export type Justification = Pick<ModeratorAction, 'moderatorId' | 'reason'>;

/** Longer than an order can stay cancellable, which bounds the recurring job's scan. */
const RELEASED_LISTING_WINDOW_DAYS = 14;

/** The user's open orders are left to settle by their deadlines. */
export async function suspendUser(
  context: Context,
  transaction: Transaction,
  userId: string,
  justification: Justification,
): Promise<void> {
  const now = context.clock.now();

  await markUserSuspended(transaction, userId, now);
  await revokeSessions(context, transaction, { userId });
  await hideListings(transaction, sql`id = ${userId}`);
  await terminateHostShows(context, transaction, userId, 'moderator');
  await logModeratorAction(
    transaction,
    {
      ...justification,
      action: 'user_suspended',
      subjectType: 'user',
      subjectId: userId,
    },
    now,
  );
  await createNotification(context, transaction, {
    userId,
    type: 'account_suspended',
    title: 'Your account is suspended',
    body: `You can't use Rehang, and your listings are off sale. Open orders will settle by their deadlines, and your wallet is kept. To appeal, reply to our email. To get a copy of your data or delete your account, sign in to the app. The moderator's reason: ${justification.reason}`,
    path: '/notifications',
    shouldEmail: true,
  });
}

/** A cancelled order or checkout puts its items back on sale, also for a suspended seller. */
export function hideReleasedListings(context: Context): Promise<void> {
  const suspendedAfter = subDays(
    context.clock.now(),
    RELEASED_LISTING_WINDOW_DAYS,
  );
  return hideListings(context.pool, sql`suspended_at > ${suspendedAfter}`);
}

export async function liftSuspension(
  context: Context,
  userId: string,
  justification: Justification,
): Promise<void> {
  await withTransaction(context.pool, async transaction => {
    if (
      await isSuspensionParty(transaction, userId, justification.moderatorId)
    ) {
      throw createOwnCaseError();
    }

    if (!(await clearUserSuspension(transaction, userId))) {
      throw new ApiError(409, 'not_suspended', "This member isn't suspended.");
    }

    await restoreListings(transaction, userId);
    await logModeratorAction(
      transaction,
      {
        ...justification,
        action: 'suspension_lifted',
        subjectType: 'user',
        subjectId: userId,
      },
      context.clock.now(),
    );
    await createNotification(context, transaction, {
      userId,
      type: 'suspension_lifted',
      title: 'Your suspension is lifted',
      body: `You can sign in again, and your listings are back on sale. The moderator's reason: ${justification.reason}`,
      path: '/notifications',
      shouldEmail: true,
    });
  });
}

export async function listSuspensions(
  context: Context,
  query: PageQuery,
): Promise<Page<Suspension>> {
  const rows = await selectSuspensionPage(context.pool, query);
  const getUser = await loadUsers(
    context,
    rows.map(row => row.id),
  );

  return createPage(rows, query, row => ({ ...row, user: getUser(row.id) }));
}
