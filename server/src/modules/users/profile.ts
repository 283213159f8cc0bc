import type { Context } from '../../context.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { attachPhotos } from '../media/service.ts';
import { detachAvatar, lockUser, updateAvatar, updateBio } from './queries.ts';
import type { Account, ProfileBody } from './schemas.ts';
import { getAccount } from './service.ts';

async function replaceAvatar(
  transaction: Transaction,
  userId: string,
  avatarUrl: string | null,
): Promise<void> {
  await detachAvatar(transaction, userId);
  const urls = avatarUrl === null ? [] : [avatarUrl];
  const [photo] = await attachPhotos(transaction, userId, 'avatar', urls);
  await updateAvatar(transaction, userId, photo?.id ?? null);
}

export async function updateProfile(
  context: Context,
  userId: string,
  { avatarUrl, bio }: ProfileBody,
): Promise<Account> {
  await withTransaction(context.pool, async transaction => {
    // Without the lock, two edits at once could leave the loser's photo attached.
    await lockUser(transaction, userId);

    if (avatarUrl !== undefined) {
      await replaceAvatar(transaction, userId, avatarUrl);
    }

    if (bio !== undefined) {
      await updateBio(transaction, userId, bio);
    }
  });

  return getAccount(context, userId);
}
