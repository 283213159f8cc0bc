import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { isEitherBlocked } from '../users/queries.ts';
import type { User } from '../users/schemas.ts';
import { getUser, loadUsers } from '../users/service.ts';
import {
  deleteFollow,
  insertFollow,
  selectFollowedIds,
  selectFollowPage,
  updateFollowerCount,
} from './queries.ts';

async function assertFollowable(
  context: Context,
  followerId: string,
  sellerId: string,
): Promise<void> {
  if (followerId === sellerId) {
    throw new ApiError(403, 'own_profile', "You can't follow yourself.");
  }

  if ((await getUser(context, sellerId)).deletedAt) {
    throw createNotFoundError('member');
  }

  if (await isEitherBlocked(context.pool, followerId, sellerId)) {
    throw new ApiError(403, 'blocked', "You can't follow this member.");
  }
}

export async function followUser(
  context: Context,
  followerId: string,
  sellerId: string,
): Promise<User> {
  await assertFollowable(context, followerId, sellerId);

  await withTransaction(context.pool, async transaction => {
    const now = context.clock.now();
    const rowCount = await insertFollow(transaction, followerId, sellerId, now);
    await updateFollowerCount(transaction, sellerId, rowCount);
  });

  return getUser(context, sellerId);
}

export async function unfollowUser(
  context: Context,
  followerId: string,
  sellerId: string,
): Promise<User> {
  await withTransaction(context.pool, async transaction => {
    const rowCount = await deleteFollow(transaction, followerId, sellerId);
    await updateFollowerCount(transaction, sellerId, -rowCount);
  });

  return getUser(context, sellerId);
}

export async function listFollowedUsers(
  context: Context,
  followerId: string,
  query: PageQuery,
): Promise<Page<User>> {
  const rows = await selectFollowPage(context.pool, followerId, query);
  const getSeller = await loadUsers(
    context,
    rows.map(row => row.sellerId),
  );

  return createPage(rows, query, row => getSeller(row.sellerId));
}

export function listFollowedIds(
  context: Context,
  followerId: string,
): Promise<{ ids: string[] }> {
  return selectFollowedIds(context.pool, followerId);
}
