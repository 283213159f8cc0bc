import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { type Config, loadConfig } from '../src/config.ts';

const TEMPORARY_DIRECTORY = fileURLToPath(new URL('../tmp', import.meta.url));

export const DEFAULT_DATABASE_URL = 'postgresql://localhost:5432/rehang_dev';

/** Fills in every setting that production requires of the operator. */
export function loadDevConfig(environment: NodeJS.ProcessEnv): Config {
  return loadConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 4000}`,
    LOG_LEVEL: 'warn',
    URL_SIGNING_SECRET: 'development-only-url-signing-secret',
    MEDIA_DIRECTORY: join(TEMPORARY_DIRECTORY, 'media'),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Rehang <hello@rehang.example>',
    REQUESTS_PER_MINUTE: '10000000',
    AUTH_ATTEMPTS_PER_ADDRESS: '10000000',
    ...environment,
  });
}
