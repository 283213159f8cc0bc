import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { publishOverWhip } from '../../../src/services/broadcast/whipClient';
import {
  createFakePeerConnection,
  mockWhipResponse,
} from '../../support/fakePeerConnection';

const target = { url: 'https://whip.invalid/ingest/1/whip', streamKey: 'key' };

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

async function startPublishing(status = 201) {
  const fetchMock = mockWhipResponse(status);
  const connection = createFakePeerConnection();
  const createConnection = jest
    .fn(createFakePeerConnection)
    .mockReturnValueOnce(connection);
  const onConnectionChange = jest.fn();
  const stopPublishing = publishOverWhip(
    createConnection,
    target,
    onConnectionChange,
  );
  await jest.advanceTimersByTimeAsync(0);

  return {
    fetchMock,
    connection,
    createConnection,
    onConnectionChange,
    stopPublishing,
  };
}

test('the offer is posted with the stream key as a bearer token', async () => {
  const { fetchMock } = await startPublishing();

  expect(fetchMock).toHaveBeenCalledWith(
    target.url,
    expect.objectContaining({
      method: 'POST',
      headers: {
        Authorization: 'Bearer key',
        'Content-Type': 'application/sdp',
      },
      body: 'offer sdp',
    }),
  );
});

test('the response body becomes the remote description', async () => {
  const { connection } = await startPublishing();

  expect(connection.setRemoteDescription).toHaveBeenCalledWith({
    type: 'answer',
    sdp: 'answer sdp',
  });
});

test('a connection and its loss are both reported', async () => {
  const { connection, onConnectionChange } = await startPublishing();

  connection.changeState('connected');
  connection.changeState('disconnected');

  expect(onConnectionChange.mock.calls).toEqual([[true], [false]]);
});

test('an established connection is kept', async () => {
  const { connection } = await startPublishing();

  connection.changeState('connected');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connection.close).not.toHaveBeenCalled();
});

test('a lost connection is replaced once', async () => {
  const { connection, createConnection } = await startPublishing();

  connection.changeState('disconnected');
  connection.changeState('failed');
  await jest.advanceTimersByTimeAsync(1000);

  expect(createConnection).toHaveBeenCalledTimes(2);
});

test('a refused offer is retried', async () => {
  const { fetchMock } = await startPublishing(401);

  await jest.advanceTimersByTimeAsync(1000);

  expect(fetchMock).toHaveBeenCalledTimes(2);
});

test('a connection that is not established in 10 seconds is replaced', async () => {
  const { createConnection } = await startPublishing();

  await jest.advanceTimersByTimeAsync(11_000);

  expect(createConnection).toHaveBeenCalledTimes(2);
});

test('stopping cancels a pending retry', async () => {
  const { createConnection, stopPublishing } = await startPublishing(401);

  stopPublishing();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(createConnection).toHaveBeenCalledTimes(1);
});
