import { Client } from 'pg';
import { executeStatement, sql } from '../database/query.ts';

const databaseUrl = process.env.DATABASE_URL;
const username = process.argv[2]?.trim().toLowerCase();

if (!databaseUrl || !username) {
  console.error(
    'Usage: DATABASE_URL=<url> npm run grant-moderator -- <username>',
  );
  process.exit(2);
}

const client = new Client({ connectionString: databaseUrl });

await client.connect().catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Cannot connect to PostgreSQL (${error.message || error.code}). Set DATABASE_URL to postgresql://USER:PASSWORD@HOST:5432/DATABASE.`,
  );
  process.exit(1);
});

const updatedCount = await executeStatement(
  client,
  sql`UPDATE users SET role = 'moderator' WHERE username = ${username} AND deleted_at IS NULL`,
);
await client.end();

if (updatedCount === 0) {
  console.error(`No account has the username ${username}.`);
  process.exit(1);
}

console.log(`${username} is now a moderator.`);
