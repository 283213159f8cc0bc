import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
} from '../../database/query.ts';

export interface Credentials {
  userId: string;
  passwordHash: string;
  isSuspended: boolean;
}

const SELECT_CREDENTIALS = sql`
  SELECT id AS user_id, password_hash, suspended_at IS NOT NULL AS is_suspended
  FROM users
  WHERE deleted_at IS NULL
`;

export function insertUser(
  database: Database,
  user: { email: string; username: string; passwordHash: string },
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    database,
    sql`
      INSERT INTO users (email, username, password_hash, created_at)
      VALUES (${user.email}, ${user.username}, ${user.passwordHash}, ${now})
      RETURNING id
    `,
  );
}

/** `identifier` is an email address or a username, which cannot contain "@". */
export function selectCredentialsByIdentifier(
  database: Database,
  identifier: string,
): Promise<Credentials | undefined> {
  return queryOptionalRow(
    database,
    sql`${SELECT_CREDENTIALS} AND (email = ${identifier} OR username = ${identifier})`,
  );
}

export function selectCredentialsById(
  database: Database,
  userId: string,
): Promise<Credentials | undefined> {
  return queryOptionalRow(
    database,
    sql`${SELECT_CREDENTIALS} AND id = ${userId}`,
  );
}

export async function updatePasswordHash(
  database: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId} AND deleted_at IS NULL`,
  );
}

export async function updateEmail(
  database: Database,
  userId: string,
  email: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE users
      SET email = ${email}, email_verified = false
      WHERE id = ${userId} AND deleted_at IS NULL
    `,
  );
}

/** Does nothing if the user's address is no longer `email`. */
export async function updateEmailVerified(
  database: Database,
  userId: string,
  email: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE users SET email_verified = true WHERE id = ${userId} AND email = ${email}`,
  );
}
