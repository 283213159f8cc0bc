import { expect, test, vi } from 'vitest';
import {
  registerLoadShedding,
  waitUntilNotOverloaded,
} from '../../src/http/loadShedding.ts';
import { startApp } from '../support/apps.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function startOverloadedApp() {
  const instance = await startApp(server, {
    registerHooks: app => registerLoadShedding(app, 20),
  });
  const blocker = new Int32Array(new SharedArrayBuffer(4));

  await vi.waitUntil(
    () => {
      if (instance.app.isUnderPressure()) {
        return true;
      }

      // Blocks the event loop without using the processor.
      Atomics.wait(blocker, 0, 0, 200);
    },
    { timeout: 20_000, interval: 1 },
  );

  return instance;
}

test('an overloaded server refuses a request before authenticating it', async () => {
  const { guest } = await startOverloadedApp();

  expect(await guest.get('/wallet')).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable' },
  });
});

test('an overloaded server answers probes', async () => {
  const { guest } = await startOverloadedApp();

  expect((await guest.get('/health')).status).toBe(200);
});

test('a request is served after waitUntilNotOverloaded', async () => {
  const { app, guest } = await startOverloadedApp();

  await waitUntilNotOverloaded(app);

  expect((await guest.get('/listing-options')).status).toBe(200);
});
