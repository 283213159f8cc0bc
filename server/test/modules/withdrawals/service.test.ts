import { describe, expect, test } from 'vitest';
import { withTransaction } from '../../../src/database/transaction.ts';
import { withdrawRemainingBalance } from '../../../src/modules/withdrawals/service.ts';
import { overlapRequests } from '../../support/locks.ts';
import { createOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import {
  createFundedSeller,
  getWallet,
  postWithdrawal,
} from '../../support/wallets.ts';

const server = useTestServer();

function listPayouts() {
  return server.context.providers.payouts.listPayouts();
}

describe('POST /withdrawals', () => {
  test('moves the amount from the wallet to a payout', async () => {
    const seller = await createFundedSeller(server);

    const response = await postWithdrawal(seller, { amountMinor: 500 });

    expect(response).toMatchObject({
      status: 201,
      body: { status: 'pending' },
    });
    expect((await getWallet(seller)).availableMinor).toBe(700);
    expect(await listPayouts()).toMatchObject([
      { userId: seller.id, amountMinor: 500 },
    ]);
  });

  test('accepts one of two concurrent £12 withdrawals from £12', async () => {
    const seller = await createFundedSeller(server);

    const responses = await overlapRequests(server, 'wallets', [
      () => postWithdrawal(seller),
      () => postWithdrawal(seller),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await listPayouts()).toHaveLength(1);
  });

  test('returns the same withdrawal for a concurrent replay', async () => {
    const seller = await createFundedSeller(server);
    const fields = { idempotencyKey: 'key' };

    const [first, second] = await overlapRequests(server, 'wallets', [
      () => postWithdrawal(seller, fields),
      () => postWithdrawal(seller, fields),
    ]);

    expect(second).toMatchObject({ status: 201, body: { id: first.body.id } });
  });

  test('refuses a used key with another amount', async () => {
    const seller = await createFundedSeller(server);
    await postWithdrawal(seller, { idempotencyKey: 'key', amountMinor: 100 });

    const { body } = await postWithdrawal(seller, {
      idempotencyKey: 'key',
      amountMinor: 200,
    });

    expect(body.code).toBe('idempotency_key_reused');
  });

  test('leaves pending money out of the available amount', async () => {
    const seller = await createFundedSeller(server);
    await createOrder(server, { seller });

    const { body } = await postWithdrawal(seller, { amountMinor: 1201 });

    expect(body.fieldErrors).toEqual({
      amountMinor: 'You have £12.00 available.',
    });
  });

  test.each([
    [0, 400],
    [-100, 400],
    [1.5, 400],
    [1e12, 409],
  ])('answers the amount %d with %d', async (amountMinor, status) => {
    const seller = await createFundedSeller(server);

    expect((await postWithdrawal(seller, { amountMinor })).status).toBe(status);
  });

  test('needs the current password', async () => {
    const seller = await createFundedSeller(server);

    expect(
      (await postWithdrawal(seller, { password: 'incorrect' })).body.code,
    ).toBe('wrong_password');
  });

  test('needs a verified email', async () => {
    const { seller } = await createOrder(server, { status: 'completed' });

    expect((await postWithdrawal(seller)).body.code).toBe('email_not_verified');
  });

  test('needs a payout account', async () => {
    const { seller } = await createOrder(server, { status: 'completed' });
    await server.context.pool.query('UPDATE users SET email_verified = true');

    expect((await postWithdrawal(seller)).body.code).toBe(
      'payout_account_required',
    );
  });
});

describe('withdrawRemainingBalance', () => {
  function withdrawBalance(user) {
    return withTransaction(server.context.pool, transaction =>
      withdrawRemainingBalance(server.context, transaction, user.id),
    );
  }

  test('pays out the whole available balance', async () => {
    const owedMinor = await withdrawBalance(await createFundedSeller(server));
    await server.runJobs();

    expect(owedMinor).toBe(0);
    expect(await listPayouts()).toMatchObject([{ amountMinor: 1200 }]);
  });

  test('returns the amount owed when there is no payout account', async () => {
    const { seller } = await createOrder(server, { status: 'completed' });

    expect(await withdrawBalance(seller)).toBe(1200);
  });
});
