import type { Context } from '../../context.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { attachPhotos } from '../media/service.ts';
import { updateAvatar, updateBio } from './queries.ts';
import type { Account, ProfileBody } from './schemas.ts';
import { getAccount } from './service.ts';

/** The previous photo stays stored until erasure, since a report can cite it. */
async function replaceAvatar(
  transaction: Transaction,
  userId: string,
  avatarUrl: string | null,
): Promise<void> {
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
    if (avatarUrl !== undefined) {
      await replaceAvatar(transaction, userId, avatarUrl);
    }

    if (bio !== undefined) {
      await updateBio(transaction, userId, bio);
    }
  });

  return getAccount(context, userId);
}
