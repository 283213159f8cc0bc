import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { type Member, unwrapResponse } from '../../dev/apiClient.ts';
import type { TestServer } from './testServer.ts';

/**
 * A device that follows the protocol of docs/chat.md for one thread. It sends
 * its outbox one message at a time, and takes the next server on each reconnection.
 */
export function startChatClient(
  servers: TestServer[],
  user: Member,
  threadId: string,
  texts: string[],
) {
  const outbox = [...texts];
  const messages = [];
  let reconnectionCount = 0;
  let webSocket;
  let receiveQueue = Promise.resolve();
  let isStopped = false;

  const getLastId = () => messages.at(-1)?.id ?? null;

  async function fetchMissedMessages() {
    let page;

    do {
      page = await unwrapResponse(
        user.get(
          `/threads/${threadId}/messages?afterId=${getLastId() ?? 0}&limit=60`,
        ),
      );
      messages.push(...page.items);
    } while (page.nextCursor);
  }

  async function receiveMessage(message) {
    if (message.previousId === getLastId()) {
      messages.push(message);
    } else if (Number(message.id) > Number(getLastId())) {
      await fetchMissedMessages();
    }
  }

  function sendNextMessage() {
    const [text] = outbox;

    if (text) {
      webSocket.send(
        JSON.stringify({
          type: 'message.send',
          data: { threadId, clientMessageId: text, text },
        }),
      );
    }
  }

  function handleFrame({ type, data }) {
    if (type === 'ready') {
      receiveQueue = receiveQueue.then(fetchMissedMessages);
      sendNextMessage();
    } else if (type === 'message.new') {
      receiveQueue = receiveQueue.then(() => receiveMessage(data));

      if (data.clientMessageId === outbox[0]) {
        outbox.shift();
        sendNextMessage();
      }
    }
  }

  function connectSocket() {
    const { url } = servers[reconnectionCount % servers.length];
    webSocket = new WebSocket(`${url.replace('http', 'ws')}/ws`, {
      headers: { authorization: `Bearer ${user.token}` },
    });
    webSocket.on('message', text => handleFrame(JSON.parse(text)));
    webSocket.on('close', () => {
      reconnectionCount += 1;

      if (!isStopped) {
        connectSocket();
      }
    });
  }

  function dropSocket() {
    if (webSocket.readyState === WebSocket.OPEN) {
      webSocket.terminate();
    }
  }

  connectSocket();
  onTestFinished(async () => {
    isStopped = true;
    // Terminating a socket during its handshake reports an error.
    webSocket.once('error', () => {});
    webSocket.terminate();
    await receiveQueue;
  });

  return { messages, dropSocket };
}
