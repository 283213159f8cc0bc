import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import type { TestServer } from './testServer.ts';

/** Opens a socket that records its frames, and closes it when the test ends. */
export function connectSocket(server: TestServer, token: string) {
  const webSocket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const frames = [];
  const getFrames = type =>
    frames.filter(frame => frame.type === type).map(frame => frame.data);

  webSocket.on('message', text => frames.push(JSON.parse(text)));
  onTestFinished(() => webSocket.terminate());

  return {
    webSocket,
    getFrames,
    closeCode: once(webSocket, 'close').then(([code]) => code),
    sendFrame: (type, data) => webSocket.send(JSON.stringify({ type, data })),
    /** Resolves with the data of the first frame of `type` that `predicate` accepts. */
    waitForFrame: (type, predicate = () => true) =>
      vi.waitUntil(() => getFrames(type).find(predicate), {
        timeout: 10_000,
        interval: 10,
      }),
  };
}

export async function openSocket(server: TestServer, user: { token: string }) {
  const socket = connectSocket(server, user.token);
  await socket.waitForFrame('ready');
  return socket;
}
