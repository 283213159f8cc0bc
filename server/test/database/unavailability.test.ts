import { expect, onTestFinished, test } from 'vitest';
import { createPool } from '../../src/database/pool.ts';
import { isUnavailabilityError } from '../../src/database/unavailability.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function getQueryError(statement: string, settings = {}) {
  const { config, logger } = server.context;
  const pool = createPool({ ...config, ...settings }, logger);
  onTestFinished(() => pool.end());

  return pool.query(statement).catch(error => error);
}

test('a statement past STATEMENT_TIMEOUT_MS counts as unavailability', async () => {
  const error = await getQueryError('SELECT pg_sleep(30)', {
    STATEMENT_TIMEOUT_MS: 200,
  });

  expect(isUnavailabilityError(error)).toBe(true);
});

test('a terminated connection counts as unavailability', async () => {
  const error = await getQueryError(
    'SELECT pg_terminate_backend(pg_backend_pid())',
  );

  expect(isUnavailabilityError(error)).toBe(true);
});

test('an invalid statement does not count as unavailability', async () => {
  expect(isUnavailabilityError(await getQueryError('SELECT 1/0'))).toBe(false);
});
