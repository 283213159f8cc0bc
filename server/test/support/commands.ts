import { execFile } from 'node:child_process';
import { userInfo } from 'node:os';
import type { TestServer } from './testServer.ts';

/** Runs a script of the server project in its own process, on the test's database. */
export function runCommand(
  server: TestServer,
  scriptPath: string,
  ...args: string[]
) {
  const env = {
    PGUSER: userInfo().username,
    ...process.env,
    DATABASE_URL: server.context.config.DATABASE_URL,
  };

  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...args],
      { env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
