import { Type } from 'typebox';
import { queryRows, sql } from '../../src/database/query.ts';
import { runDueJobs } from '../../src/jobs/jobRunner.ts';
import type { App } from '../../src/module.ts';
import { MODULES } from '../../src/modules/index.ts';
import type { DevContext } from '../devDependencies.ts';
import { updateDevState } from '../devState.ts';
import { DEMO_MEMBERS, DEMO_PASSWORD } from '../seed/members.ts';

const config = { access: 'public' } as const;

export function registerControlRoutes(app: App, context: DevContext): void {
  app.get('/dev/logins', { config }, async () => {
    const usernames = DEMO_MEMBERS.map(({ username }) => username);
    const members = await queryRows<{ username: string; role: string }>(
      context.pool,
      sql`SELECT username, role FROM users WHERE username = ANY(${usernames}) ORDER BY id`,
    );

    return members.map(member => ({ ...member, password: DEMO_PASSWORD }));
  });

  app.get('/dev/emails', { config }, () => context.mailer.outbox);

  app.get('/dev/clock', { config }, () => ({ now: context.clock.now() }));

  app.post(
    '/dev/clock/advance',
    {
      config,
      schema: {
        body: Type.Object({ durationSeconds: Type.Number({ minimum: 0 }) }),
      },
    },
    async request => {
      context.clock.offsetMs += request.body.durationSeconds * 1000;
      await updateDevState(context.pool, {
        clockOffsetMs: context.clock.offsetMs,
      });
      await runDueJobs(context, MODULES);

      return { now: context.clock.now() };
    },
  );
}
