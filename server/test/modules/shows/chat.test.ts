import { expect, test } from 'vitest';
import { createLiveShow, joinShow } from '../../support/shows.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createChat() {
  const { host, show } = await createLiveShow(server);
  const path = `/shows/${show.id}/messages`;

  return {
    host,
    show,
    path,
    viewer: await createUser(server),
    sendMessage: (sender, text = 'Is it true to size?') =>
      sender.post(path, { text }),
    listMessages: async reader => (await reader.get(path)).body.items,
  };
}

test('a message reaches a socket on another process', async () => {
  const { host, show, viewer, sendMessage } = await createChat();
  const socket = await joinShow(await startSecondServer(server), host, show.id);

  const { body } = await sendMessage(viewer);

  expect(await socket.waitForFrame('show.message')).toEqual(body);
});

test('only 5 of 8 parallel messages are accepted', async () => {
  const { viewer, sendMessage } = await createChat();

  const responses = await Promise.all(
    Array.from({ length: 8 }, () => sendMessage(viewer)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    201, 201, 201, 201, 201, 429, 429, 429,
  ]);
});

test('the rate limit resets after 10 seconds', async () => {
  const { viewer, sendMessage } = await createChat();
  await Promise.all(Array.from({ length: 5 }, () => sendMessage(viewer)));

  await server.advanceClock({ seconds: 10 });

  expect((await sendMessage(viewer)).status).toBe(201);
});

test('an ended show takes no messages', async () => {
  const { host, show, viewer, sendMessage } = await createChat();

  await host.post(`/shows/${show.id}/end`);

  expect((await sendMessage(viewer)).body.code).toBe('show_ended');
});

test('a viewer who blocked the host cannot send a message', async () => {
  const { host, viewer, sendMessage } = await createChat();

  await viewer.put(`/users/${host.id}/block`);

  expect((await sendMessage(viewer)).status).toBe(403);
});

test("a viewer neither receives nor lists a blocked viewer's message", async () => {
  const { host, show, viewer, sendMessage, listMessages } = await createChat();
  const blockedViewer = await createUser(server);
  await viewer.put(`/users/${blockedViewer.id}/block`);
  const socket = await joinShow(server, viewer, show.id);

  await sendMessage(blockedViewer);
  const { body: hostMessage } = await sendMessage(host);

  expect(await socket.waitForFrame('show.message')).toEqual(hostMessage);
  expect(await listMessages(viewer)).toEqual([hostMessage]);
});

test('the host deletes a message for everyone', async () => {
  const { host, show, path, viewer, sendMessage, listMessages } =
    await createChat();
  const { body: message } = await sendMessage(viewer);
  const socket = await joinShow(server, viewer, show.id);

  await host.delete(`${path}/${message.id}`);

  expect((await socket.waitForFrame('show.message_deleted')).messageId).toBe(
    message.id,
  );
  expect(await listMessages(viewer)).toEqual([]);
});

test("a host cannot delete another show's message", async () => {
  const { viewer, sendMessage } = await createChat();
  const otherChat = await createChat();
  const { body: message } = await sendMessage(viewer);

  const { status } = await otherChat.host.delete(
    `${otherChat.path}/${message.id}`,
  );

  expect(status).toBe(404);
});

test('a removed viewer is told, and is excluded from then on', async () => {
  const { host, show, viewer, sendMessage } = await createChat();
  const socket = await joinShow(server, viewer, show.id);

  await host.delete(`/shows/${show.id}/viewers/${viewer.id}`);

  expect((await socket.waitForFrame('show.viewer_removed')).userId).toBe(
    viewer.id,
  );
  expect((await viewer.get(`/shows/${show.id}`)).body.isViewerExcluded).toBe(
    true,
  );
  expect((await sendMessage(viewer)).status).toBe(403);
});

test('removing a viewer deletes their messages', async () => {
  const { host, show, viewer, sendMessage, listMessages } = await createChat();
  await sendMessage(viewer);

  await host.delete(`/shows/${show.id}/viewers/${viewer.id}`);

  expect(await listMessages(host)).toEqual([]);
});

test('a viewer cannot remove another viewer', async () => {
  const { show, viewer } = await createChat();
  const otherViewer = await createUser(server);

  const { status } = await viewer.delete(
    `/shows/${show.id}/viewers/${otherViewer.id}`,
  );

  expect(status).toBe(404);
});
