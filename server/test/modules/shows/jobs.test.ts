import { addHours } from 'date-fns';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  createLiveShow,
  createShow,
  getShow,
  startShow,
} from '../../support/shows.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

beforeEach(() => server.context.sampleStream.interruptedShowIds.clear());

async function createInterruptedShow() {
  const { show } = await createLiveShow(server);
  server.context.sampleStream.interruptedShowIds.add(show.id);
  return show;
}

function spyOnProvider(method) {
  const spy = vi.spyOn(server.context.streamProvider, method);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test('a follower is notified when the show starts', async () => {
  const [host, follower] = [await createUser(server), await createUser(server)];
  await follower.put(`/users/${host.id}/follow`);

  const show = await startShow(host);
  await server.runJobs();

  expect((await follower.get('/notifications')).body.items).toMatchObject([
    { type: 'show_started', path: `/shows/${show.id}` },
  ]);
});

test('followers past the first batch are notified once each', async () => {
  const { pool } = server.context;
  const host = await createUser(server);
  await pool.query(
    `WITH followers AS (
      INSERT INTO users (username, created_at)
      SELECT 'follower_' || number, now() FROM generate_series(1, 201) AS number
      RETURNING id
    )
    INSERT INTO follows (follower_id, seller_id, created_at) SELECT id, $1, now() FROM followers`,
    [host.id],
  );

  await startShow(host);
  await server.runJobs();

  const { rows } = await pool.query(
    'SELECT count(*) AS total, count(DISTINCT user_id) AS users FROM notifications',
  );
  expect(rows).toEqual([{ total: '201', users: '201' }]);
});

test('a show stays live while its host sends video', async () => {
  const { show } = await createLiveShow(server);

  await server.advanceClock({ hours: 3 });

  expect((await getShow(server, show.id)).status).toBe('live');
});

test('a show stays live within 2 minutes of losing its host', async () => {
  const show = await createInterruptedShow();

  await server.advanceClock({ seconds: 100 });

  expect((await getShow(server, show.id)).status).toBe('live');
});

test('a show ends 2 minutes after losing its host', async () => {
  const show = await createInterruptedShow();

  await server.advanceClock({ minutes: 2 });

  expect(await getShow(server, show.id)).toMatchObject({
    status: 'ended',
    endReason: 'timeout',
  });
});

test('a reconnection restarts the grace period', async () => {
  const { interruptedShowIds } = server.context.sampleStream;
  const show = await createInterruptedShow();

  interruptedShowIds.delete(show.id);
  await server.advanceClock({ seconds: 100 });
  interruptedShowIds.add(show.id);
  await server.advanceClock({ seconds: 100 });

  expect((await getShow(server, show.id)).status).toBe('live');
});

test('a show ends when the media server is unreachable for 2 minutes', async () => {
  const { show } = await createLiveShow(server);
  spyOnProvider('filterPublishingShows').mockRejectedValue(
    new Error('ECONNREFUSED'),
  );

  await server.advanceClock({ minutes: 2 });

  expect((await getShow(server, show.id)).status).toBe('ended');
});

test('a scheduled show that is 2 hours late ends', async () => {
  const show = await createShow(await createUser(server), {
    scheduledAt: addHours(new Date(), 1),
  });

  await server.advanceClock({ hours: 3 });

  expect(await getShow(server, show.id)).toMatchObject({
    status: 'ended',
    startedAt: null,
  });
});

test('ending a show stops its stream', async () => {
  const { host, show } = await createLiveShow(server);
  const stopStream = spyOnProvider('stopStream');

  await host.post(`/shows/${show.id}/end`);
  await server.runJobs();

  expect(stopStream).toHaveBeenCalledExactlyOnceWith(show.id);
});
