import { Type } from 'typebox';
import { runDueJobs } from '../../src/jobs/jobRunner.ts';
import type { App } from '../../src/module.ts';
import { MODULES } from '../../src/modules/index.ts';
import type { DevContext } from '../devDependencies.ts';
import { updateDevState } from '../devState.ts';
import { DEMO_MEMBERS, DEMO_PASSWORD } from '../seed/members.ts';

const config = { access: 'public' } as const;

export function registerControlRoutes(app: App, context: DevContext): void {
  app.get('/dev/logins', { config }, () =>
    DEMO_MEMBERS.map(({ username, role }) => ({
      username,
      role,
      password: DEMO_PASSWORD,
    })),
  );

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
