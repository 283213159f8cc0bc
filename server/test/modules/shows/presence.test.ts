import { expect, test } from 'vitest';
import { createLiveShow, getShow, joinShow } from '../../support/shows.ts';
import { openSocket } from '../../support/sockets.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function leaveShow(socket, showId) {
  socket.sendFrame('show.leave', { showId });
  socket.sendFrame('ping', {});
  await socket.waitForFrame('pong');
}

test('the viewer count includes the viewers of other processes', async () => {
  const { show } = await createLiveShow(server);
  const secondServer = await startSecondServer(server);
  await joinShow(secondServer, await createUser(server), show.id);
  const socket = await joinShow(server, await createUser(server), show.id);

  await secondServer.runJobs();
  await server.runJobs();

  expect(await socket.waitForFrame('show.viewers')).toEqual({
    showId: show.id,
    viewerCount: 2,
  });
});

test('a viewer with two sockets counts once', async () => {
  const { show } = await createLiveShow(server);
  const viewer = await createUser(server);
  await joinShow(server, viewer, show.id);
  await joinShow(server, viewer, show.id);

  await server.runJobs();

  expect((await getShow(server, show.id)).viewerCount).toBe(1);
});

test('the host is not a viewer', async () => {
  const { host, show } = await createLiveShow(server);
  await joinShow(server, host, show.id);

  await server.runJobs();

  expect((await getShow(server, show.id)).viewerCount).toBe(0);
});

test('a viewer who left drops out of the count but stays in the summary', async () => {
  const { host, show } = await createLiveShow(server);
  const socket = await joinShow(server, await createUser(server), show.id);
  await server.runJobs();

  await leaveShow(socket, show.id);
  await server.advanceClock({ seconds: 10 });

  expect((await getShow(server, show.id)).viewerCount).toBe(0);
  expect((await host.get(`/shows/${show.id}/summary`)).body).toMatchObject({
    totalViewerCount: 1,
    peakViewerCount: 1,
  });
});

test('a user whom the host blocked cannot join', async () => {
  const { host, show } = await createLiveShow(server);
  const viewer = await createUser(server);
  await host.put(`/users/${viewer.id}/block`);
  const socket = await openSocket(server, viewer);

  socket.sendFrame('show.join', { showId: show.id });

  expect((await socket.waitForFrame('error')).code).toBe('viewer_excluded');
});
