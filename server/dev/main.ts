import closeWithGrace from 'close-with-grace';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { startJobRunner } from '../src/jobs/jobRunner.ts';
import { MODULES } from '../src/modules/index.ts';
import { createQueryInterpreter } from '../src/providers/interpreter/createQueryInterpreter.ts';
import { stopServer } from '../src/stopServer.ts';
import { buildDevApp } from './buildDevApp.ts';
import { createDatabaseIfMissing } from './databaseSetup.ts';
import { loadDevConfig } from './devConfig.ts';
import { createDevDependencies } from './devDependencies.ts';
import { seedDemoDataOnce } from './seed/seedDemoData.ts';

function exitWithMessage(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

const config = loadDevConfig(process.env);

await createDatabaseIfMissing(config.DATABASE_URL).catch(exitWithMessage);
await migrateDatabase(config.DATABASE_URL);

const dependencies = createDevDependencies(config);
const { app, context } = await buildDevApp({
  ...dependencies,
  queryInterpreter: createQueryInterpreter(dependencies.logger),
});

if (process.env.SEED_DEMO_DATA !== 'false') {
  await seedDemoDataOnce({ app, context }, process.env.SEED_PHOTO_DIRECTORY);
}

context.mailer.onEmail = ({ to, subject }) =>
  console.log(`Email to ${to}: ${subject}`);

await app
  .listen({ host: config.HOST, port: config.PORT })
  .catch((error: Error) => {
    exitWithMessage(
      new Error(
        `Cannot listen on port ${config.PORT} (${error.message}). Set PORT to a free one.`,
      ),
    );
  });

const jobRunner = await startJobRunner(context, MODULES);
console.log(`API listening on ${config.PUBLIC_URL}`);

closeWithGrace(async ({ err: error }) => {
  if (error) {
    console.error(error);
  }

  await stopServer(app, context, jobRunner);
});
