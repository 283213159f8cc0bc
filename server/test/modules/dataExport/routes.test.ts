import { expect, test } from 'vitest';
import { requestDeletion } from '../../support/accounts.ts';
import { createActiveUser } from '../../support/activeUser.ts';
import { ADDRESS } from '../../support/addresses.ts';
import { suspendUser } from '../../support/moderation.ts';
import { downloadMedia } from '../../support/photos.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createExportUrl(user) {
  return (await user.post('/me/exports')).body.url;
}

test('every section of an active user has data', async () => {
  const { user } = await createActiveUser(server);

  const { body } = await downloadMedia(server, await createExportUrl(user));

  expect(body.account.username).toBe(user.username);
  expect(Object.keys(body).filter(name => body[name].length === 0)).toEqual([]);
});

test("the file holds no secret and none of the other party's details", async () => {
  const { user, partner } = await createActiveUser(server);

  const { body } = await downloadMedia(server, await createExportUrl(user));

  expect(JSON.stringify(body)).not.toMatch(
    new RegExp(`argon2|token|${partner.email}|${ADDRESS.line1}`, 'i'),
  );
});

test('the URL expires within 30 minutes', async () => {
  const url = await createExportUrl(await createUser(server));

  await server.advanceClock({ minutes: 30 });

  expect((await downloadMedia(server, url)).status).toBe(404);
});

test("the signature does not open another user's export", async () => {
  const user = await createUser(server);
  const otherUser = await createUser(server);
  const url = await createExportUrl(user);

  const response = await downloadMedia(
    server,
    url.replace(`/export/${user.id}/`, `/export/${otherUser.id}/`),
  );

  expect(response.status).toBe(404);
});

test('the URL stops working when the account is deleted', async () => {
  const user = await createUser(server);
  const url = await createExportUrl(user);

  await requestDeletion(user);

  expect((await downloadMedia(server, url)).status).toBe(404);
});

test('a suspended user gets the export with their password', async () => {
  const user = await createUser(server);
  const { email, password } = user;
  await suspendUser(server, user);

  const { body } = await server.guest.post('/suspended-account/exports', {
    email,
    password,
  });

  expect((await downloadMedia(server, body.url)).body.account.id).toBe(user.id);
});

test("a wrong password does not get a suspended user's export", async () => {
  const user = await createUser(server);
  await suspendUser(server, user);

  const { status } = await server.guest.post('/suspended-account/exports', {
    email: user.email,
    password: 'wrong',
  });

  expect(status).toBe(401);
});
