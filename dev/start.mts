import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

const host = process.env.HOST ?? '127.0.0.1';
const ports = {
  PORT: process.env.PORT ?? '4000',
  METRO_PORT: process.env.METRO_PORT ?? '8081',
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? '5173',
};
const apiUrl = process.env.PUBLIC_URL ?? `http://localhost:${ports.PORT}`;
const children: ChildProcess[] = [];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function assertPortIsFree(variableName: string, port: string): Promise<void> {
  return new Promise(resolve => {
    const server = createServer()
      .once('error', (error: NodeJS.ErrnoException) =>
        exitWithMessage(
          `Cannot use port ${port} on ${host} (${error.code}). Stop what is using it, or set ${variableName} to a free port.`,
        ),
      )
      .listen(Number(port), host, () => server.close(() => resolve()));
  });
}

function stopChildren(): void {
  children.splice(0).forEach(child => child.kill());
}

/** Resolves when the process prints a line that matches `readyPattern`. Its exit stops the others. */
function startProcess(
  args: string[],
  readyPattern: RegExp,
  cwd = '.',
): Promise<void> {
  const child = spawn(process.execPath, args, {
    cwd,
    // Outside the terminal's process group, so that Ctrl-C reaches it once, through stopChildren.
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_OFFLINE: '1',
      ...process.env,
      ...ports,
    },
  });

  children.push(child);
  child.once('exit', exitCode => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });

  return new Promise(resolve => {
    createInterface(child.stdout).on('line', line =>
      readyPattern.test(line) ? resolve() : console.log(line),
    );
  });
}

async function startServers(): Promise<void> {
  await startProcess(
    ['--import', 'tsx', 'dev/main.ts'],
    /^API listening/,
    'server',
  );

  await Promise.all([
    startProcess(
      ['node_modules/vite/bin/vite.js', '--config', 'dev/vite.config.mts'],
      /Local|Network/,
    ),
    startProcess(
      [
        // Metro binds the first address of "localhost", and adb forwards to IPv4.
        '--dns-result-order=ipv4first',
        'node_modules/expo/bin/cli',
        'start',
        '--dev-client',
        `--port=${ports.METRO_PORT}`,
        process.env.HOST ? '--lan' : '--localhost',
      ],
      /Waiting on/,
    ),
  ]);

  console.log(`
Rehang is running. Press Ctrl-C to stop.

  Browser preview  http://localhost:${ports.PREVIEW_PORT}
  API              ${apiUrl}
  Metro            http://localhost:${ports.METRO_PORT}
`);
}

if (!existsSync('server/node_modules')) {
  exitWithMessage(
    "The server's packages are missing. Run: npm ci --prefix server",
  );
}

for (const [variableName, port] of Object.entries(ports)) {
  await assertPortIsFree(variableName, port);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopChildren);
}

void startServers();
