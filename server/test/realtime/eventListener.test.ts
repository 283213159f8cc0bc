import { expect, onTestFinished, test, vi } from 'vitest';
import { CLOSE_CODES } from '../../src/realtime/closeCodes.ts';
import { startChatClient } from '../support/chatClient.ts';
import { createChat } from '../support/chats.ts';
import { openSocket } from '../support/sockets.ts';
import { startSecondServer, useTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const DEVICE_COUNT = 4;
const MESSAGE_COUNT = 1000;
const DELIVERY_TIMEOUT_MS = 150_000;

// The terminated connection is logged as an error, which these tests expect.
const server = useTestServer({ environment: { LOG_LEVEL: 'fatal' } });

/** Returns the number of terminated connections, all of this file's own database. */
async function terminateListenConnections() {
  const { rowCount } = await server.context.pool.query(`
    SELECT pg_terminate_backend(pid)
    FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'rehang_event_listener'
  `);

  return rowCount;
}

function createTexts(deviceIndex) {
  return Array.from(
    { length: MESSAGE_COUNT / DEVICE_COUNT },
    (_, index) => `device ${deviceIndex}: ${index}`,
  );
}

function dropSocketsAtRandom(clients) {
  const timer = setInterval(() => {
    clients[Math.floor(Math.random() * clients.length)].dropSocket();
  }, 100);
  onTestFinished(() => clearInterval(timer));

  return () => clearInterval(timer);
}

function waitForMessages(clients, messageCount) {
  return vi.waitUntil(
    () => clients.every(client => client.messages.length >= messageCount),
    { timeout: DELIVERY_TIMEOUT_MS },
  );
}

test('a lost LISTEN connection makes the sockets resynchronise', async () => {
  const socket = await openSocket(server, await createUser(server));

  await terminateListenConnections();

  expect(await socket.closeCode).toBe(CLOSE_CODES.resynchronize);
});

test(
  '1,000 concurrent messages over two instances arrive once and in order, despite dropped sockets and a lost LISTEN connection',
  { timeout: 2 * DELIVERY_TIMEOUT_MS },
  async () => {
    const servers = [server, await startSecondServer(server)];
    const { buyer, seller, thread } = await createChat(server);
    const clients = [
      startChatClient(servers, buyer, thread.id, createTexts(0)),
      startChatClient(servers.toReversed(), buyer, thread.id, createTexts(1)),
      startChatClient(servers, seller, thread.id, createTexts(2)),
      startChatClient(servers.toReversed(), seller, thread.id, createTexts(3)),
    ];

    const stopDropping = dropSocketsAtRandom(clients);
    await waitForMessages(clients, MESSAGE_COUNT / 2);
    const terminatedCount = await terminateListenConnections();
    await waitForMessages(clients, MESSAGE_COUNT);
    stopDropping();

    const { rows } = await server.context.pool.query(
      'SELECT text FROM messages ORDER BY id',
    );
    const storedTexts = rows.map(row => row.text);

    expect(terminatedCount).toBe(servers.length);
    expect(storedTexts).toHaveLength(MESSAGE_COUNT);
    clients.forEach((client, deviceIndex) => {
      expect(client.messages.map(message => message.text)).toEqual(storedTexts);
      expect(
        storedTexts.filter(text => text.startsWith(`device ${deviceIndex}:`)),
      ).toEqual(createTexts(deviceIndex));
    });
  },
);
