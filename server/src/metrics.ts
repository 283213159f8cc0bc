import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Pool } from 'pg';
import {
  collectDefaultMetrics,
  Gauge,
  Histogram,
  type Registry,
} from 'prom-client';
import type { Context } from './context.ts';
import type { App } from './module.ts';

function registerRequestMetrics(app: App, registry: Registry): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from receiving a request to sending its response.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  app.addHook('onResponse', async (request, reply) => {
    // The route's pattern, unlike the URL, has a bounded number of values.
    const route = request.routeOptions.url ?? 'unmatched';

    durations.observe(
      { method: request.method, route, status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
  });
}

export function registerMetrics(
  app: App,
  pool: Pool,
  registry: Registry,
): void {
  function addGauge(name: string, help: string, getValue: () => number): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      collect() {
        this.set(getValue());
      },
    });
  }

  collectDefaultMetrics({ register: registry });
  registerRequestMetrics(app, registry);
  addGauge(
    'database_connections_in_use',
    'Pooled connections that are checked out.',
    () => pool.totalCount - pool.idleCount,
  );
  addGauge(
    'database_waiting_requests',
    'Callers that wait for a pooled connection.',
    () => pool.waitingCount,
  );
  addGauge(
    'websocket_connections',
    'Open WebSockets.',
    () => app.websocketServer.clients.size,
  );
}

/** Serves the metrics on their own port, which has no authentication. */
export async function startMetricsServer(
  { config, logger }: Pick<Context, 'config' | 'logger'>,
  registry: Registry,
): Promise<Server> {
  const server = createServer((request, response) => {
    if (request.url !== '/metrics') {
      response.writeHead(404).end();
      return;
    }

    registry.metrics().then(
      text =>
        response.setHeader('content-type', registry.contentType).end(text),
      (error: unknown) => {
        logger.error(error, 'collecting metrics failed');
        response.writeHead(500).end();
      },
    );
  });

  await once(
    server.listen(config.METRICS_PORT, config.METRICS_HOST),
    'listening',
  );
  logger.info({ address: server.address() }, 'serving metrics');

  return server;
}
