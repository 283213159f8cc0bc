import { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';

export function createPool(config: Config, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 10_000,
    // JIT compilation takes longer than any of our queries runs.
    options: '-c jit=off',
  });

  function logConnectionError(error: Error): void {
    logger.warn(error, 'database connection failed');
  }

  // Without these listeners, a lost connection ends the process.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return pool;
}
