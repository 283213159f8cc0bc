import { createBatchedSelect } from '../../database/batching.ts';
import {
  type Database,
  executeStatement,
  prepareStatement,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Session } from '../../http/session.ts';
import type { Device } from './schemas.ts';

export interface SessionSelection {
  userId: string;
  /** Selects this session alone. */
  onlyId?: string;
  /** Selects every session but this one. */
  exceptId?: string;
}

export async function insertSession(
  database: Database,
  session: { userId: string; tokenHash: Buffer; deviceName?: string },
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO sessions (user_id, token_hash, device_name, created_at, last_used_at)
      VALUES (${session.userId}, ${session.tokenHash}, ${session.deviceName}, ${now}, ${now})
    `,
  );
}

function selectSessions(
  database: Database,
  hexTokenHashes: string[],
): Promise<(Session & { hexTokenHash: string; lastUsedAt: Date })[]> {
  const tokenHashes = hexTokenHashes.map(hex => Buffer.from(hex, 'hex'));

  return queryRows(
    database,
    prepareStatement(
      'select_sessions',
      sql`
        SELECT sessions.id, sessions.user_id, sessions.last_used_at, users.role,
          encode(sessions.token_hash, 'hex') AS hex_token_hash
        FROM sessions
        JOIN users ON users.id = sessions.user_id
        WHERE sessions.token_hash = ANY(${tokenHashes})
          AND users.deleted_at IS NULL
          AND users.suspended_at IS NULL
      `,
    ),
  );
}

export const selectSession = createBatchedSelect(
  selectSessions,
  session => session.hexTokenHash,
);

export async function updateSessionLastUsed(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${sessionId}`,
  );
}

export function deleteSessions(
  database: Database,
  { userId, onlyId, exceptId }: SessionSelection,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    sql`
      DELETE FROM sessions
      WHERE user_id = ${userId}
        AND id = coalesce(${onlyId}, id)
        AND id IS DISTINCT FROM ${exceptId}
      RETURNING id
    `,
  );
}

export async function deleteSessionsUsedBefore(
  database: Database,
  usedBefore: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM sessions WHERE last_used_at <= ${usedBefore}`,
  );
}

/** The current session comes first, and then the most recently used. */
export function selectDevices(
  database: Database,
  currentSession: Session,
  rowLimit: number,
): Promise<Device[]> {
  return queryRows(
    database,
    sql`
      SELECT id, device_name AS name, id = ${currentSession.id} AS is_current,
        created_at AS signed_in_at, last_used_at
      FROM sessions
      WHERE user_id = ${currentSession.userId}
      ORDER BY is_current DESC, last_used_at DESC
      LIMIT ${rowLimit}
    `,
  );
}
