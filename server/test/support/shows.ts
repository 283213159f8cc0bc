import { type Member, unwrapResponse } from '../../dev/apiClient.ts';
import { createItem } from './items.ts';
import { openSocket } from './sockets.ts';
import type { TestServer } from './testServer.ts';
import { createUser } from './users.ts';

export async function createShowBody(host: Member, fields = {}) {
  return {
    title: 'Sunday wardrobe clear-out',
    itemIds: fields.itemIds ?? [(await createItem(host)).id],
    isAdultConfirmed: true,
    ...fields,
  };
}

export async function createShow(host: Member, fields = {}) {
  return unwrapResponse(
    host.post('/shows', await createShowBody(host, fields)),
  );
}

export async function startShow(host: Member, fields = {}) {
  const { id } = await createShow(host, fields);
  return unwrapResponse(host.post(`/shows/${id}/start`));
}

export async function createLiveShow(server: TestServer, fields = {}) {
  const host = await createUser(server);
  return { host, show: await startShow(host, fields) };
}

export function getShow(server: TestServer, showId: string) {
  return unwrapResponse(server.guest.get(`/shows/${showId}`));
}

export async function joinShow(
  server: TestServer,
  user: Member,
  showId: string,
) {
  const socket = await openSocket(server, user);
  socket.sendFrame('show.join', { showId });
  await socket.waitForFrame('show.joined');
  return socket;
}
