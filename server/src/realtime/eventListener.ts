import { Client } from 'pg';
import type { Context } from '../context.ts';
import { EVENT_CHANNEL, type EventHandlers, type EventName } from './events.ts';

const RECONNECT_DELAY_MS = 500;

export interface EventListener {
  stop(): Promise<void>;
}

async function dispatchEvent(
  context: Context,
  handlerSets: EventHandlers[],
  message: string,
): Promise<void> {
  // publishEvent checked the payload's type against the event's name.
  const event = JSON.parse(message) as { name: EventName; payload: never };

  for (const handlers of handlerSets) {
    await handlers[event.name]?.(context, event.payload);
  }
}

/** Calls `onReconnect` after each interruption, in which events may have been lost. */
export async function startEventListener(
  context: Context,
  handlerSets: EventHandlers[],
  onReconnect: () => void,
): Promise<EventListener> {
  let client: Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function logError(error: unknown): void {
    context.logger.error(error, 'event listener failed');
  }

  async function connect(): Promise<void> {
    client = new Client({
      connectionString: context.config.DATABASE_URL,
      application_name: 'rehang_event_listener',
      keepAlive: true,
    });
    client.on('error', logError);
    client.on('notification', ({ payload = '' }) => {
      dispatchEvent(context, handlerSets, payload).catch(logError);
    });

    await client.connect();
    await client.query(`LISTEN ${EVENT_CHANNEL}`);
    client.once('end', scheduleReconnect);
  }

  function scheduleReconnect(): void {
    if (!isStopped) {
      reconnectTimer = setTimeout(() => {
        connect().then(onReconnect, scheduleReconnect);
      }, RECONNECT_DELAY_MS);
    }
  }

  await connect().catch(scheduleReconnect);

  return {
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
