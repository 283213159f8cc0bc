import { createBatchedSelect } from '../../database/batching.ts';
import {
  type Database,
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { buildBlockCondition } from './blockCondition.ts';

export interface UserRow {
  id: string;
  username: string;
  avatarId: string | null;
  bio: string;
  verified: boolean;
  ratingSum: number;
  ratingCount: number;
  followerCount: number;
  saleCount: number;
  fastShipmentCount: number;
  createdAt: Date;
  deletedAt: Date | null;
}

export interface AccountRow extends UserRow {
  email: string;
  emailVerified: boolean;
  role: 'user' | 'moderator';
  payoutReady: boolean;
}

const USER_COLUMNS = sql`
  id, username, avatar_id, bio, verified, rating_sum, rating_count, follower_count,
  sale_count, fast_shipment_count, created_at, deleted_at
`;

export function selectUsers(
  database: Database,
  userIds: string[],
): Promise<UserRow[]> {
  return queryRows(
    database,
    prepareStatement(
      'select_users',
      sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ANY(${userIds})`,
    ),
  );
}

export const selectUser = createBatchedSelect(selectUsers, user => user.id);

export function selectAccount(
  database: Database,
  userId: string,
): Promise<AccountRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${USER_COLUMNS}, email, email_verified, role, payout_ready
      FROM users
      WHERE id = ${userId} AND deleted_at IS NULL
    `,
  );
}

/** Serialises the transactions that enforce a per-user limit or rule. */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    prepareStatement(
      'lock_user',
      sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
    ),
  );
}

/** A block works both ways. */
export async function isEitherBlocked(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const { isBlocked } = await queryRow<{ isBlocked: boolean }>(
    database,
    prepareStatement(
      'is_either_blocked',
      sql`SELECT ${buildBlockCondition(userId, otherUserId)} AS is_blocked`,
    ),
  );

  return isBlocked;
}

export async function updateBio(
  database: Database,
  userId: string,
  bio: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE users SET bio = ${bio} WHERE id = ${userId}`,
  );
}

export async function updateAvatar(
  database: Database,
  userId: string,
  photoId: string | null,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE users SET avatar_id = ${photoId} WHERE id = ${userId}`,
  );
}
