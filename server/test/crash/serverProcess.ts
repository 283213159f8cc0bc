import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { build } from 'esbuild';

const ENTRY_PATH = fileURLToPath(new URL('crashServer.ts', import.meta.url));

/** Inside the project, so that the external packages resolve. */
const BUNDLE_PATH = fileURLToPath(
  new URL('../../tmp/crash/server.mjs', import.meta.url),
);

/** Keeps each source file's own URL, from which it finds its templates and fonts. */
const sourceUrlPlugin = {
  name: 'source-url',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
      loader: 'ts',
      contents: (await readFile(path, 'utf8')).replaceAll(
        'import.meta.url',
        JSON.stringify(pathToFileURL(path).href),
      ),
    }));
  },
};

/** One file starts three times faster than the sources do through tsx. */
export async function bundleServer() {
  await build({
    entryPoints: [ENTRY_PATH],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    format: 'esm',
    // Native code, data files, and an optional import of the job queue's configuration loader.
    external: ['sharp', '@node-rs/argon2', 'pdfkit', 'typescript'],
    // The bundled CommonJS packages require Node's built-in modules.
    banner: {
      js: "const require = (await import('node:module')).createRequire(import.meta.url);",
    },
    plugins: [sourceUrlPlugin],
  });
}

/** Resolves once the new process listens as a standby. */
export async function startServerProcess(environment) {
  const child = fork(BUNDLE_PATH, {
    env: { PGUSER: userInfo().username, ...process.env, ...environment },
    execArgv: [],
  });
  const exit = once(child, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([
      once(child, 'message'),
      exit.then(([exitCode]) => {
        throw new Error(`server process exited with code ${exitCode}`);
      }),
    ]);

    return message;
  }

  const { url } = await receiveMessage();

  return {
    url,

    async activate(activation) {
      child.send(activation);
      await receiveMessage();
    },

    async waitForKill() {
      const [exitCode, signal] = await exit;

      if (signal !== 'SIGKILL') {
        throw new Error(
          `server process exited with code ${exitCode}, expected SIGKILL`,
        );
      }
    },
  };
}
