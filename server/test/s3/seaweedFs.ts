import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { afterAll, beforeAll, vi } from 'vitest';
import { findFreePorts } from '../support/ports.ts';

const SERVICES = ['master', 'volume', 'filer', 's3'];
const PORT_OPTIONS = SERVICES.flatMap(service => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

async function spawnSeaweedFs(directory, credentials) {
  const ports = await findFreePorts(PORT_OPTIONS.length);
  const getPort = option => ports[PORT_OPTIONS.indexOf(option)];
  const identity = {
    name: 'rehang',
    actions: ['Admin', 'Read', 'Write', 'List'],
    credentials: [
      {
        accessKey: credentials.accessKeyId,
        secretKey: credentials.secretAccessKey,
      },
    ],
  };
  await writeFile(
    join(directory, 's3.json'),
    JSON.stringify({ identities: [identity] }),
  );

  const child = spawn(
    'weed',
    [
      `-logdir=${directory}`,
      'server',
      `-dir=${directory}`,
      // By default it binds the machine's network address.
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=16',
      '-master.electionTimeout=1s',
      '-volume.max=32',
      '-s3',
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
      `-s3.localSocket=${directory}/s3.sock`,
      `-filer.localSocket=${directory}/filer.sock`,
      ...PORT_OPTIONS.map(option => `-${option}=${getPort(option)}`),
    ],
    { cwd: directory, env: { PATH: process.env.PATH }, stdio: 'ignore' },
  );
  await once(child, 'spawn').catch(cause => {
    throw new Error('weed (SeaweedFS) is not on PATH', { cause });
  });

  const exit = once(child, 'exit');

  return {
    port: getPort('s3.port'),

    async stop() {
      child.kill('SIGKILL');
      await exit;

      // No option moves these sockets into `directory`.
      for (const service of SERVICES) {
        const port = getPort(`${service}.port.grpc`);
        await rm(`/tmp/seaweedfs-${service}-grpc-${port}.sock`, {
          force: true,
        });
      }
    },
  };
}

/** Runs SeaweedFS on loopback for the calling file, and fills in the server's S3 settings. */
export function useSeaweedFs() {
  const credentials = { accessKeyId: 'rehang', secretAccessKey: randomUUID() };
  const environment = {
    MEDIA_DIRECTORY: '',
    S3_BUCKET: 'media',
    S3_REGION: 'eu-west-2',
    S3_ENDPOINT: '',
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  let directory, seaweedFs;

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'rehang-seaweedfs-'));
    seaweedFs = await spawnSeaweedFs(directory, credentials);
    environment.S3_ENDPOINT = `http://127.0.0.1:${seaweedFs.port}`;

    const client = new S3Client({
      endpoint: environment.S3_ENDPOINT,
      region: environment.S3_REGION,
      forcePathStyle: true,
      credentials,
    });
    await vi.waitFor(
      () =>
        client.send(new CreateBucketCommand({ Bucket: environment.S3_BUCKET })),
      { timeout: 60_000, interval: 500 },
    );
  });

  afterAll(async () => {
    await seaweedFs?.stop();
    await rm(directory, { recursive: true });
  });

  return environment;
}
