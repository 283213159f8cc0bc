import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Session } from '../../http/session.ts';
import type { Device } from './schemas.ts';
import { selectDevices } from './sessionQueries.ts';
import { revokeSessions } from './sessions.ts';

const MAX_LISTED_DEVICES = 50;

export function listDevices(
  context: Context,
  session: Session,
): Promise<Device[]> {
  return selectDevices(context.pool, session, MAX_LISTED_DEVICES);
}

/** A device is identified by its session's id. */
export async function signOutDevice(
  context: Context,
  userId: string,
  sessionId: string,
): Promise<void> {
  const revokedCount = await withTransaction(context.pool, transaction =>
    revokeSessions(context, transaction, { userId, onlyId: sessionId }),
  );

  if (revokedCount === 0) {
    throw createNotFoundError('device');
  }
}

export async function signOutOtherDevices(
  context: Context,
  { id, userId }: Session,
): Promise<void> {
  await withTransaction(context.pool, transaction =>
    revokeSessions(context, transaction, { userId, exceptId: id }),
  );
}
