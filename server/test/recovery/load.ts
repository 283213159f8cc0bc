import { setTimeout } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import {
  buyAndCancel,
  ConnectionLostError,
  createTraders,
  postRequest,
  withdrawFunds,
} from '../crash/workload.ts';

const RETRY_DELAY_MS = 100;
const SCENARIOS = [buyAndCancel, buyAndCancel, buyAndCancel, withdrawFunds];

/** Creates the clients through `server`. They spread their requests over `processes`. */
export async function createLoad(server) {
  const traders = await Promise.all(SCENARIOS.map(() => createTraders(server)));
  const acknowledged = { orderIds: [], withdrawalIds: [], itemIds: [] };
  const statusCounts = {};
  const controller = new AbortController();
  let isStopping = false;
  let clients = [];
  onTestFinished(() => controller.abort());

  /** Repeats a request, with its idempotency key, after no response or a 503. */
  async function sendUntilAnswered(processes, request) {
    while (!controller.signal.aborted) {
      const { url } = processes[Math.floor(Math.random() * processes.length)];
      const { status, result } = await postRequest(url, request).catch(
        error => {
          if (error instanceof ConnectionLostError) {
            return { status: 'none' };
          }

          throw error;
        },
      );
      statusCounts[status] = (statusCounts[status] ?? 0) + 1;

      if (status !== 'none' && status !== 503) {
        return result;
      }

      await setTimeout(RETRY_DELAY_MS);
    }
  }

  async function runClient(processes, createScenario) {
    while (!isStopping) {
      const scenario = createScenario();

      for (let step = scenario.next(); !step.done;) {
        const result = await sendUntilAnswered(processes, step.value);

        if (controller.signal.aborted) {
          return;
        }

        if (step.value.path === '/items') {
          acknowledged.itemIds.push(result.id);
        }

        step = scenario.next(result);
      }
    }
  }

  return {
    acknowledged,
    statusCounts,

    start(processes) {
      clients = SCENARIOS.map((scenario, index) =>
        runClient(processes, () => scenario(traders[index], acknowledged)),
      );
    },

    /** Resolves once every client has finished its scenario. */
    async stop() {
      isStopping = true;
      await Promise.all(clients);
    },
  };
}
