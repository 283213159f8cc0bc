import { hash, randomBytes } from 'node:crypto';
import { differenceInHours, subDays } from 'date-fns';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { Session } from '../../http/session.ts';
import { CLOSE_CODES } from '../../realtime/closeCodes.ts';
import {
  type EventPayloads,
  publishAfterCommit,
} from '../../realtime/events.ts';
import {
  deleteSessions,
  deleteSessionsUsedBefore,
  insertSession,
  selectSession,
  type SessionSelection,
  updateSessionLastUsed,
} from './sessionQueries.ts';

declare module '../../realtime/events.ts' {
  interface EventPayloads {
    session_revoked: { sessionId: string };
  }
}

const SESSION_IDLE_DAYS = 90;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the session's bearer token, of which only a hash is stored. */
export async function createSession(
  database: Database,
  owner: { userId: string; deviceName?: string },
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, { ...owner, tokenHash: hashToken(token) }, now);
  return token;
}

export async function findSession(
  context: Context,
  token: string,
): Promise<Session | null> {
  const now = context.clock.now();
  const session = await selectSession(
    context.pool,
    hashToken(token).toString('hex'),
  );

  if (!session || session.lastUsedAt <= subDays(now, SESSION_IDLE_DAYS)) {
    return null;
  }

  // Hourly precision spares most requests a write.
  if (differenceInHours(now, session.lastUsedAt) >= 1) {
    await updateSessionLastUsed(context.pool, session.id, now);
  }

  return session;
}

/** Deletes the selected sessions, closes their sockets on every process and returns their count. */
export async function revokeSessions(
  context: Context,
  transaction: Transaction,
  selection: SessionSelection,
): Promise<number> {
  const sessions = await deleteSessions(transaction, selection);

  for (const { id } of sessions) {
    publishAfterCommit(context, transaction, 'session_revoked', {
      sessionId: id,
    });
  }

  return sessions.length;
}

export function closeSessionSockets(
  context: Context,
  { sessionId }: EventPayloads['session_revoked'],
): void {
  for (const connection of context.sockets.getConnections(
    `session:${sessionId}`,
  )) {
    connection.close(CLOSE_CODES.unauthenticated);
  }
}

export function deleteExpiredSessions(context: Context): Promise<void> {
  return deleteSessionsUsedBefore(
    context.pool,
    subDays(context.clock.now(), SESSION_IDLE_DAYS),
  );
}
