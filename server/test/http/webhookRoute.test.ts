import { expect, test } from 'vitest';
import { createSignedWebhook } from '../fakes/webhooks.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

async function postWebhook(reference, overrides = {}) {
  const { statusCode } = await server.app.inject({
    method: 'POST',
    url: '/webhooks/payouts',
    ...createSignedWebhook({ subject: 'payout', reference }),
    ...overrides,
  });

  return statusCode;
}

test.each(['{}', ''])(
  'the body "%s" under another signature is refused',
  async payload => {
    expect(await postWebhook('1', { payload })).toBe(400);
  },
);

test.each(['999', 'not-our-id'])(
  'the unknown reference %s is acknowledged',
  async reference => {
    expect(await postWebhook(reference)).toBe(204);
  },
);

test('a failure to read the state asks the provider to send again', async () => {
  server.context.providers.scriptFault('getPayout', 'timeout_before');

  expect(await postWebhook('1')).toBe(500);
});
