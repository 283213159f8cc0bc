import { expect, test } from 'vitest';
import { useTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const server = useTestServer();

test('the test logins are only the demo members that exist', async () => {
  await createUser(server, 'maya_k');
  await createUser(server, 'sam_01');

  const { body } = await server.guest.get('/dev/logins');

  expect(body).toMatchObject([{ username: 'maya_k' }]);
});
