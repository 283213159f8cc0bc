import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  createDatabaseIfMissing,
  createTestDatabaseUrl,
  dropDatabase,
} from '../dev/databaseSetup.ts';
import {
  PRODUCTION_ENVIRONMENT,
  startSmtpServer,
} from './support/productionServer.ts';
import { useTestServer } from './support/testServer.ts';

// The test server provides a migrated database, and the list of dev routes.
const server = useTestServer();

/** Runs the production entry point with complete settings, apart from `overrides`. */
async function spawnMain(overrides = {}) {
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: {
      ...PRODUCTION_ENVIRONMENT,
      DATABASE_URL,
      MEDIA_DIRECTORY,
      SMTP_URL: await startSmtpServer(),
      ...overrides,
    },
  });
  const main = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
  };

  child.stdout.on('data', chunk => (main.output += chunk));
  child.stderr.on('data', chunk => (main.output += chunk));
  onTestFinished(async () => {
    child.kill();
    await main.exitCode;
  });

  return main;
}

function waitForOutput(main, pattern) {
  return vi.waitUntil(() => pattern.exec(main.output), { timeout: 50_000 });
}

/** Resolves with the URL that the production server listens on. */
async function startMain() {
  const [, url] = await waitForOutput(
    await spawnMain(),
    /listening at (http:[^"]+)/,
  );
  return url;
}

function listDevRoutes() {
  return Object.entries(server.app.swagger().paths)
    .filter(([path]) => path.startsWith('/dev/'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map(method => ({ method, path })),
    );
}

test('the production server has no dev route', async () => {
  const url = await startMain();
  const devRoutes = listDevRoutes();

  expect(devRoutes).toContainEqual({ method: 'get', path: '/dev/logins' });

  for (const { method, path } of devRoutes) {
    const response = await fetch(url + path, { method });
    expect((await response.json()).message, path).toBe(
      "We couldn't find that page.",
    );
  }
});

test('the production server creates no user', async () => {
  await startMain();

  expect((await server.context.pool.query('SELECT FROM users')).rowCount).toBe(
    0,
  );
});

test('a repeated SIGTERM does not cut the shutdown short', async () => {
  const main = await spawnMain({ SHUTDOWN_DELAY_MS: '3000' });
  await waitForOutput(main, /listening at/);
  main.child.kill('SIGTERM');
  await waitForOutput(main, /draining/);

  main.child.kill('SIGTERM');

  expect(await main.exitCode).toBe(0);
});

test('the production server refuses to start on an unmigrated database', async () => {
  const DATABASE_URL = createTestDatabaseUrl();
  await createDatabaseIfMissing(DATABASE_URL);
  onTestFinished(() => dropDatabase(DATABASE_URL));

  const main = await spawnMain({ DATABASE_URL });

  expect(await main.exitCode).toBe(1);
  expect(main.output).toContain('run npm run migrate');
});

test.for([
  ['URL_SIGNING_SECRET', undefined],
  ['URL_SIGNING_SECRET', 'too-short'],
  ['DATABASE_URL', undefined],
  ['SMTP_URL', undefined],
])(
  'the production server refuses to start when %s is %s',
  async ([name, value]) => {
    const main = await spawnMain({ [name]: value });

    expect(await main.exitCode).toBe(1);
    expect(main.output).toContain(name);
  },
);
