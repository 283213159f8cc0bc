import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CLOSE_CODES } from '../../src/realtime/closeCodes.ts';
import { createChat, createMessage, sendOverSocket } from '../support/chats.ts';
import { connectSocket, openSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const REQUESTS_PER_MINUTE = 100;
const MESSAGES_PER_MINUTE = 10;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = useTestServer({ environment: { REQUESTS_PER_MINUTE } });

async function openUserSocket() {
  return openSocket(server, await createUser(server));
}

/** Returns a check that a socket opened before the fault still sends and receives. */
async function openBystanderChat() {
  const { buyer, thread } = await createChat(server);
  const socket = await openSocket(server, buyer);

  return async () =>
    expect(await sendOverSocket(socket, thread)).toMatchObject({
      kind: 'user',
    });
}

async function exhaustMessageLimit(sender, thread) {
  for (let index = 0; index < MESSAGES_PER_MINUTE; index += 1) {
    await createMessage(server, sender, thread);
  }
}

test('an invalid token closes the socket with 4401', async () => {
  expect(await connectSocket(server, 'invalid').closeCode).toBe(
    CLOSE_CODES.unauthenticated,
  );
});

test.each([
  ['invalid JSON', '{"type":', 'invalid_frame'],
  ['null', 'null', 'invalid_frame'],
  ['an array', '[]', 'invalid_frame'],
  ['binary data', Buffer.from([0xff, 0xfe, 0]), 'invalid_frame'],
  ['an unknown type', '{"type":"constructor"}', 'invalid_frame'],
  ['no data', '{"type":"message.send"}', 'invalid_request'],
  [
    'a malformed id',
    '{"type":"thread.read","data":{"threadId":"1e3"}}',
    'invalid_request',
  ],
  [
    'a NUL character',
    '{"type":"message.send","data":{"text":"\\u0000"}}',
    'invalid_character',
  ],
])(
  'a frame of %s gets an error, and the socket stays usable',
  async (_, frame, code) => {
    const socket = await openUserSocket();

    socket.webSocket.send(frame);
    socket.sendFrame('ping', {});

    await socket.waitForFrame('pong');
    expect(socket.getFrames('error')).toMatchObject([{ code }]);
  },
);

test('a frame over 16 KB closes its own socket only', async () => {
  const expectBystanderUnaffected = await openBystanderChat();
  const socket = await openUserSocket();

  socket.sendFrame('ping', { padding: 'a'.repeat(16 * 1024) });

  expect(await socket.closeCode).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
  await expectBystanderUnaffected();
});

test('a burst of frames closes its own socket only', async () => {
  const expectBystanderUnaffected = await openBystanderChat();
  const socket = await openUserSocket();

  for (let index = 0; index < 1000; index += 1) {
    socket.sendFrame('thread.read', { threadId: '1' });
  }

  expect(await socket.closeCode).toBe(CLOSE_CODES.rateLimited);
  await expectBystanderUnaffected();
});

test('a steady stream of frames closes the socket at the rate limit', async () => {
  const socket = await openUserSocket();

  socket.webSocket.on('message', () => socket.sendFrame('ping', {}));
  socket.sendFrame('ping', {});

  expect(await socket.closeCode).toBe(CLOSE_CODES.rateLimited);
  expect(socket.getFrames('pong')).toHaveLength(REQUESTS_PER_MINUTE);
});

test("an account's message limit holds on a new socket", async () => {
  const { buyer, thread } = await createChat(server);
  await exhaustMessageLimit(buyer, thread);

  const socket = await openSocket(server, buyer);

  expect(await sendOverSocket(socket, thread)).toMatchObject({
    code: 'rate_limited',
    message: expect.stringContaining(`${MESSAGES_PER_MINUTE} messages`),
  });
});

test('the message limit lifts after a minute', async () => {
  const { buyer, thread } = await createChat(server);
  await exhaustMessageLimit(buyer, thread);

  await server.advanceClock({ minutes: 1 });

  expect(await createMessage(server, buyer, thread)).toMatchObject({
    kind: 'user',
  });
});

test('a silent socket gets a protocol ping after 30 seconds', async () => {
  const user = await createUser(server);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const { webSocket } = connectSocket(server, user.token);
  await once(webSocket, 'message');

  vi.advanceTimersByTime(30_000);

  await expect(once(webSocket, 'ping')).resolves.toHaveLength(1);
});
