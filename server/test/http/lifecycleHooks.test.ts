import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { startAppWithoutDatabase } from '../support/apps.ts';
import { startSecondServer, useTestServer } from '../support/testServer.ts';

const server = useTestServer();

test("a refusal carries the id of its request's log lines", async () => {
  const lines = [];
  const { app } = await startSecondServer(server, {
    logger: createLogger('info', { write: line => lines.push(line) }),
  });

  const { headers } = await app.inject('/wallet');

  expect(lines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      reqId: headers['x-request-id'],
      res: { statusCode: 401 },
    }),
  );
});

test('the server closes the connection of a refused WebSocket handshake', async () => {
  const { app } = await startAppWithoutDatabase(server);
  const socket = connect(app.server.address().port, '127.0.0.1');
  await once(socket, 'connect');

  socket.write(
    'GET /ws HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer token\r\n' +
      'Connection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
  );

  expect(await text(socket)).toContain('HTTP/1.1 503');
});

test('a malformed URL gets an API error and a request id', async () => {
  const response = await fetch(`${server.url}/%zz`);

  expect([response.headers.has('x-request-id'), await response.json()]).toEqual(
    [
      true,
      { code: 'invalid_request', message: "We couldn't read that request." },
    ],
  );
});
