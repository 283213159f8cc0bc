import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { buildDevApp } from '../../dev/buildDevApp.ts';
import { loadDevConfig } from '../../dev/devConfig.ts';
import { createDevDependencies } from '../../dev/devDependencies.ts';
import { checkoutModule } from '../../src/modules/checkout/index.ts';
import { ordersModule } from '../../src/modules/orders/index.ts';
import { withdrawalsModule } from '../../src/modules/withdrawals/index.ts';

// The process that the crash test kills. It starts as a standby, and runs the
// money jobs, far more often than in production, once the parent activates it.

const JOB_INTERVAL_MS = 100;

process.on('disconnect', () => process.exit(1));

const { app, context } = await buildDevApp(
  createDevDependencies(loadDevConfig(process.env)),
);
const url = await app.listen({ host: '127.0.0.1', port: 0 });

process.send?.({ url });
const [activation] = await once(process, 'message');
context.clock.offsetMs = activation.clockOffsetMs;
context.providers.setWebhookMode(activation.webhookMode);

// The fakes share the pool, so each release is the end of a statement, of a
// transaction or of a provider's effect. Unlike a timer, counting them reaches
// the same kill points on a fast machine and on a slow one.
let releaseCount = 0;
context.pool.on('release', () => {
  if (++releaseCount === activation.killPoint) {
    process.kill(process.pid, 'SIGKILL');
  }
});
process.send?.('active');

for (const module of [checkoutModule, ordersModule, withdrawalsModule]) {
  void repeatJobs(module.recurringJobs ?? []);
}

async function repeatJobs(jobs) {
  while (process.connected) {
    for (const runJob of jobs) {
      await runJob(context);
    }

    await setTimeout(JOB_INTERVAL_MS);
  }
}
