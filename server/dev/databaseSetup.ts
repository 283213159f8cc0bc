import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, DatabaseError, defaults, escapeIdentifier } from 'pg';
import { DEFAULT_DATABASE_URL } from './devConfig.ts';

const UNDEFINED_DATABASE = '3D000';

// As psql does; pg reads $USER alone, which containers and CI often lack.
defaults.user = userInfo().username;

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseIdentifier(databaseUrl: string): string {
  return escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function executeOnce(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });

  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the `postgres` database of the server at `databaseUrl`. */
export function executeAdminStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  return executeOnce(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

function describeFailure(
  databaseUrl: string,
  error: NodeJS.ErrnoException,
): string {
  const { host } = new URL(databaseUrl);
  const isRefusal =
    error instanceof DatabaseError || error.message.startsWith('SASL');

  return isRefusal
    ? `PostgreSQL at ${host} refused the login (${error.message}). Set DATABASE_URL to postgresql://USER:PASSWORD@${host}/rehang_dev for a user who can create databases.`
    : `Cannot reach PostgreSQL at ${host} (${error.code ?? error.message}). Start it, or set DATABASE_URL to its address.`;
}

/** Rejects with a one-line message that says what to do. */
export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    throw new Error(
      'DATABASE_URL is not a URL. Use postgresql://USER:PASSWORD@HOST:5432/rehang_dev.',
    );
  }

  await executeOnce(databaseUrl, 'SELECT 1')
    .catch((error: unknown) => {
      if (error instanceof DatabaseError && error.code === UNDEFINED_DATABASE) {
        const statement = `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)}`;
        return executeAdminStatement(databaseUrl, statement);
      }

      throw error;
    })
    .catch((error: NodeJS.ErrnoException) => {
      throw new Error(describeFailure(databaseUrl, error), { cause: error });
    });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`;
  return executeAdminStatement(databaseUrl, statement);
}

/** Names a throwaway database on the PostgreSQL server of `DATABASE_URL`. */
export function createTestDatabaseUrl(): string {
  return replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `rehang_test_${randomBytes(6).toString('hex')}`,
  );
}
