import closeWithGrace from 'close-with-grace';
import { Registry } from 'prom-client';
import { buildApp } from './app.ts';
import { loadConfig } from './config.ts';
import { assertMigrated } from './database/migrateDatabase.ts';
import { createPool } from './database/pool.ts';
import { isUnavailabilityError } from './database/unavailability.ts';
import {
  registerLoadShedding,
  waitUntilNotOverloaded,
} from './http/loadShedding.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import { createLogger } from './logger.ts';
import { registerMetrics, startMetricsServer } from './metrics.ts';
import { MODULES } from './modules/index.ts';
import { systemClock } from './providers/Clock.ts';
import { createMediaStorage } from './providers/createMediaStorage.ts';
import { createQueryInterpreter } from './providers/interpreter/createQueryInterpreter.ts';
import { createMediaMtxProvider } from './providers/mediaMtxProvider.ts';
import { loadOperatorProviders } from './providers/operatorProviders.ts';
import { createSmtpMailer } from './providers/smtpMailer.ts';
import { drainServer, stopServer } from './stopServer.ts';

/** The time for requests and jobs in progress, after which the process exits with 1. */
const STOP_TIMEOUT_MS = 20_000;

const config = loadConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config, logger);
await assertMigrated(pool);

const registry = new Registry();
const dependencies = {
  config,
  logger,
  pool,
  clock: systemClock,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  mediaStorage: await createMediaStorage(config),
  queryInterpreter: createQueryInterpreter(logger),
  providers: await loadOperatorProviders(config.PROVIDER_MODULE),
  streamProvider: createMediaMtxProvider(config),
};
const { app, context } = await buildApp(dependencies, async root => {
  registerMetrics(root, pool, registry);
  await registerLoadShedding(root, config.MAX_EVENT_LOOP_DELAY_MS);
});
const metricsServer = await startMetricsServer(context, registry);
const jobRunner = await startJobRunner(context, MODULES);

// graphile-worker does not await the statement that records a job's outcome,
// so a job that ends during a database outage would end the process.
process.on('unhandledRejection', reason => {
  if (!(reason instanceof Error && isUnavailabilityError(reason))) {
    throw reason;
  }

  logger.error(reason, 'a background statement failed');
});

const shutdown = closeWithGrace(
  {
    logger,
    delay: config.SHUTDOWN_DELAY_MS + STOP_TIMEOUT_MS,
    skip: ['unhandledRejection', 'SIGTERM'],
  },
  async ({ err: error }) => {
    if (error) {
      logger.fatal(error);
    } else {
      logger.info('draining');
      await drainServer(app, config.SHUTDOWN_DELAY_MS);
    }

    await stopServer(app, context, jobRunner);
    metricsServer.close();
  },
);

// A supervisor that signals the process group delivers SIGTERM twice, once through npm,
// and closeWithGrace would exit at the second.
process.on('SIGTERM', () => logger.info('received SIGTERM'));
process.once('SIGTERM', shutdown.close);

// Compiling the route schemas blocks the event loop, which would shed the first requests.
await app.ready();
await waitUntilNotOverloaded(app);
await app.listen({ host: config.HOST, port: config.PORT });
