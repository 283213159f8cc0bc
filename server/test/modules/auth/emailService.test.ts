import { describe, expect, test } from 'vitest';
import {
  findStoredValues,
  getLatestCode,
  listEmails,
} from '../../support/accounts.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createUserWithCode() {
  const user = await createUser(server);
  await user.post('/me/email/codes');

  return { user, code: await getLatestCode(server, user.email) };
}

function postCode(user, code) {
  return user.post('/me/email/verification', { code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function putEmail(user, email, password = user.password) {
  return user.put('/me/email', { email, password });
}

describe('email verification', () => {
  test('the emailed code verifies the address', async () => {
    const { user, code } = await createUserWithCode();

    expect((await postCode(user, code)).body.emailVerified).toBe(true);
  });

  test('a code pasted with spaces is accepted', async () => {
    const { user, code } = await createUserWithCode();

    const response = await postCode(
      user,
      ` ${code.slice(0, 3)} ${code.slice(3)} `,
    );

    expect(response.status).toBe(200);
  });

  test('the stored code is hashed', async () => {
    const { code } = await createUserWithCode();

    const { rows } = await server.context.pool.query(
      'SELECT code_hash FROM verification_codes',
    );

    expect(rows[0].code_hash.includes(code)).toBe(false);
  });

  test('a code works once', async () => {
    const { user, code } = await createUserWithCode();
    await postCode(user, code);

    expect((await postCode(user, code)).body.code).toBe('invalid_code');
  });

  test('a code expires after 10 minutes', async () => {
    const { user, code } = await createUserWithCode();

    await server.advanceClock({ minutes: 10 });

    expect((await postCode(user, code)).body.code).toBe('invalid_code');
  });

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong guesses on another process, the code gets status %i',
    async (guessCount, status) => {
      const { user, code } = await createUserWithCode();
      const { guest } = await startSecondServer(server);

      await Promise.all(
        Array.from({ length: guessCount }, () =>
          guest.post(
            '/me/email/verification',
            { code: getWrongCode(code) },
            { authorization: `Bearer ${user.token}` },
          ),
        ),
      );

      expect((await postCode(user, code)).status).toBe(status);
    },
  );

  test('the sixth request for a code in 15 minutes is refused', async () => {
    const user = await createUser(server);
    await Promise.all(
      Array.from({ length: 5 }, () => user.post('/me/email/codes')),
    );

    expect((await user.post('/me/email/codes')).status).toBe(429);
  });

  test('a code for the previous address does not verify the new one', async () => {
    const { user, code } = await createUserWithCode();
    await putEmail(user, 'new@example.com');

    expect((await postCode(user, code)).body.code).toBe('invalid_code');
  });
});

describe('changing the email address', () => {
  test('the new address is unverified', async () => {
    const { user, code } = await createUserWithCode();
    await postCode(user, code);

    const { body } = await putEmail(user, ' New@Example.com ');

    expect(body).toMatchObject({
      email: 'new@example.com',
      emailVerified: false,
    });
  });

  test('the previous address is told', async () => {
    const user = await createUser(server);

    await putEmail(user, 'new@example.com');

    expect(await listEmails(server, user.email)).toMatchObject([
      { text: expect.stringContaining('new@example.com') },
    ]);
  });

  test('the previous address is not kept once it has been told', async () => {
    const user = await createUser(server);
    await putEmail(user, 'new@example.com');

    await server.runJobs();

    expect(await findStoredValues(server, [user.email])).toEqual([]);
  });

  test('the current password is required', async () => {
    const user = await createUser(server);

    const { body } = await putEmail(user, 'new@example.com', 'wrong password');

    expect(body.code).toBe('wrong_password');
  });

  test("another account's address is refused", async () => {
    const user = await createUser(server);
    const otherUser = await createUser(server);

    expect((await putEmail(user, otherUser.email)).body.code).toBe(
      'email_taken',
    );
  });
});
