import { expect, test } from 'vitest';
import { withTransaction } from '../../../src/database/transaction.ts';
import { addWalletEntry } from '../../../src/modules/wallet/entries.ts';
import { createOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

function addOrderEntry({ order, seller }, kind, amountMinor = 1200) {
  return withTransaction(server.context.pool, transaction =>
    addWalletEntry(
      transaction,
      { userId: seller.id, orderId: order.id, kind, amountMinor },
      new Date(),
    ),
  );
}

test('an order cannot be credited twice', async () => {
  const sale = await createOrder(server);

  await expect(addOrderEntry(sale, 'sale_pending')).rejects.toThrow(
    'wallet_entries_order_id_kind_key',
  );
});

test('a released sale cannot be reversed', async () => {
  const sale = await createOrder(server, { status: 'completed' });
  await createOrder(server, { seller: sale.seller });

  await expect(addOrderEntry(sale, 'refund_reversal')).rejects.toThrow(
    'wallet_entries_sale_outcome',
  );
});

test('an entry cannot make a balance negative', async () => {
  const sale = await createOrder(server);

  await expect(addOrderEntry(sale, 'sale_released', 1201)).rejects.toThrow(
    'wallets_pending_not_negative',
  );
});

test.each([
  'UPDATE wallet_entries SET amount_minor = 1',
  'DELETE FROM wallet_entries',
])('the database refuses "%s"', async statement => {
  await createOrder(server);

  await expect(server.context.pool.query(statement)).rejects.toThrow(
    'append-only',
  );
});
