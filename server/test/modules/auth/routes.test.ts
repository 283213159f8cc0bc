import { describe, expect, test } from 'vitest';
import { connectSocket, openSocket } from '../../support/sockets.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

function signUp(fields = {}) {
  return server.guest.post('/auth/signup', {
    email: 'sam@example.com',
    username: 'sam_01',
    password: 'correct horse',
    ...fields,
  });
}

describe('sign-up', () => {
  test('returns a token that authenticates the new account', async () => {
    const { body } = await signUp();

    const account = await server.guest.get('/me', undefined, {
      authorization: `Bearer ${body.token}`,
    });

    expect(account.body).toMatchObject({
      id: body.user.id,
      username: 'sam_01',
    });
  });

  test('ignores letter case and surrounding spaces', async () => {
    const { body } = await signUp({
      email: ' Sam@Example.COM ',
      username: 'Sam_01',
    });

    expect(body.user).toMatchObject({
      email: 'sam@example.com',
      username: 'sam_01',
    });
  });

  test.each(['ab', 'a'.repeat(21), 'sam!', 'sam k'])(
    'refuses the username %s',
    async username => {
      const { body } = await signUp({ username });

      expect(body.fieldErrors).toEqual({
        username: 'Use 3 to 20 letters, numbers or underscores.',
      });
    },
  );

  test('refuses a reserved username', async () => {
    expect((await signUp({ username: 'Support' })).body.code).toBe(
      'username_taken',
    );
  });

  test('refuses a username that is taken', async () => {
    await signUp();

    expect((await signUp({ email: 'other@example.com' })).body.code).toBe(
      'username_taken',
    );
  });

  test('refuses an email that is taken', async () => {
    await signUp();

    expect((await signUp({ username: 'other' })).body.code).toBe('email_taken');
  });

  test('names the minimum length of a password', async () => {
    const { body } = await signUp({ password: 'short' });

    expect(body.fieldErrors).toEqual({
      password: 'Use at least 8 characters.',
    });
  });
});

describe('sign-in', () => {
  test.each([{ email: ' SAM@example.com' }, { username: 'Sam_01 ' }])(
    'accepts %o',
    async identifier => {
      await signUp();

      const response = await server.guest.post('/auth/login', {
        ...identifier,
        password: 'correct horse',
      });

      expect(response.status).toBe(200);
    },
  );

  test('answers a wrong password as it answers an unknown account', async () => {
    await signUp();

    const [wrongPassword, unknownAccount] = await Promise.all(
      ['sam_01', 'nobody'].map(username =>
        server.guest.post('/auth/login', { username, password: 'wrong' }),
      ),
    );

    expect(wrongPassword).toEqual({ ...unknownAccount, status: 401 });
  });

  test('limits password attempts across server processes', async () => {
    const { username, password } = await createUser(server);
    const secondServer = await startSecondServer(server);

    for (let attempt = 0; attempt < 10; attempt += 1) {
      await server.guest.post('/auth/login', { username, password: 'wrong' });
    }
    const response = await secondServer.guest.post('/auth/login', {
      username,
      password,
    });

    expect(response.body.code).toBe('too_many_attempts');
  });
});

describe('sessions', () => {
  test('signing out invalidates the token', async () => {
    const user = await createUser(server);

    await user.post('/auth/logout');

    expect((await user.get('/me')).status).toBe(401);
  });

  test("signing out closes the session's socket on another process", async () => {
    const user = await createUser(server);
    const socket = await openSocket(await startSecondServer(server), user);

    await user.post('/auth/logout');

    expect(await socket.closeCode).toBe(4401);
  });

  test('an unknown token closes the socket with 4401', async () => {
    expect(await connectSocket(server, 'unknown').closeCode).toBe(4401);
  });

  test.each([
    [{ days: 89, hours: 23 }, 200],
    [{ days: 90 }, 401],
  ])(
    'a session that was idle for %j gets status %i',
    async (idleDuration, status) => {
      const user = await createUser(server);

      await server.advanceClock(idleDuration);

      expect((await user.get('/me')).status).toBe(status);
    },
  );

  test('use extends a session', async () => {
    const user = await createUser(server);

    await server.advanceClock({ days: 60 });
    await user.get('/me');
    await server.advanceClock({ days: 60 });

    expect((await user.get('/me')).status).toBe(200);
  });
});
