import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/errors.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { logModeratorAction } from '../audit/moderatorActions.ts';
import { loadUsers } from '../users/service.ts';
import { createOwnCaseError } from './cases.ts';
import type { Flag } from './consoleSchemas.ts';
import {
  lockOpenFlag,
  markFlagResolved,
  selectOpenFlagPage,
} from './flagQueries.ts';
import type { Justification } from './suspensions.ts';

export async function listOpenFlags(
  context: Context,
  moderatorId: string,
  query: PageQuery,
): Promise<Page<Flag>> {
  const rows = await selectOpenFlagPage(context.pool, moderatorId, query);
  const getUser = await loadUsers(
    context,
    rows.flatMap(row => row.userIds),
  );

  return createPage(rows, query, row => ({
    ...row,
    users: row.userIds.map(getUser),
  }));
}

/** Records that a moderator settled the matter with the provider. It moves no money. */
export async function resolveFlag(
  context: Context,
  flagId: string,
  justification: Justification,
): Promise<void> {
  await withTransaction(context.pool, async transaction => {
    const flag = await lockOpenFlag(transaction, flagId);
    const now = context.clock.now();

    if (!flag) {
      throw createNotFoundError('open alert');
    }

    if (flag.userIds.includes(justification.moderatorId)) {
      throw createOwnCaseError();
    }

    await markFlagResolved(transaction, flagId, now);
    await logModeratorAction(
      transaction,
      { ...justification, ...flag, action: 'flag_resolved' },
      now,
    );
  });
}
