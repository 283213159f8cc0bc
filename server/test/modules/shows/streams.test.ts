import { expect, test } from 'vitest';
import { createLiveShow } from '../../support/shows.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

// These tests run no job, so the adapter makes no request.
const server = useTestServer({
  environment: {
    MEDIAMTX_API_URL: 'http://api.invalid',
    MEDIAMTX_WHIP_URL: 'https://whip.invalid',
    MEDIAMTX_HLS_URL: 'https://hls.invalid',
  },
});

async function createBroadcast() {
  const { host, show } = await createLiveShow(server);
  const { body: ingest } = await host.get(`/shows/${show.id}/ingest`);
  return { host, show, streamKey: ingest.streamKey };
}

async function requestAccess(fields) {
  const { status } = await server.guest.post('/webhooks/streams', {
    action: 'publish',
    protocol: 'webrtc',
    ip: '203.0.113.7',
    token: '',
    ...fields,
  });

  return status;
}

test("the show's stream key lets its host publish", async () => {
  const { show, streamKey } = await createBroadcast();

  expect(
    await requestAccess({ path: `ingest/${show.id}`, token: streamKey }),
  ).toBe(204);
});

test.each(['', 'wrong'])('the stream key %j is refused', async token => {
  const { show } = await createBroadcast();

  expect(await requestAccess({ path: `ingest/${show.id}`, token })).toBe(401);
});

test("another show's stream key is refused", async () => {
  const { show } = await createBroadcast();
  const { streamKey } = await createBroadcast();

  expect(
    await requestAccess({ path: `ingest/${show.id}`, token: streamKey }),
  ).toBe(401);
});

test('the stream key is refused once the show has ended', async () => {
  const { host, show, streamKey } = await createBroadcast();

  await host.post(`/shows/${show.id}/end`);

  expect(
    await requestAccess({ path: `ingest/${show.id}`, token: streamKey }),
  ).toBe(401);
});

test('the stream key cannot publish to the playback path', async () => {
  const { show, streamKey } = await createBroadcast();

  expect(
    await requestAccess({ path: `live/${show.id}`, token: streamKey }),
  ).toBe(401);
});

test.each([
  ['127.0.0.1', 'read', 'ingest', 204],
  ['127.0.0.1', 'publish', 'live', 204],
  ['127.0.0.1', 'publish', 'ingest', 401],
  ['203.0.113.7', 'publish', 'live', 401],
])(
  'RTSP from %s to %s %s/<id> answers %i',
  async (ip, action, stage, expectedStatus) => {
    const { show } = await createBroadcast();

    expect(
      await requestAccess({
        protocol: 'rtsp',
        ip,
        action,
        path: `${stage}/${show.id}`,
      }),
    ).toBe(expectedStatus);
  },
);

test('no response to a viewer contains the stream key', async () => {
  const { show, streamKey } = await createBroadcast();
  const viewer = await createUser(server);

  for (const url of [
    '/shows',
    `/shows/${show.id}`,
    `/shows/${show.id}/ingest`,
    `/shared-shows/${show.shareSlug}`,
    `/share/${show.shareSlug}`,
  ]) {
    const response = await server.app.inject({
      url,
      headers: { authorization: `Bearer ${viewer.token}` },
    });
    expect(response.body).not.toContain(streamKey);
  }
});
