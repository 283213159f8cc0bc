import type { Context } from './context.ts';
import type { JobRunner } from './jobs/jobRunner.ts';
import type { App } from './module.ts';

/** Finishes the requests and jobs in progress before it closes what they use. */
export async function stopServer(
  app: App,
  context: Context,
  jobRunner?: JobRunner,
): Promise<void> {
  await app.close();
  await jobRunner?.stop();
  await context.queryInterpreter.close();
  await context.pool.end();
}
