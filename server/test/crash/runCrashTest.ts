import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { milliseconds } from 'date-fns';
import { buildDevApp } from '../../dev/buildDevApp.ts';
import {
  createDatabaseIfMissing,
  createTestDatabaseUrl,
  dropDatabase,
} from '../../dev/databaseSetup.ts';
import { loadDevConfig } from '../../dev/devConfig.ts';
import { createDevDependencies } from '../../dev/devDependencies.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';
import { runDueJobs } from '../../src/jobs/jobRunner.ts';
import { MODULES } from '../../src/modules/index.ts';
import { findDifferences } from '../../src/reconciliation/findDifferences.ts';
import { stopServer } from '../../src/stopServer.ts';
import {
  findNonEmptyQueries,
  findViolatedInvariants,
  UNSETTLED_WORK,
} from '../support/moneyInvariants.ts';
import { bundleServer, startServerProcess } from './serverProcess.ts';
import {
  buyAndCancel,
  createClient,
  createTraders,
  withdrawFunds,
} from './workload.ts';

const STANDBY_COUNT = 2;
/** Counted in database round trips, and enough for about two purchases. */
const MAX_KILL_POINT = 200;
/** Longer than a job's lease, so that each process recovers the work of the one before. */
const CLOCK_STEP_MS = 15_000;

async function runKills({ context }, environment, clients, killCount) {
  const standbys = [];
  const { checkouts, refunds, withdrawals } = UNSETTLED_WORK;
  const interruptionCounts = { checkouts: 0, refunds: 0, withdrawals: 0 };

  for (let killNumber = 1; killNumber <= killCount; killNumber++) {
    const remainingCount = killCount - killNumber + 1;

    while (standbys.length < Math.min(STANDBY_COUNT, remainingCount)) {
      standbys.push(startServerProcess(environment));
    }

    const serverProcess = await standbys.shift();
    context.clock.offsetMs += CLOCK_STEP_MS;
    await serverProcess.activate({
      clockOffsetMs: context.clock.offsetMs,
      killPoint: randomInt(1, MAX_KILL_POINT),
      webhookMode: killNumber % 2 === 0 ? 'early' : 'missing',
    });

    await Promise.all([
      serverProcess.waitForKill(),
      ...clients.map(runUntilKilled => runUntilKilled(serverProcess.url)),
    ]);

    assert.deepEqual(await findViolatedInvariants(context.pool), []);

    const queries = { checkouts, refunds, withdrawals };

    for (const name of await findNonEmptyQueries(context.pool, queries)) {
      interruptionCounts[name] += 1;
    }
  }

  return interruptionCounts;
}

async function assertRecovered({ context }, acknowledged) {
  const { pool, clock } = context;

  // The first run finishes the checkouts, and the second times out their orders.
  for (const duration of [{ hours: 1 }, { days: 6 }]) {
    clock.offsetMs += milliseconds(duration);
    await runDueJobs(context, MODULES);
    assert.deepEqual(await findDifferences(context), []);
  }

  assert.deepEqual(await findViolatedInvariants(pool), []);
  assert.deepEqual(await findNonEmptyQueries(pool, UNSETTLED_WORK), []);

  for (const [table, ids] of [
    ['orders', acknowledged.orderIds],
    ['withdrawals', acknowledged.withdrawalIds],
  ]) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${table} WHERE id = ANY($1)`,
      [ids],
    );

    assert.ok(ids.length > 0, `no ${table} were acknowledged`);
    assert.equal(rowCount, ids.length, `acknowledged ${table} are missing`);
  }
}

const { values: options } = parseArgs({
  options: { kills: { type: 'string', default: '200' } },
});
const environment = {
  DATABASE_URL: createTestDatabaseUrl(),
  DATABASE_POOL_SIZE: '6',
  MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'rehang-media-')),
  LOG_LEVEL: 'error',
};

await createDatabaseIfMissing(environment.DATABASE_URL);
await Promise.all([migrateDatabase(environment.DATABASE_URL), bundleServer()]);

// This instance runs no job until the kills are over.
const server = await buildDevApp(
  createDevDependencies(loadDevConfig(environment)),
);

try {
  const acknowledged = { orderIds: [], withdrawalIds: [] };
  const clients = [];

  for (const scenario of [buyAndCancel, buyAndCancel, withdrawFunds]) {
    const traders = await createTraders(server);
    clients.push(createClient(() => scenario(traders, acknowledged)));
  }

  const killCount = Number(options.kills);
  const counts = await runKills(server, environment, clients, killCount);
  await assertRecovered(server, acknowledged);

  console.log(
    `${killCount} kills during ${acknowledged.orderIds.length} orders and ${acknowledged.withdrawalIds.length} withdrawals.`,
  );
  console.log('Kills that left work unsettled:', counts);
  console.log('Reconciliation found no difference.');
} catch (error) {
  console.error(error);
  process.exitCode = 1;
}

await stopServer(server.app, server.context);
await dropDatabase(environment.DATABASE_URL);
await rm(environment.MEDIA_DIRECTORY, { recursive: true });
// After a failure, standby processes remain. They exit when this one disconnects.
process.exit();
