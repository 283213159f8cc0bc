import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createMediaMtxProvider } from '../../src/providers/mediaMtxProvider.ts';

/** Answers the adapter's requests from `responses`, and any other with 404. */
async function createProvider(responses) {
  const api = Fastify();
  const requests = [];

  api.all('/v3/*', (request, reply) => {
    const key = `${request.method} ${request.params['*']}`;
    const { status, body } = responses[key] ?? { status: 404 };
    requests.push(key);
    return reply.code(status).send(body);
  });
  onTestFinished(() => api.close());

  const provider = createMediaMtxProvider({
    MEDIAMTX_API_URL: await api.listen({ host: '127.0.0.1', port: 0 }),
    MEDIAMTX_WHIP_URL: 'https://whip.invalid',
    MEDIAMTX_HLS_URL: 'https://hls.invalid',
  });

  return { provider, requests };
}

test('a partial configuration is refused', () => {
  expect(() =>
    createMediaMtxProvider({ MEDIAMTX_HLS_URL: 'https://hls.invalid' }),
  ).toThrow('must be set together');
});

test('a show is publishing only when its ingest path is ready', async () => {
  const items = [
    { name: 'ingest/1', ready: true },
    { name: 'ingest/2', ready: false },
    { name: 'live/3', ready: true },
  ];
  const { provider } = await createProvider({
    'GET paths/list': { status: 200, body: { items } },
  });

  expect(await provider.filterPublishingShows(['1', '2', '3'])).toEqual(['1']);
});

test("stopStream kicks the publisher's session", async () => {
  const { provider, requests } = await createProvider({
    'GET paths/get/ingest/1': { status: 200, body: { source: { id: 'abc' } } },
  });

  await provider.stopStream('1');

  expect(requests).toContain('POST webrtcsessions/kick/abc');
});

test('stopStream resolves when nobody is publishing', async () => {
  const { provider } = await createProvider({});

  await expect(provider.stopStream('1')).resolves.toBeUndefined();
});

test('stopStream rejects on a server error, so that its job is retried', async () => {
  const { provider } = await createProvider({
    'GET paths/get/ingest/1': { status: 500 },
  });

  await expect(provider.stopStream('1')).rejects.toThrow('status 500');
});
