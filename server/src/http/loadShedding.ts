import { setTimeout } from 'node:timers/promises';
import underPressure from '@fastify/under-pressure';
import type { App } from '../module.ts';
import { createUnavailableError } from './errors.ts';

const RETRY_AFTER_SECONDS = 2;
const SAMPLE_INTERVAL_MS = 1000;

/**
 * Refuses new requests while the event loop's mean delay over the last second
 * exceeds `maxEventLoopDelayMs`. Zero turns this off.
 */
export async function registerLoadShedding(
  app: App,
  maxEventLoopDelayMs: number,
): Promise<void> {
  await app.register(underPressure, {
    maxEventLoopDelay: maxEventLoopDelayMs,
    sampleInterval: SAMPLE_INTERVAL_MS,
    async pressureHandler(request, reply) {
      // Failing a probe would move this process's load onto the others.
      if (!request.routeOptions.url?.startsWith('/health')) {
        reply.header('retry-after', RETRY_AFTER_SECONDS);
        throw createUnavailableError();
      }
    },
  });
}

/** Resolves once a sample taken after this call is within the delay limit. */
export async function waitUntilNotOverloaded(app: App): Promise<void> {
  do {
    await setTimeout(SAMPLE_INTERVAL_MS);
  } while (app.isUnderPressure());
}
