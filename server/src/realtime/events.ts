import type { Context } from '../context.ts';
import { executeStatement, sql } from '../database/query.ts';
import type { Transaction } from '../database/transaction.ts';

export const EVENT_CHANNEL = 'rehang_events';

/**
 * Maps each event name to its payload, by declaration merging in the module
 * that publishes it. Payloads hold ids only: handlers read the stored records.
 */
export interface EventPayloads {}

export type EventName = keyof EventPayloads;

/** A handler runs on every process, and sends frames to that process's sockets. */
export type EventHandlers = {
  [Name in EventName]?: (
    context: Context,
    payload: EventPayloads[Name],
  ) => Promise<void> | void;
};

/** Delivery is best effort: a client that misses an event catches up by HTTP. */
export async function publishEvent<Name extends EventName>(
  context: Context,
  name: Name,
  payload: EventPayloads[Name],
): Promise<void> {
  await executeStatement(
    context.pool,
    sql`SELECT pg_notify(${EVENT_CHANNEL}, ${JSON.stringify({ name, payload })})`,
  ).catch((error: unknown) => {
    context.logger.error(error, `publishing event ${name} failed`);
  });
}

/** A NOTIFY inside a transaction would serialise the commits of the whole database. */
export function publishAfterCommit<Name extends EventName>(
  context: Context,
  transaction: Transaction,
  name: Name,
  payload: EventPayloads[Name],
): void {
  transaction.afterCommit(() => publishEvent(context, name, payload));
}
