import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.ts';
import { loadConfig } from './config.ts';
import { createPool } from './database/pool.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import { createLogger } from './logger.ts';
import { MODULES } from './modules/index.ts';
import { systemClock } from './providers/Clock.ts';
import { createDiskStorage } from './providers/diskStorage.ts';
import { createQueryInterpreter } from './providers/interpreter/createQueryInterpreter.ts';
import { createMediaMtxProvider } from './providers/mediaMtxProvider.ts';
import { loadOperatorProviders } from './providers/operatorProviders.ts';
import { createSmtpMailer } from './providers/smtpMailer.ts';
import { stopServer } from './stopServer.ts';

const config = loadConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const { app, context } = await buildApp({
  config,
  logger,
  pool: createPool(config, logger),
  clock: systemClock,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  mediaStorage: createDiskStorage(config.MEDIA_DIRECTORY),
  queryInterpreter: createQueryInterpreter(logger),
  providers: await loadOperatorProviders(config.PROVIDER_MODULE),
  streamProvider: createMediaMtxProvider(config),
});
const jobRunner = await startJobRunner(context, MODULES);

await app.listen({ host: config.HOST, port: config.PORT });

closeWithGrace({ logger }, async ({ err: error }) => {
  if (error) {
    logger.fatal(error);
  }

  await stopServer(app, context, jobRunner);
});
