import { randomBytes } from 'node:crypto';
import { replaceDatabaseName } from '../../dev/databaseSetup.ts';
import { DEFAULT_DATABASE_URL } from '../../dev/devConfig.ts';

/** Names a throwaway database on the PostgreSQL server of `DATABASE_URL`. */
export function createTestDatabaseUrl() {
  return replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `rehang_test_${randomBytes(6).toString('hex')}`,
  );
}
