import { reportDifferences } from '../src/reconciliation/reportDifferences.ts';
import { createDatabaseIfMissing } from './databaseSetup.ts';
import { loadDevConfig } from './devConfig.ts';
import { createDevDependencies } from './devDependencies.ts';
import { loadDevState } from './devState.ts';

const dependencies = createDevDependencies(loadDevConfig(process.env));
const { config, pool, clock } = dependencies;

await createDatabaseIfMissing(config.DATABASE_URL);
clock.offsetMs = (await loadDevState(pool)).clockOffsetMs;
process.exitCode = await reportDifferences(dependencies);
await pool.end();
