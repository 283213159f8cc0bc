import { rm } from 'node:fs/promises';
import { dropDatabase, replaceDatabaseName } from './databaseSetup.ts';
import { loadDevConfig } from './devConfig.ts';

// The dev server on a database of its own. Each run seeds anew, because demo orders pass their deadlines.
const { DATABASE_URL, PORT } = loadDevConfig(process.env);
const name = `rehang_screenshots_${PORT}`;

process.env.DATABASE_URL = replaceDatabaseName(DATABASE_URL, name);
process.env.MEDIA_DIRECTORY = `tmp/${name}`;

await dropDatabase(process.env.DATABASE_URL);
await rm(process.env.MEDIA_DIRECTORY, { recursive: true, force: true });
await import('./main.ts');
