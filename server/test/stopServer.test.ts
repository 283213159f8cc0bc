import { EventEmitter, once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { CLOSE_CODES } from '../src/realtime/closeCodes.ts';
import { startApp } from './support/apps.ts';
import { openSocket } from './support/sockets.ts';
import { useTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const server = useTestServer();

test('stopping tells socket clients to reconnect', async () => {
  const instance = await startApp(server);
  const socket = await openSocket(instance, await createUser(server));

  await instance.stop();

  expect(await socket.closeCode).toBe(CLOSE_CODES.resynchronize);
});

test('stopping finishes a request in progress', async () => {
  const handler = new EventEmitter();
  const { app, url, stop } = await startApp(server, {
    async registerHooks(root) {
      root.get('/slow', { config: { access: 'public' } }, async () => {
        handler.emit('start');
        await once(handler, 'resume');
        return 'done';
      });
    },
  });
  const response = fetch(`${url}/slow`);
  await once(handler, 'start');

  const stopping = stop();
  await vi.waitUntil(() => !app.server.listening, { timeout: 10_000 });
  handler.emit('resume');

  expect(await (await response).text()).toBe('done');
  await stopping;
});
