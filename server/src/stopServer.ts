import { setTimeout } from 'node:timers/promises';
import type { Context } from './context.ts';
import type { JobRunner } from './jobs/jobRunner.ts';
import type { App } from './module.ts';
import { CLOSE_CODES } from './realtime/closeCodes.ts';

const CONNECTION_SWEEP_INTERVAL_MS = 1000;

/** Fails readiness, and keeps serving for `delayMs` while the load balancer notices. */
export async function drainServer(app: App, delayMs: number): Promise<void> {
  app.isDraining = true;
  await setTimeout(delayMs);
}

async function closeApp(app: App): Promise<void> {
  const { clients } = app.websocketServer;
  clients.forEach(socket => socket.close(CLOSE_CODES.resynchronize));

  // app.close() would wait 30 s for a phone that does not answer the close frame,
  // and 72 s for a keep-alive connection that becomes idle after the call.
  const sweepTimer = setInterval(() => {
    clients.forEach(socket => socket.terminate());
    app.server.closeIdleConnections();
  }, CONNECTION_SWEEP_INTERVAL_MS);

  try {
    await app.close();
  } finally {
    clearInterval(sweepTimer);
  }
}

/** Finishes the requests and jobs in progress before it closes what they use. */
export async function stopServer(
  app: App,
  context: Context,
  jobRunner?: JobRunner,
): Promise<void> {
  await Promise.all([closeApp(app), jobRunner?.stop()]);
  await context.queryInterpreter.close();
  await context.pool.end();
}
