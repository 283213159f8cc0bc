import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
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

/** Resolves with the URL that the production server listens on. */
async function startMain() {
  const main = await spawnMain();
  return vi.waitUntil(
    () => /listening at (http:[^"]+)/.exec(main.output)?.[1],
    { timeout: 50_000 },
  );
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
