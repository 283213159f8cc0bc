import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { type Database, queryRow, queryRows, sql } from './query.ts';

const MIGRATION_DIRECTORY = new URL('../../migrations', import.meta.url);

/** Applies the pending migrations of our schema and of the job queue's. */
export async function migrateDatabase(
  databaseUrl: string,
  logProgress: (message: string) => void = () => {},
): Promise<void> {
  await runMigrations({ connectionString: databaseUrl });
  await runner({
    databaseUrl,
    dir: fileURLToPath(MIGRATION_DIRECTORY),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    logger: { info: logProgress, warn: console.warn, error: logMigrationError },
  });
}

async function selectAppliedMigrationNames(
  database: Database,
): Promise<string[]> {
  const { hasTable } = await queryRow<{ hasTable: boolean }>(
    database,
    sql`SELECT to_regclass('migrations') IS NOT NULL AS has_table`,
  );
  const rows = hasTable
    ? await queryRows<{ name: string }>(
        database,
        sql`SELECT name FROM migrations`,
      )
    : [];

  return rows.map(row => row.name);
}

/** Accepts a database that is ahead of the code, as it is during a release. */
export async function assertMigrated(database: Database): Promise<void> {
  const appliedNames = await selectAppliedMigrationNames(database);
  const pendingName = (await readdir(MIGRATION_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'))
    .find(name => !appliedNames.includes(name));

  if (pendingName) {
    throw new Error(`migration ${pendingName} is pending; run npm run migrate`);
  }
}

function logMigrationError(message: string): void {
  // node-pg-migrate reports each sequence number as a missing timestamp.
  if (!message.startsWith("Can't determine timestamp")) {
    console.error(message);
  }
}
