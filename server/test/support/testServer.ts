import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Duration, milliseconds } from 'date-fns';
import {
  afterAll,
  beforeAll,
  beforeEach,
  inject,
  onTestFinished,
} from 'vitest';
import { type ApiClient, createApiClient } from '../../dev/apiClient.ts';
import { buildDevApp, type DevApp } from '../../dev/buildDevApp.ts';
import {
  createTestDatabaseUrl,
  dropDatabase,
  executeAdminStatement,
  getDatabaseIdentifier,
} from '../../dev/databaseSetup.ts';
import { loadDevConfig } from '../../dev/devConfig.ts';
import { createDevDependencies } from '../../dev/devDependencies.ts';
import { resetDevContext } from '../../dev/resetDevContext.ts';
import { runDueJobs } from '../../src/jobs/jobRunner.ts';
import { MODULES } from '../../src/modules/index.ts';
import { stopServer } from '../../src/stopServer.ts';

export interface TestServer extends DevApp {
  /** The loopback address that the server listens on. */
  url: string;
  /** A signed-out client. */
  guest: ApiClient;
  runJobs(): Promise<void>;
  /** Advances the clock, and then runs the due jobs. */
  advanceClock(duration: Duration): Promise<void>;
}

async function startServer(config, overrides): Promise<TestServer> {
  const { app, context } = await buildDevApp({
    ...createDevDependencies(config),
    ...overrides,
  });
  const runJobs = () => runDueJobs(context, MODULES);

  return {
    app,
    context,
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    guest: createApiClient(app),
    runJobs,
    async advanceClock(duration) {
      context.clock.offsetMs += milliseconds(duration);
      await runJobs();
    },
  };
}

/** Gives the calling test file a server on its own database, emptied before each test. */
export function useTestServer({
  environment = {},
  dependencies = {},
} = {}): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    const databaseUrl = createTestDatabaseUrl();
    const template = getDatabaseIdentifier(inject('templateDatabaseUrl'));
    await executeAdminStatement(
      databaseUrl,
      `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)} TEMPLATE ${template}`,
    );

    const config = loadDevConfig({
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '8',
      MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'rehang-media-')),
      LOG_LEVEL: 'error',
      ...environment,
    });
    Object.assign(server, await startServer(config, dependencies));
  });

  beforeEach(() => resetDevContext(server.context));

  afterAll(async () => {
    const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
    await stopServer(server.app, server.context);
    await dropDatabase(DATABASE_URL);
    await rm(MEDIA_DIRECTORY, { recursive: true });
  });

  return server;
}

/** Starts another instance on the same database and clock, until the test ends. */
export async function startSecondServer(server: TestServer, dependencies = {}) {
  const secondServer = await startServer(server.context.config, dependencies);
  secondServer.context.clock.now = () => server.context.clock.now();
  onTestFinished(() => stopServer(secondServer.app, secondServer.context));

  return secondServer;
}
