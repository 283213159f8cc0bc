import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, run, runOnce, type RunnerOptions } from 'graphile-worker';
import type { Context } from '../context.ts';
import type { Module } from '../module.ts';
import type { RecurringJob } from './jobTypes.ts';
import { unlockAbandonedJobs } from './unlockAbandonedJobs.ts';

const RECURRING_INTERVAL_MS = 3000;

export interface JobRunner {
  stop(): Promise<void>;
}

function createQueueOptions(
  context: Context,
  modules: Module[],
): RunnerOptions {
  const handlers = modules.flatMap(module => Object.entries(module.jobs ?? {}));

  return {
    pgPool: context.pool,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: new Logger(() => (level, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      handlers.map(([name, handleJob]) => [
        name,
        // enqueueJob checked the payload's type against the job's name.
        (payload: unknown) => handleJob(context, payload as never),
      ]),
    ),
  };
}

function getRecurringJobs(modules: Module[]): RecurringJob[] {
  return [
    ...modules.flatMap(module => module.recurringJobs ?? []),
    unlockAbandonedJobs,
  ];
}

async function repeatJob(
  context: Context,
  runJob: RecurringJob,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await runJob(context).catch((error: unknown) => {
      context.logger.error(error, `recurring job ${runJob.name} failed`);
    });

    // The random factor spreads the jobs of all processes over the interval.
    const delayMs = RECURRING_INTERVAL_MS * (0.5 + Math.random());
    // The timer rejects only when `signal` aborts, which ends the loop.
    await setTimeout(delayMs, undefined, { signal }).catch(() => {});
  }
}

export async function startJobRunner(
  context: Context,
  modules: Module[],
): Promise<JobRunner> {
  const queue = await run({
    ...createQueueOptions(context, modules),
    concurrency: 3,
  });
  const controller = new AbortController();
  // Each recurring job listens for the abort.
  setMaxListeners(Infinity, controller.signal);
  const loops = getRecurringJobs(modules).map(job =>
    repeatJob(context, job, controller.signal),
  );

  return {
    async stop() {
      controller.abort();
      await Promise.all([queue.stop(), ...loops]);
    },
  };
}

/** Runs each recurring job once, in module order, and then empties the queue. */
export async function runDueJobs(
  context: Context,
  modules: Module[],
): Promise<void> {
  for (const runJob of getRecurringJobs(modules)) {
    await runJob(context);
  }

  await runOnce(createQueueOptions(context, modules));
}
