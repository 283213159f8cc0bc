import { afterEach, expect, jest, test } from '@jest/globals';
import { createRealtimeClient } from '../../../src/shared/realtime/realtimeClient';
import { FakeSocket } from '../../support/FakeSocket';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function connectClient() {
  const sockets = [];
  const onUnauthenticated = jest.fn();
  const client = createRealtimeClient({
    openSocket: () => sockets[sockets.push(new FakeSocket()) - 1],
    onUnauthenticated,
  });

  client.ensureConnected();
  sockets[0].emitFrame('ready');

  return { client, sockets, onUnauthenticated };
}

test('a closed socket is reopened', () => {
  const { sockets } = connectClient();

  sockets[0].emitClose();
  jest.advanceTimersByTime(500);

  expect(sockets).toHaveLength(2);
});

test('the delay grows with each failed attempt', () => {
  const { sockets } = connectClient();

  for (const delayMs of [500, 1000, 999]) {
    sockets.at(-1).emitClose();
    jest.advanceTimersByTime(delayMs);
  }

  expect(sockets).toHaveLength(3);
});

test('an unanswered ping replaces the socket', () => {
  const { sockets } = connectClient();

  jest.advanceTimersByTime(29_000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('an answered ping keeps the socket', () => {
  const { sockets } = connectClient();

  jest.advanceTimersByTime(20_000);
  sockets[0].emitFrame('pong');
  jest.advanceTimersByTime(9000);

  expect(sockets).toHaveLength(1);
});

test('close code 4401 ends the session', () => {
  const { sockets, onUnauthenticated } = connectClient();

  sockets[0].emitClose(4401);

  expect(onUnauthenticated).toHaveBeenCalled();
});

test('a frame is refused while disconnected', () => {
  const { client, sockets } = connectClient();

  sockets[0].emitClose();

  expect(client.sendFrame('message.send', {})).toBe(false);
});
