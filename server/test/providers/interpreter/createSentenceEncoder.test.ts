import { Worker } from 'node:worker_threads';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSentenceEncoder } from '../../../src/providers/interpreter/createSentenceEncoder.ts';

/** Starts an encoder whose worker runs `requestHandlerSource` for each request. */
async function startEncoder(requestHandlerSource, timeoutMs = 60_000) {
  const logger = { warn: vi.fn() };
  const source = `
    const { parentPort } = require('node:worker_threads');
    parentPort.on('message', ({ id }) => { ${requestHandlerSource} });
    parentPort.postMessage({ type: 'ready' });`;
  const createWorker = vi.fn(() => new Worker(source, { eval: true }));
  const encoder = createSentenceEncoder(logger, { timeoutMs, createWorker });

  onTestFinished(() => encoder.close());
  await encoder.start();
  return { encoder, logger, createWorker };
}

test("returns the worker's similarities", async () => {
  const { encoder } = await startEncoder(
    "parentPort.postMessage({ type: 'similarities', id, similarities: [0.5] })",
  );

  expect(await encoder.getSimilarities('warm')).toEqual([0.5]);
});

test('returns undefined after the timeout', async () => {
  const { encoder } = await startEncoder('', 10);

  expect(await encoder.getSimilarities('warm')).toBeUndefined();
});

test('returns undefined when the worker fails', async () => {
  const { encoder } = await startEncoder("throw new Error('out of memory')");

  expect(await encoder.getSimilarities('warm')).toBeUndefined();
});

test('logs a worker failure', async () => {
  const { encoder, logger } = await startEncoder(
    "throw new Error('out of memory')",
  );

  await encoder.getSimilarities('warm');

  expect(logger.warn).toHaveBeenCalledOnce();
});

test('does not restart a failed worker at once', async () => {
  const { encoder, createWorker } = await startEncoder(
    "throw new Error('out of memory')",
  );

  await encoder.getSimilarities('warm');
  await encoder.getSimilarities('cosy');

  expect(createWorker).toHaveBeenCalledOnce();
});

test('closing resolves a pending request', async () => {
  const { encoder } = await startEncoder('');
  const similarities = encoder.getSimilarities('warm');

  await encoder.close();

  expect(await similarities).toBeUndefined();
});
