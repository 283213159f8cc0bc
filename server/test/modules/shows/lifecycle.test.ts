import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { withTransaction } from '../../../src/database/transaction.ts';
import { terminateHostShows } from '../../../src/modules/shows/lifecycle.ts';
import { createItem } from '../../support/items.ts';
import {
  createLiveShow,
  createShow,
  createShowBody,
  getShow,
} from '../../support/shows.ts';
import { openSocket } from '../../support/sockets.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

test('a new show is scheduled, with all of its items pinned', async () => {
  const host = await createUser(server);
  const itemIds = [(await createItem(host)).id, (await createItem(host)).id];

  const response = await host.post(
    '/shows',
    await createShowBody(host, { itemIds }),
  );

  expect(response).toMatchObject({
    status: 201,
    body: { hostId: host.id, status: 'scheduled', pinnedItemIds: itemIds },
  });
});

test.each([
  ['isAdultConfirmed', false],
  ['title', '  '],
  ['itemIds', []],
  ['scheduledAt', '2020-01-01T12:00:00Z'],
  ['scheduledAt', '2999-01-01T12:00:00Z'],
  ['scheduledAt', '2030-12-31T23:59:60Z'],
])('a show is refused when %s is %j', async (field, value) => {
  const host = await createUser(server);

  const { body } = await host.post(
    '/shows',
    await createShowBody(host, { [field]: value }),
  );

  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});

test("a show cannot include another seller's item", async () => {
  const host = await createUser(server);
  const item = await createItem(await createUser(server));

  const { body } = await host.post(
    '/shows',
    await createShowBody(host, { itemIds: [item.id] }),
  );

  expect(body.fieldErrors).toHaveProperty('itemIds');
});

test('a host can schedule at most 10 shows', async () => {
  const host = await createUser(server);
  const body = await createShowBody(host, {
    scheduledAt: addDays(new Date(), 1),
  });

  const responses = await Promise.all(
    Array.from({ length: 11 }, () => host.post('/shows', body)),
  );

  expect(responses.filter(({ status }) => status === 201)).toHaveLength(10);
});

test('creating a show without a stream provider answers 503', async () => {
  const host = await createUser(server);
  const { guest } = await startSecondServer(server, {
    streamProvider: undefined,
  });

  const { body } = await guest.post('/shows', await createShowBody(host), {
    authorization: `Bearer ${host.token}`,
  });

  expect(body.code).toBe('provider_not_configured');
});

test('starting a show sends show.started to other users', async () => {
  const socket = await openSocket(server, await createUser(server));

  const { show } = await createLiveShow(server);

  expect(await socket.waitForFrame('show.started')).toEqual({
    showId: show.id,
  });
});

test('starting a live show again keeps its start time', async () => {
  const { host, show } = await createLiveShow(server);

  const { body } = await host.post(`/shows/${show.id}/start`);

  expect(body).toMatchObject({ status: 'live', startedAt: show.startedAt });
});

test('only one of two shows that a host starts at once goes live', async () => {
  const host = await createUser(server);
  const shows = [await createShow(host), await createShow(host)];

  const responses = await Promise.all(
    shows.map(show => host.post(`/shows/${show.id}/start`)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each(['start', 'end'])('only the host can %s a show', async action => {
  const { show } = await createLiveShow(server);
  const viewer = await createUser(server);

  expect((await viewer.post(`/shows/${show.id}/${action}`)).status).toBe(404);
});

test('an ended show cannot start again', async () => {
  const { host, show } = await createLiveShow(server);
  await host.post(`/shows/${show.id}/end`);

  const { body } = await host.post(`/shows/${show.id}/start`);

  expect(body.code).toBe('show_ended');
});

test('ending a show sends show.ended to other users', async () => {
  const { host, show } = await createLiveShow(server);
  const socket = await openSocket(server, await createUser(server));

  await host.post(`/shows/${show.id}/end`);

  expect(await socket.waitForFrame('show.ended')).toEqual({ showId: show.id });
});

test("terminateHostShows ends the host's live and scheduled shows", async () => {
  const { context } = server;
  const { host, show } = await createLiveShow(server);
  const scheduledShow = await createShow(host);

  await withTransaction(context.pool, transaction =>
    terminateHostShows(context, transaction, host.id, 'moderator'),
  );

  for (const { id } of [show, scheduledShow]) {
    expect(await getShow(server, id)).toMatchObject({
      status: 'ended',
      endReason: 'moderator',
    });
  }
});
