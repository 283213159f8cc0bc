import { execFile } from 'node:child_process';
import { userInfo } from 'node:os';
import type { TestServer } from './testServer.ts';

/** Runs a script of the server project in its own process, on the test's database. */
export function runCommand(
  server: TestServer,
  args: string[],
  environment = {},
) {
  const env = {
    PGUSER: userInfo().username,
    ...process.env,
    DATABASE_URL: server.context.config.DATABASE_URL,
    ...environment,
  };

  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--import', 'tsx', ...args],
      { env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
