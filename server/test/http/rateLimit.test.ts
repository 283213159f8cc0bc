import { expect, test } from 'vitest';
import { startApp } from '../support/apps.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** Returns the status of the second of two requests that claim different addresses. */
async function getSecondClientStatus(settings) {
  const { app } = await startApp(server, {
    settings: { REQUESTS_PER_MINUTE: 1, ...settings },
  });
  const sendRequest = address =>
    app.inject({
      url: '/.well-known/assetlinks.json',
      headers: { 'x-forwarded-for': address },
    });

  await sendRequest('198.51.100.1');
  return (await sendRequest('198.51.100.2')).statusCode;
}

test('X-Forwarded-For is ignored by default', async () => {
  expect(await getSecondClientStatus({})).toBe(429);
});

test('X-Forwarded-For identifies the clients of a trusted proxy', async () => {
  expect(
    await getSecondClientStatus({ TRUSTED_PROXIES: '127.0.0.1' }),
  ).not.toBe(429);
});
