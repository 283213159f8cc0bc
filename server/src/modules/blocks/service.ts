import type { Context } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import type { User } from '../users/schemas.ts';
import { getUser, loadUsers } from '../users/service.ts';
import { insertBlock, selectBlockedIdPage } from './queries.ts';

export async function blockUser(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) {
    throw new ApiError(400, 'own_account', "You can't block yourself.");
  }

  const user = await getUser(context, blockedId);
  await insertBlock(context.pool, blockerId, user.id, context.clock.now());
}

export async function listBlockedUsers(
  context: Context,
  blockerId: string,
  query: PageQuery,
): Promise<Page<User>> {
  const rows = await selectBlockedIdPage(context.pool, blockerId, query);
  const getLoadedUser = await loadUsers(
    context,
    rows.map(row => row.id),
  );

  return createPage(rows, query, row => getLoadedUser(row.id));
}
