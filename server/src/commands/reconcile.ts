import { loadConfig } from '../config.ts';
import { createPool } from '../database/pool.ts';
import { createLogger } from '../logger.ts';
import { systemClock } from '../providers/Clock.ts';
import { loadOperatorProviders } from '../providers/operatorProviders.ts';
import { reportDifferences } from '../reconciliation/reportDifferences.ts';

if (!process.env.PROVIDER_MODULE) {
  console.error(
    'PROVIDER_MODULE is not set. For the dev database, run npm run reconcile:dev.',
  );
  process.exit(2);
}

const config = loadConfig(process.env);
const pool = createPool(config, createLogger(config.LOG_LEVEL));
const providers = await loadOperatorProviders(config.PROVIDER_MODULE);

process.exitCode = await reportDifferences({
  pool,
  providers,
  clock: systemClock,
});
await pool.end();
