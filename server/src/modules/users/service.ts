import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createMediaUrl } from '../media/urls.ts';
import { getBadges } from './badges.ts';
import {
  selectAccount,
  selectUser,
  selectUsers,
  type UserRow,
} from './queries.ts';
import type { Account, User } from './schemas.ts';

function toUser(context: Context, row: UserRow): User {
  const isDeleted = row.deletedAt !== null;

  return {
    id: row.id,
    username: isDeleted ? 'Deleted member' : row.username,
    avatarUrl:
      row.avatarId && !isDeleted
        ? createMediaUrl(context, `avatar/${row.avatarId}/card.webp`)
        : null,
    bio: isDeleted ? '' : row.bio,
    verified: row.verified,
    badges: getBadges(row),
    ratingAvg: row.ratingCount === 0 ? 0 : row.ratingSum / row.ratingCount,
    ratingCount: row.ratingCount,
    followerCount: row.followerCount,
    createdAt: row.createdAt,
    deletedAt: row.deletedAt,
  };
}

/** Loads the users of a page in one query, and returns a look-up by id. */
export async function loadUsers(
  context: Context,
  userIds: string[],
): Promise<(userId: string) => User> {
  const rows = await selectUsers(context.pool, userIds);
  const usersById = new Map(rows.map(row => [row.id, toUser(context, row)]));

  return userId => {
    const user = usersById.get(userId);

    if (!user) {
      throw createNotFoundError('member');
    }

    return user;
  };
}

export async function getUser(context: Context, userId: string): Promise<User> {
  const row = await selectUser(context.pool, userId);

  if (!row) {
    throw createNotFoundError('member');
  }

  return toUser(context, row);
}

export async function getAccount(
  context: Context,
  userId: string,
): Promise<Account> {
  const row = await selectAccount(context.pool, userId);

  if (!row) {
    throw createNotFoundError('account');
  }

  const { email, emailVerified, role, payoutReady } = row;
  return { ...toUser(context, row), email, emailVerified, role, payoutReady };
}
