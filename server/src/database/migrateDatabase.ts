import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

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

function logMigrationError(message: string): void {
  // node-pg-migrate reports each sequence number as a missing timestamp.
  if (!message.startsWith("Can't determine timestamp")) {
    console.error(message);
  }
}
