import { expect, test } from 'vitest';
import { signInAgain } from '../../support/accounts.ts';
import { openSocket } from '../../support/sockets.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function listDevices(user) {
  return (await user.get('/me/devices')).body.items;
}

test('the calling device is listed first', async () => {
  const user = await createUser(server);
  await signInAgain(server, user, 'Pixel 9');

  expect(await listDevices(user)).toMatchObject([
    { isCurrent: true },
    { isCurrent: false, name: 'Pixel 9' },
  ]);
});

test('signing a device out closes its socket', async () => {
  const user = await createUser(server);
  const socket = await openSocket(server, await signInAgain(server, user));
  const [, otherDevice] = await listDevices(user);

  await user.delete(`/me/devices/${otherDevice.id}`);

  expect(await socket.closeCode).toBe(4401);
});

test('signing out all other devices keeps the calling one', async () => {
  const user = await createUser(server);
  await signInAgain(server, user);
  await signInAgain(server, user);

  await user.delete('/me/devices');

  expect(await listDevices(user)).toMatchObject([{ isCurrent: true }]);
});

test("another user's device is not found", async () => {
  const [device] = await listDevices(await createUser(server));
  const otherUser = await createUser(server);

  expect((await otherUser.delete(`/me/devices/${device.id}`)).status).toBe(404);
});
