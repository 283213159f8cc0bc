import { expect, test } from 'vitest';
import { findDifferences } from '../../src/reconciliation/findDifferences.ts';
import { createOpenCheckout } from '../support/checkouts.ts';
import { runCommand } from '../support/commands.ts';
import { createOrder } from '../support/orders.ts';
import { useTestServer } from '../support/testServer.ts';
import { createFundedSeller, postWithdrawal } from '../support/wallets.ts';

const server = useTestServer();

async function createHistory() {
  await createOrder(server, { status: 'cancelled' });
  await postWithdrawal(await createFundedSeller(server), { amountMinor: 500 });
  await server.advanceClock({ hours: 25 });
}

test('orders, refunds and withdrawals that agree give no difference', async () => {
  await createHistory();
  await createOrder(server, { status: 'disputed' });

  expect(await findDifferences(server.context)).toEqual([]);
});

test('calls that are still being retried give no difference', async () => {
  server.context.providers.scriptFault('refundPayment', 'timeout_after', 5);
  server.context.providers.scriptFault('createPayout', 'timeout_before', 5);
  await createOrder(server, { status: 'cancelled' });
  await postWithdrawal(await createFundedSeller(server));
  await createOpenCheckout(server);

  expect(await findDifferences(server.context)).toEqual([]);
});

test.each([
  [
    'DELETE FROM fake_providers.payments',
    'provider capturedMinor is 0, expected 1629',
  ],
  [
    'UPDATE fake_providers.payments SET refunded_minor = 0',
    'provider refundedMinor is 0, expected 1629',
  ],
  [
    'UPDATE fake_providers.payments SET refunded_minor = 1629',
    'provider refundedMinor is 1629, expected 0',
  ],
  ['DELETE FROM refunds', 'refund row exists is false, expected true'],
  ['DELETE FROM fake_providers.payouts', 'the provider has no payout'],
  [
    'UPDATE fake_providers.payouts SET amount_minor = 501',
    'provider amountMinor is 501, expected 500',
  ],
  [
    "UPDATE fake_providers.payouts SET status = 'returned'",
    'provider status is failed, expected paid',
  ],
  [
    "UPDATE withdrawals SET status = 'failed'",
    'sum of available entries is -500, expected 0',
  ],
  [
    "UPDATE orders SET status = 'disputed'",
    'sum of pending entries is 0, expected 1200',
  ],
  [
    'UPDATE wallets SET available_minor = 701',
    'sum of available entries is 700, expected 701',
  ],
])('"%s" is reported as "%s"', async (statement, difference) => {
  await createHistory();

  await server.context.pool.query(statement);

  expect(await findDifferences(server.context)).toContainEqual(
    expect.stringContaining(difference),
  );
});

test('a charge without an order is reported', async () => {
  const { checkout } = await createOpenCheckout(server);
  await server.advanceClock({ minutes: 16 });

  await server.context.pool.query(
    "UPDATE fake_providers.payments SET status = 'captured'",
  );

  expect(await findDifferences(server.context)).toEqual([
    `checkout ${checkout.id}: provider capturedMinor is 1629, expected 0`,
  ]);
});

test('the command exits with 1 on a difference', async () => {
  await createOrder(server);
  await server.context.pool.query('UPDATE wallets SET pending_minor = 1');

  expect(await runCommand(server, ['dev/reconcile.ts'])).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('Differences found: 1'),
  });
});
