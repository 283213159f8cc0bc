import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import getPort from 'get-port';

/** Starts the real server on a throwaway database. */
export async function startApiServer() {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = fork('dev/e2eServer.ts', {
    cwd: join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
    },
  });
  const exit = once(serverProcess, 'exit');

  await Promise.race([
    once(serverProcess, 'message'),
    exit.then(([code]) =>
      Promise.reject(new Error(`API server exited with code ${code}`)),
    ),
  ]);

  return {
    url,
    async stop() {
      serverProcess.kill();
      await exit;
    },
  };
}
