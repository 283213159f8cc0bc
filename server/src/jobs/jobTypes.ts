import type { Context } from '../context.ts';

/**
 * Maps each job name to its payload. The module that enqueues a job declares
 * it here by declaration merging, so a later layer can handle it without an
 * import in the wrong direction. Payloads hold ids, never personal data.
 */
export interface JobPayloads {}

export type JobName = keyof JobPayloads;

/** A handler that throws is retried with backoff, so it must be idempotent. */
export type JobHandlers = {
  [Name in JobName]?: (
    context: Context,
    payload: JobPayloads[Name],
  ) => Promise<void>;
};

/** Runs every few seconds in every process, and processes the rows that are due. */
export type RecurringJob = (context: Context) => Promise<void>;
