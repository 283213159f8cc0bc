import { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';

/** Frees the row locks of a process that froze or lost its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
/** How long after the statement timeout a silent connection counts as lost. */
const RESPONSE_MARGIN_MS = 5000;

export function createPool(config: Config, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    statement_timeout: config.STATEMENT_TIMEOUT_MS,
    query_timeout: config.STATEMENT_TIMEOUT_MS + RESPONSE_MARGIN_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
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
