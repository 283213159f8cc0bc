import { rm } from 'node:fs/promises';
import { dropDatabase } from './databaseSetup.ts';
import { DEFAULT_DATABASE_URL } from './devConfig.ts';

// The dev server on a database of its own. Each run seeds anew, because demo orders pass their deadlines.
const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
databaseUrl.pathname = '/rehang_screenshots';

process.env.DATABASE_URL = databaseUrl.href;
process.env.MEDIA_DIRECTORY = 'tmp/screenshot-media';

await dropDatabase(process.env.DATABASE_URL);
await rm(process.env.MEDIA_DIRECTORY, { recursive: true, force: true });
await import('./main.ts');
