import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { executeStatement, sql } from '../src/database/query.ts';
import { getUserId } from '../src/http/session.ts';
import { startJobRunner } from '../src/jobs/jobRunner.ts';
import { MODULES } from '../src/modules/index.ts';
import { createQueryInterpreter } from '../src/providers/interpreter/createQueryInterpreter.ts';
import { stopServer } from '../src/stopServer.ts';
import { buildDevApp } from './buildDevApp.ts';
import {
  createDatabaseIfMissing,
  createTestDatabaseUrl,
  dropDatabase,
} from './databaseSetup.ts';
import { loadDevConfig } from './devConfig.ts';
import { createDevDependencies } from './devDependencies.ts';
import { resetDevContext } from './resetDevContext.ts';

// The server of one Playwright worker, on a throwaway database.
const config = loadDevConfig({
  ...process.env,
  DATABASE_URL: createTestDatabaseUrl(),
  MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'rehang-media-')),
});

await createDatabaseIfMissing(config.DATABASE_URL);
await migrateDatabase(config.DATABASE_URL);

const dependencies = createDevDependencies(config);
const { app, context } = await buildDevApp({
  ...dependencies,
  queryInterpreter: createQueryInterpreter(dependencies.logger),
});
let jobRunner = await startJobRunner(context, MODULES);

app.post('/dev/reset', { config: { access: 'public' } }, async () => {
  await jobRunner.stop();
  await resetDevContext(context);
  jobRunner = await startJobRunner(context, MODULES);

  return {};
});

app.post('/dev/moderators', async request => {
  await executeStatement(
    context.pool,
    sql`UPDATE users SET role = 'moderator' WHERE id = ${getUserId(request)}`,
  );
  return {};
});

await app.listen({ host: config.HOST, port: config.PORT });
process.send?.('ready');

closeWithGrace(async () => {
  await stopServer(app, context, jobRunner);
  await dropDatabase(config.DATABASE_URL);
  await rm(config.MEDIA_DIRECTORY, { recursive: true });
});
