import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createDatabaseIfMissing,
  createTestDatabaseUrl,
  dropDatabase,
} from '../../dev/databaseSetup.ts';
import packageJson from '../../package.json' with { type: 'json' };
import {
  PRODUCTION_ENVIRONMENT,
  startProductionServer,
  startSmtpServer,
} from '../support/productionServer.ts';
import {
  createDecompressionBomb,
  createLargePhoto,
  readPeakMemoryMegabytes,
  sampleFeed,
  timeRequest,
} from './uploadLoad.ts';

const START_ARGUMENTS = packageJson.scripts.start
  .replace('exec node ', '')
  .split(' ');

const RELEASE_PATHS = [
  'dist',
  'migrations',
  'package.json',
  'package-lock.json',
];
const INSTALL_TIMEOUT_MS = 300_000;
const MEMORY_CAP_MEGABYTES = 700;
const BASELINE_DURATION_MS = 10_000;

const runProgram = promisify(execFile);
const cwd = await mkdtemp(join(tmpdir(), 'rehang-release-'));
const env = {
  ...PRODUCTION_ENVIRONMENT,
  DATABASE_URL: createTestDatabaseUrl(),
  MEDIA_DIRECTORY: join(cwd, 'media'),
  MALLOC_ARENA_MAX: '2',
};

function runNpm(...args: string[]) {
  return runProgram('npm', args, { cwd, env });
}

async function startRelease(settings = {}) {
  return startProductionServer(START_ARGUMENTS, {
    cwd,
    env: { ...env, SMTP_URL: await startSmtpServer(), ...settings },
  });
}

/** Returns the session token. */
async function signUp(url: string, username: string) {
  const response = await fetch(`${url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      email: `${username}@example.com`,
      username,
      password: 'correct horse',
    }),
  });

  return (await response.json()).token;
}

beforeAll(async () => {
  await runProgram('npm', ['run', 'build']);

  for (const path of RELEASE_PATHS) {
    await cp(path, join(cwd, path), { recursive: true });
  }

  await runNpm('ci', '--omit=dev', '--prefer-offline', '--no-audit');
  await createDatabaseIfMissing(env.DATABASE_URL);
  await runNpm('run', 'migrate');
}, INSTALL_TIMEOUT_MS);

afterAll(async () => {
  await dropDatabase(env.DATABASE_URL);
  await rm(cwd, { recursive: true });
});

test('a new account can be made a moderator', async () => {
  const { url } = await startRelease();
  await signUp(url, 'maya');

  const { stdout } = await runNpm('run', 'grant-moderator', '--', 'maya');

  expect(stdout).toContain('maya is now a moderator');
});

test('SIGTERM fails readiness, and then the process exits with 0', async () => {
  const { child, url, exitCode } = await startRelease({
    SHUTDOWN_DELAY_MS: '5000',
  });

  child.kill('SIGTERM');

  await expect
    .poll(async () => (await fetch(`${url}/health`)).status, {
      timeout: 5000,
    })
    .toBe(503);
  expect(await exitCode).toBe(0);
});

test('the encoder worker loads its model', async () => {
  const script = `
    import { createSentenceEncoder } from './dist/providers/interpreter/createSentenceEncoder.js';
    const encoder = createSentenceEncoder(console, { timeoutMs: 30000 });
    await encoder.start();
    console.log(Array.isArray(await encoder.getSimilarities('something warm')));
    await encoder.close();
  `;

  const { stdout } = await runProgram(
    process.execPath,
    ['--input-type=module', '--eval', script],
    { cwd },
  );

  expect(stdout).toBe('true\n');
});

test('a decompression bomb is refused', async () => {
  const { url } = await startRelease();
  const token = await signUp(url, 'bomb');

  const result = await timeRequest(
    `${url}/media`,
    token,
    await createDecompressionBomb(),
  );

  console.log('Decompression bomb:', result);
  expect(result.status).toBe(413);
});

test('48 large uploads at once stay under the memory cap, and the feed answers', async () => {
  const { child, url } = await startRelease();
  const token = await signUp(url, 'uploader');
  const photo = await createLargePhoto();
  const idleFeed = await sampleFeed(
    url,
    token,
    setTimeout(BASELINE_DURATION_MS),
  );
  const idleMegabytes = await readPeakMemoryMegabytes(child.pid);

  const uploads = Promise.all(
    Array.from({ length: 48 }, () => timeRequest(`${url}/media`, token, photo)),
  );
  const busyFeed = await sampleFeed(url, token, uploads);

  const statuses = (await uploads).map(({ status }) => status);
  const peakMegabytes = await readPeakMemoryMegabytes(child.pid);
  console.log({
    photoBytes: photo.length,
    idleFeed,
    busyFeed,
    idleMegabytes,
    peakMegabytes,
  });
  expect(new Set(statuses)).toEqual(new Set([201, 429]));
  expect(busyFeed.statuses).toEqual([200]);
  expect(peakMegabytes).toBeLessThan(MEMORY_CAP_MEGABYTES);
});
