import { Registry } from 'prom-client';
import { expect, onTestFinished, test } from 'vitest';
import { registerMetrics, startMetricsServer } from '../src/metrics.ts';
import { startApp } from './support/apps.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();

async function startAppWithMetrics() {
  const registry = new Registry();
  const { context, guest } = await startApp(server, {
    settings: { METRICS_PORT: 0 },
    registerHooks: async app =>
      registerMetrics(app, server.context.pool, registry),
  });
  const metricsServer = await startMetricsServer(context, registry);
  onTestFinished(() => metricsServer.close());

  return { guest, ...metricsServer.address() };
}

test('a request is counted under its route pattern', async () => {
  const { guest, port } = await startAppWithMetrics();

  await guest.get('/orders/42');
  const response = await fetch(`http://127.0.0.1:${port}/metrics`);

  expect(await response.text()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/orders/:id",status="401"} 1',
  );
});

test('metrics listen on loopback by default', async () => {
  expect((await startAppWithMetrics()).address).toBe('127.0.0.1');
});

test('the public port has no metrics', async () => {
  const { guest } = await startAppWithMetrics();

  expect((await guest.get('/metrics')).status).toBe(404);
});
