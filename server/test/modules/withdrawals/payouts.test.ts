import { expect, test, vi } from 'vitest';
import { handlePayoutWebhook } from '../../../src/modules/withdrawals/payouts.ts';
import { requestDeletion } from '../../support/accounts.ts';
import { listModeratorFlags } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createModerator } from '../../support/users.ts';
import {
  createFundedSeller,
  getWallet,
  postWithdrawal,
} from '../../support/wallets.ts';

const server = useTestServer();

async function createWithdrawal() {
  const seller = await createFundedSeller(server);
  const { body } = await postWithdrawal(seller);

  return { seller, ...body };
}

async function getLatestStatus(seller) {
  return (await seller.get('/wallet/transactions')).body.items[0].status;
}

function postPayoutEvent(id, type) {
  return server.guest.post(`/dev/payouts/${id}/events`, { type });
}

test('a webhook marks the withdrawal paid', async () => {
  const { id, seller } = await createWithdrawal();

  await postPayoutEvent(id, 'paid');

  expect(await getLatestStatus(seller)).toBe('withdrawal_paid');
});

test('polling marks the withdrawal paid when no webhook comes', async () => {
  const { seller } = await createWithdrawal();

  await server.advanceClock({ hours: 25 });

  expect(await getLatestStatus(seller)).toBe('withdrawal_paid');
});

test('a refused payout restores the balance', async () => {
  server.context.providers.scriptFault('createPayout', 'refusal');

  const { seller, status } = await createWithdrawal();

  expect(status).toBe('failed');
  expect((await getWallet(seller)).availableMinor).toBe(1200);
});

test('a refusal whose webhook comes early restores the balance once', async () => {
  const seller = await createFundedSeller(server);
  server.context.providers.scriptFault('createPayout', 'refusal');
  server.context.providers.setWebhookMode('early');

  await postWithdrawal(seller);

  expect((await getWallet(seller)).availableMinor).toBe(1200);
});

test.each(['timeout_before', 'timeout_after'])(
  'the fault %s leads to one payout',
  async fault => {
    server.context.providers.scriptFault('createPayout', fault);
    const { seller, status } = await createWithdrawal();

    await server.runJobs();

    expect(status).toBe('pending');
    expect((await getWallet(seller)).availableMinor).toBe(0);
    expect(await server.context.providers.payouts.listPayouts()).toHaveLength(
      1,
    );
  },
);

test('duplicated and reordered webhooks restore a returned payout once', async () => {
  const { id, seller } = await createWithdrawal();
  const { payouts, deliverWebhooks } = server.context.providers;
  await postPayoutEvent(id, 'paid');

  await payouts.settlePayout(id, 'returned');
  await deliverWebhooks({ isDuplicated: true, isReversed: true });

  expect((await getWallet(seller)).availableMinor).toBe(1200);
});

test('a stale read of a returned payout does not mark it paid', async () => {
  const { id, seller } = await createWithdrawal();
  await postPayoutEvent(id, 'returned');
  vi.spyOn(server.context.providers.payouts, 'getPayout').mockResolvedValueOnce(
    { status: 'paid', amountMinor: 1200 },
  );

  await handlePayoutWebhook(server.context, {
    subject: 'payout',
    reference: id,
  });

  expect(await getLatestStatus(seller)).toBe('withdrawal_failed');
});

test('polling restores a returned payout when no webhook comes', async () => {
  const { id, seller } = await createWithdrawal();
  await postPayoutEvent(id, 'paid');
  server.context.providers.setWebhookMode('missing');

  await postPayoutEvent(id, 'returned');
  await server.advanceClock({ hours: 26 });

  expect((await getWallet(seller)).availableMinor).toBe(1200);
});

test('each change of status is emailed once', async () => {
  const { id } = await createWithdrawal();

  await postPayoutEvent(id, 'paid');
  await postPayoutEvent(id, 'paid');
  await postPayoutEvent(id, 'returned');
  await server.runJobs();

  expect(
    server.context.mailer.outbox.map(({ subject }) => subject).slice(-3),
  ).toEqual([
    '£12.00 is on its way to your bank',
    '£12.00 has been paid to your bank',
    '£12.00 is back in your wallet',
  ]);
});

test('a payout returned after account deletion is flagged to moderators', async () => {
  const { id, seller } = await createWithdrawal();
  await server.context.pool.query(
    'UPDATE users SET deleted_at = now() WHERE id = $1',
    [seller.id],
  );

  await postPayoutEvent(id, 'returned');

  expect(await listModeratorFlags(server)).toEqual([
    { type: 'payout_failed_after_deletion', subjectId: seller.id },
  ]);
});

test('a second payout returned after account deletion reopens the resolved flag', async () => {
  const seller = await createFundedSeller(server);
  const moderator = await createModerator(server);
  const first = await postWithdrawal(seller, { amountMinor: 600 });
  const second = await postWithdrawal(seller, { amountMinor: 600 });
  await requestDeletion(seller);
  await postPayoutEvent(first.body.id, 'returned');
  await server.context.pool.query(
    'UPDATE moderator_flags SET resolved_at = now()',
  );

  await postPayoutEvent(second.body.id, 'returned');

  expect((await moderator.get('/moderation/flags')).body.items).toMatchObject([
    { description: expect.stringContaining('£12.00') },
  ]);
});
