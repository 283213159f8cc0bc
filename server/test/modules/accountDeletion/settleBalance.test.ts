import { describe, expect, test } from 'vitest';
import { listEmails, requestDeletion } from '../../support/accounts.ts';
import { createOrder, listModeratorFlags } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createFundedSeller } from '../../support/wallets.ts';

const server = useTestServer();

describe('a remaining balance', () => {
  test('is paid out when the user has a bank account', async () => {
    const seller = await createFundedSeller(server);

    await requestDeletion(seller);
    await server.advanceClock({ hours: 1 });

    expect((await server.guest.get('/dev/payouts')).body).toMatchObject([
      { userId: seller.id, amountMinor: 1200 },
    ]);
  });

  test('is flagged to moderators when the user has none', async () => {
    const { seller } = await createOrder(server, { status: 'completed' });

    await requestDeletion(seller);

    expect(await listModeratorFlags(server)).toEqual([
      { type: 'balance_owed_after_deletion', subjectId: seller.id },
    ]);
  });

  test('is named in the last email while it is owed', async () => {
    const { seller } = await createOrder(server, { status: 'completed' });

    await requestDeletion(seller);

    expect(await listEmails(server, seller.email)).toMatchObject([
      { text: expect.stringContaining('We still owe you £12.00') },
    ]);
  });
});
