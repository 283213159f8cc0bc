import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { userInfo } from 'node:os';
import { createInterface } from 'node:readline';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Every setting but the database, the media storage and the mail server. */
export const PRODUCTION_ENVIRONMENT = {
  PGUSER: userInfo().username,
  ...process.env,
  HOST: '127.0.0.1',
  PORT: '0',
  METRICS_PORT: '0',
  PUBLIC_URL: 'https://rehang.example',
  URL_SIGNING_SECRET: 'a'.repeat(32),
  MAIL_FROM: 'hello@rehang.example',
  LOG_LEVEL: 'info',
  MAX_EVENT_LOOP_DELAY_MS: '0',
  SHUTDOWN_DELAY_MS: '0',
};

/** Accepts each email once `onEmail` resolves. Returns the server's URL. */
export async function startSmtpServer(onEmail = async () => {}) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _, accept) =>
      stream.resume().on('end', () => onEmail().then(() => accept())),
  });
  // A killed process resets its connections.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());

  return `smtp://127.0.0.1:${smtpServer.server.address().port}`;
}

/** Runs Node with `args` until the test ends, and resolves once the API listens. */
export async function startProductionServer(args: string[], options) {
  const child = spawn(process.execPath, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(() => child.kill('SIGKILL'));

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];

      if (address) {
        resolve(address);
      }
    });
    exitCode.then(code => reject(new Error(`server exited with code ${code}`)));
  });

  return { child, url, exitCode };
}
