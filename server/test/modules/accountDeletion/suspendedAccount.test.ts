import { expect, test } from 'vitest';
import { unwrapResponse } from '../../../dev/apiClient.ts';
import { findStoredValues, postSignIn } from '../../support/accounts.ts';
import { suspendUser } from '../../support/moderation.ts';
import { createOrder, listModeratorFlags } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';
import { createFundedSeller } from '../../support/wallets.ts';

const server = useTestServer();

function postDeletion({ email, password }) {
  return server.guest.post('/suspended-account/deletion', { email, password });
}

async function suspendAndErase(user) {
  await suspendUser(server, user);
  await unwrapResponse(postDeletion(user));
  await server.runJobs();
  await server.advanceClock({ hours: 1 });
}

test("a suspended user's email and username are erased", async () => {
  const user = await createUser(server, 'wren_q');

  await suspendAndErase(user);

  expect(await findStoredValues(server, [user.email, user.username])).toEqual(
    [],
  );
});

test('a wrong password deletes nothing', async () => {
  const user = await createUser(server);
  await suspendUser(server, user);

  await postDeletion({ ...user, password: 'wrong' });

  expect((await postSignIn(server, user)).body.code).toBe('account_suspended');
});

test('a user who is not suspended is refused', async () => {
  const user = await createUser(server);

  expect((await postDeletion(user)).body.code).toBe('not_suspended');
});

test('an open order blocks the deletion', async () => {
  const { seller } = await createOrder(server);
  await suspendUser(server, seller);

  expect((await postDeletion(seller)).body.code).toBe('deletion_blocked');
});

test('the balance is flagged as owed instead of paid out', async () => {
  const seller = await createFundedSeller(server);

  await suspendAndErase(seller);

  expect(await server.context.providers.payouts.listPayouts()).toEqual([]);
  expect(await listModeratorFlags(server)).toEqual([
    { type: 'balance_owed_after_deletion', subjectId: seller.id },
  ]);
});

test('the email cannot sign up again', async () => {
  const user = await createUser(server);
  await suspendAndErase(user);

  const { body } = await server.guest.post('/auth/signup', {
    email: user.email,
    username: 'newcomer',
    password: user.password,
  });

  expect(body.code).toBe('email_taken');
});

test('another account cannot change to the email', async () => {
  const user = await createUser(server);
  const otherUser = await createUser(server);
  await suspendAndErase(user);

  const { body } = await otherUser.put('/me/email', {
    email: user.email,
    password: otherUser.password,
  });

  expect(body.code).toBe('email_taken');
});
