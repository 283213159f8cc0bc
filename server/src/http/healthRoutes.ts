import { Type } from 'typebox';
import type { Context } from '../context.ts';
import type { App } from '../module.ts';
import { createUnavailableError } from './errors.ts';

declare module 'fastify' {
  interface FastifyInstance {
    /** True from the shutdown signal on. */
    isDraining: boolean;
  }
}

const PROBE_OPTIONS = {
  config: { access: 'public', rateLimit: false },
  logLevel: 'error',
} as const;

const StatusSchema = Type.Object({ status: Type.String() });

export function registerHealthRoutes(app: App, context: Context): void {
  app.decorate('isDraining', false);

  app.get(
    '/health',
    {
      ...PROBE_OPTIONS,
      schema: { operationId: 'getHealth', response: { 200: StatusSchema } },
    },
    async () => {
      if (app.isDraining) {
        throw createUnavailableError();
      }

      await context.pool.query('SELECT 1');
      return { status: 'ok' };
    },
  );

  // Liveness ignores the database, because restarting this process cannot repair it.
  app.get(
    '/health/live',
    {
      ...PROBE_OPTIONS,
      schema: { hide: true, response: { 200: StatusSchema } },
    },
    async () => ({ status: 'ok' }),
  );
}
