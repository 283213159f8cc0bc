import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildDevApp } from '../../dev/buildDevApp.ts';
import { createDevDependencies } from '../../dev/devDependencies.ts';
import { loadConfig } from '../../src/config.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';
import { findDifferences } from '../../src/reconciliation/findDifferences.ts';
import { stopServer } from '../../src/stopServer.ts';
import {
  findNonEmptyQueries,
  findViolatedInvariants,
  UNSETTLED_WORK,
} from '../support/moneyInvariants.ts';
import {
  PRODUCTION_ENVIRONMENT,
  startProductionServer,
  startSmtpServer,
} from '../support/productionServer.ts';
import { createLoad } from './load.ts';
import { startPostgresCluster } from './postgresCluster.ts';

const POLL_OPTIONS = { timeout: 40_000, interval: 200 };

/** `holdNextEmail` keeps a queued job in progress until its result is called. */
async function startMailServer() {
  const events = new EventEmitter();
  const url = await startSmtpServer(
    () =>
      new Promise(accept => {
        if (!events.emit('email', accept)) {
          accept();
        }
      }),
  );

  return { url, holdNextEmail: async () => (await once(events, 'email'))[0] };
}

async function startSystem() {
  const cluster = await startPostgresCluster();
  const mailServer = await startMailServer();
  const env = {
    ...PRODUCTION_ENVIRONMENT,
    DATABASE_URL: cluster.databaseUrl,
    MEDIA_DIRECTORY: join(cluster.directory, 'media'),
    SMTP_URL: mailServer.url,
    PROVIDER_MODULE: 'test/recovery/providerModule.ts',
    REQUESTS_PER_MINUTE: '1000000',
  };
  const startProcess = () =>
    startProductionServer(['--import', 'tsx', 'src/main.ts'], { env });
  await migrateDatabase(cluster.databaseUrl);

  // This instance creates the users and checks the result. It runs no job.
  const observer = await buildDevApp(
    createDevDependencies(loadConfig({ ...env, LOG_LEVEL: 'silent' })),
  );
  onTestFinished(() => stopServer(observer.app, observer.context));

  const [load, ...processes] = await Promise.all([
    createLoad(observer),
    startProcess(),
    startProcess(),
  ]);

  return { cluster, mailServer, observer, load, processes, startProcess };
}

function waitForOrders({ acknowledged: { orderIds } }) {
  const expectedCount = orderIds.length + 10;
  return vi.waitUntil(() => orderIds.length >= expectedCount, POLL_OPTIONS);
}

function getReadinessStatuses(processes) {
  return Promise.all(
    processes.map(async ({ url }) => (await fetch(`${url}/health`)).status),
  );
}

async function findMissingIds(pool, table, ids) {
  const { rows } = await pool.query(
    `SELECT unnest($1::bigint[]) AS id EXCEPT SELECT id FROM ${table}`,
    [ids],
  );

  return rows;
}

test('two servers under load recover from a killed process and a database crash', async () => {
  const { cluster, mailServer, observer, load, processes, startProcess } =
    await startSystem();
  const { pool } = observer.context;
  load.start(processes);
  await waitForOrders(load);

  processes[0].child.kill('SIGKILL');
  await waitForOrders(load);
  processes[0] = await startProcess();

  const acceptEmail = await mailServer.holdNextEmail();
  await cluster.crash();
  acceptEmail();
  await vi.waitUntil(() => load.statusCounts[503] >= 40, POLL_OPTIONS);
  expect(await getReadinessStatuses(processes)).toEqual([503, 503]);

  await cluster.start();
  await waitForOrders(load);
  const acceptLaterEmail = await mailServer.holdNextEmail();
  acceptLaterEmail();
  await load.stop();

  const { checkouts, refunds, withdrawals } = UNSETTLED_WORK;
  await expect
    .poll(
      () => findNonEmptyQueries(pool, { checkouts, refunds, withdrawals }),
      POLL_OPTIONS,
    )
    .toEqual([]);

  const { itemIds, orderIds, withdrawalIds } = load.acknowledged;
  console.log('Responses by status:', load.statusCounts);
  expect(await getReadinessStatuses(processes)).toEqual([200, 200]);
  expect(load.statusCounts).not.toHaveProperty('500');
  expect(withdrawalIds).not.toEqual([]);
  expect(await findMissingIds(pool, 'items', itemIds)).toEqual([]);
  expect(await findMissingIds(pool, 'orders', orderIds)).toEqual([]);
  expect(await findMissingIds(pool, 'withdrawals', withdrawalIds)).toEqual([]);
  expect(await findViolatedInvariants(pool)).toEqual([]);
  expect(await findDifferences(observer.context)).toEqual([]);
});
