import { expect, test } from 'vitest';
import { ADDRESS } from '../support/addresses.ts';
import { useTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const server = useTestServer();

test.each(['Sam\0', 'Sam\ud800'])(
  'the unstorable text %j is a 400',
  async fullName => {
    const user = await createUser(server);

    expect(
      (await user.post('/addresses', { ...ADDRESS, fullName })).status,
    ).toBe(400);
  },
);

test.each(['abc', '0', '-1', '9'.repeat(30)])(
  'the malformed id %s is a 404',
  async id => {
    expect((await server.guest.get(`/items/${id}`)).status).toBe(404);
  },
);

test('a malformed cursor is a 400', async () => {
  expect((await server.guest.get('/users/1/items?cursor=x')).status).toBe(400);
});

test('a body over 64 KB names the limit', async () => {
  const { body } = await server.guest.post('/auth/login', {
    password: 'a'.repeat(70_000),
  });

  expect(body).toEqual({
    code: 'body_too_large',
    message: expect.stringContaining('64 KB'),
  });
});

test('each missing field has its own error', async () => {
  const { body } = await server.guest.post('/auth/signup', {});

  expect(Object.keys(body.fieldErrors)).toEqual([
    'email',
    'username',
    'password',
  ]);
});
