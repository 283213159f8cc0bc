import { execFile } from 'node:child_process';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { findFreePorts } from '../support/ports.ts';

const runProgram = promisify(execFile);
/** PostgreSQL refuses to run as root. */
const USER_PREFIX =
  process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];

/** Runs a new PostgreSQL cluster on loopback, until the test ends. */
export async function startPostgresCluster() {
  const { stdout: binDirectory } = await runProgram('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'rehang-postgres-'));
  const [port] = await findFreePorts(1);
  let isRunning = false;

  function runTool(name: string, ...args: string[]) {
    const [program, ...programArgs] = [
      ...USER_PREFIX,
      join(binDirectory.trim(), name),
      `--pgdata=${directory}/data`,
      ...args,
    ];

    return runProgram(program, programArgs, { cwd: directory });
  }

  async function start() {
    await runTool(
      'pg_ctl',
      `--log=${directory}/data/log`,
      `--options=-p ${port} -h 127.0.0.1 -c unix_socket_directories=`,
      'start',
    );
    isRunning = true;
  }

  /** Stops without a checkpoint, so the next start replays the write-ahead log. */
  async function crash() {
    await runTool('pg_ctl', '--mode=immediate', 'stop');
    isRunning = false;
  }

  onTestFinished(async () => {
    if (isRunning) {
      await crash();
    }

    await rm(directory, { recursive: true });
  });

  // The postgres user creates the data directory inside this one.
  await chmod(directory, 0o1777);
  await runTool(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  await start();

  return {
    databaseUrl: `postgresql://postgres@127.0.0.1:${port}/postgres`,
    directory,
    start,
    crash,
  };
}
