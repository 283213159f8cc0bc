import { Type } from 'typebox';
import type { Context } from '../context.ts';
import type { App } from '../module.ts';

export function registerHealthRoute(app: App, context: Context): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getHealth',
        response: { 200: Type.Object({ status: Type.String() }) },
      },
    },
    async () => {
      await context.pool.query('SELECT 1');
      return { status: 'ok' };
    },
  );
}
