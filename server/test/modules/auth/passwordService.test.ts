import { describe, expect, test } from 'vitest';
import {
  getLatestCode,
  listEmails,
  postSignIn,
  signInAgain,
} from '../../support/accounts.ts';
import { openSocket } from '../../support/sockets.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();
const NEW_PASSWORD = 'battery staple';

function postCodeRequest(email) {
  return server.guest.post('/auth/password-reset/codes', { email });
}

function postReset(email, code, newPassword = NEW_PASSWORD) {
  return server.guest.post('/auth/password-reset', {
    email,
    code,
    newPassword,
  });
}

async function resetPassword(user) {
  await postCodeRequest(user.email);
  return postReset(user.email, await getLatestCode(server, user.email));
}

function putPassword(user, password = user.password) {
  return user.put('/me/password', { password, newPassword: NEW_PASSWORD });
}

describe('resetting a password', () => {
  test('the caller is signed in', async () => {
    const user = await createUser(server);

    const { body } = await resetPassword(user);

    expect(body).toMatchObject({
      token: expect.any(String),
      user: { id: user.id },
    });
  });

  test('the previous password stops working', async () => {
    const user = await createUser(server);

    await resetPassword(user);

    expect((await postSignIn(server, user)).status).toBe(401);
  });

  test('a device on another process is signed out and its socket closed', async () => {
    const user = await createUser(server);
    const socket = await openSocket(await startSecondServer(server), user);

    await resetPassword(user);

    expect(await socket.closeCode).toBe(4401);
    expect((await user.get('/me')).status).toBe(401);
  });

  test('a code request for an unknown address gets the same response', async () => {
    const user = await createUser(server);

    const known = await postCodeRequest(user.email);
    const unknown = await postCodeRequest('nobody@example.com');

    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  test('a guess for an unknown address gets the same response', async () => {
    const user = await createUser(server);

    const known = await postReset(user.email, '123456');
    const unknown = await postReset('nobody@example.com', '123456');

    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  test('an email verification code is refused', async () => {
    const user = await createUser(server);
    await user.post('/me/email/codes');

    const { body } = await postReset(
      user.email,
      await getLatestCode(server, user.email),
    );

    expect(body.code).toBe('invalid_code');
  });

  test('a password that is too short leaves the code usable', async () => {
    const user = await createUser(server);
    await postCodeRequest(user.email);
    const code = await getLatestCode(server, user.email);

    await postReset(user.email, code, 'short');

    expect((await postReset(user.email, code)).status).toBe(200);
  });

  test('a sign-in lockout ends', async () => {
    const user = await createUser(server);
    await Promise.all(
      Array.from({ length: 11 }, () =>
        postSignIn(server, user, { password: 'wrong' }),
      ),
    );

    expect((await resetPassword(user)).status).toBe(200);
  });
});

describe('changing a password', () => {
  test('the new password signs in', async () => {
    const user = await createUser(server);

    await putPassword(user);

    expect(
      (await postSignIn(server, user, { password: NEW_PASSWORD })).status,
    ).toBe(200);
  });

  test('only the calling device stays signed in', async () => {
    const user = await createUser(server);
    const otherDevice = await signInAgain(server, user);

    await putPassword(user);

    expect((await user.get('/me')).status).toBe(200);
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  test('the user is emailed', async () => {
    const user = await createUser(server);

    await putPassword(user);

    expect(await listEmails(server, user.email)).toMatchObject([
      { subject: 'Your password was changed' },
    ]);
  });

  test('the current password is required', async () => {
    const user = await createUser(server);

    expect((await putPassword(user, 'wrong')).body.code).toBe('wrong_password');
  });
});
