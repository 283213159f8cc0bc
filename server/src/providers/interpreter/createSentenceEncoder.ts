import { Worker } from 'node:worker_threads';
import type { BaseLogger } from 'pino';
import type {
  EncoderRequest,
  EncoderResponse,
  SentenceEncoder,
} from './SentenceEncoder.ts';

export type EncoderLogger = Pick<BaseLogger, 'warn'>;

export interface EncoderOptions {
  timeoutMs?: number;
  createWorker?: () => Worker;
}

const DEFAULT_TIMEOUT_MS = 800;
const MAX_PENDING_REQUEST_COUNT = 32;
const RESTART_DELAY_MS = 60_000;

function createEncoderWorker(): Worker {
  const isCompiled = import.meta.url.endsWith('.js');
  const fileName = isCompiled ? 'encoderWorker.js' : 'encoderWorkerLoader.js';
  return new Worker(new URL(fileName, import.meta.url), {
    execArgv: [],
    // Loading the model would grow the default young generation by about 50 MB, for good.
    resourceLimits: { maxYoungGenerationSizeMb: 2 },
  });
}

/** Runs the Universal Sentence Encoder in a worker thread. */
export function createSentenceEncoder(
  logger: EncoderLogger,
  {
    timeoutMs = DEFAULT_TIMEOUT_MS,
    createWorker = createEncoderWorker,
  }: EncoderOptions = {},
): SentenceEncoder {
  // An entry outlives its timeout, so the size of this map is the worker's backlog.
  const pendingRequests = new Map<number, (similarities?: number[]) => void>();
  let worker: Worker | undefined;
  let startup = Promise.resolve();
  let isReady = false;
  let earliestStartTime = 0;
  let nextRequestId = 0;

  function handleExit(): void {
    worker = undefined;
    isReady = false;
    earliestStartTime = Math.max(
      earliestStartTime,
      Date.now() + RESTART_DELAY_MS,
    );
    pendingRequests.forEach(resolveRequest => resolveRequest());
    pendingRequests.clear();
  }

  function start(): Promise<void> {
    if (worker || Date.now() < earliestStartTime) {
      return startup;
    }

    startup = new Promise<void>(resolve => {
      worker = createWorker()
        .on('message', (response: EncoderResponse) => {
          if (response.type === 'ready') {
            isReady = true;
            resolve();
          } else {
            pendingRequests.get(response.id)?.(response.similarities);
            pendingRequests.delete(response.id);
          }
        })
        .on('error', logFailure)
        .on('exit', () => {
          handleExit();
          resolve();
        });
    }).catch((error: unknown) => {
      logFailure(error);
      handleExit();
    });
    return startup;
  }

  function logFailure(error: unknown): void {
    logger.warn({ err: error }, 'sentence encoder worker failed');
  }

  async function getSimilarities(text: string): Promise<number[] | undefined> {
    void start();
    if (!isReady || pendingRequests.size >= MAX_PENDING_REQUEST_COUNT) {
      return undefined;
    }

    const request: EncoderRequest = { id: nextRequestId++, text };
    return new Promise(resolve => {
      const timer = setTimeout(() => {
        logger.warn({ timeoutMs }, 'sentence encoder timed out');
        resolve(undefined);
      }, timeoutMs);

      pendingRequests.set(request.id, similarities => {
        clearTimeout(timer);
        resolve(similarities);
      });
      worker?.postMessage(request);
    });
  }

  async function close(): Promise<void> {
    earliestStartTime = Infinity;
    await worker?.terminate();
  }

  return { start, getSimilarities, close };
}
