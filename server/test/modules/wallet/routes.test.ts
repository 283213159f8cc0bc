import { expect, test } from 'vitest';
import { createOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';
import {
  createFundedSeller,
  getWallet,
  postWithdrawal,
} from '../../support/wallets.ts';

const server = useTestServer();

async function listTransactions(user, query = '') {
  return (await user.get(`/wallet/transactions${query}`)).body;
}

test('a new user has empty balances', async () => {
  expect(await getWallet(await createUser(server))).toEqual({
    availableMinor: 0,
    pendingMinor: 0,
  });
});

test.each([
  ['paid', 'sale_pending'],
  ['completed', 'sale_released'],
  ['cancelled', 'sale_refunded'],
])(
  'a %s order is one transaction with the status %s',
  async (orderStatus, status) => {
    const { seller, order } = await createOrder(server, {
      status: orderStatus,
    });

    expect((await listTransactions(seller)).items).toMatchObject([
      { status, orderId: order.id, amountMinor: 1200 },
    ]);
  },
);

test("a sale shows the item's title and photo", async () => {
  const { seller, item } = await createOrder(server);

  expect((await listTransactions(seller)).items).toMatchObject([
    { title: item.title, photo: item.photos[0] },
  ]);
});

test("a buyer sees none of the seller's transactions", async () => {
  const { buyer } = await createOrder(server);

  expect((await listTransactions(buyer)).items).toEqual([]);
});

test('a failed withdrawal is one transaction', async () => {
  const seller = await createFundedSeller(server);
  server.context.providers.scriptFault('createPayout', 'refusal');

  await postWithdrawal(seller);

  expect((await listTransactions(seller)).items).toMatchObject([
    { status: 'withdrawal_failed', title: 'Withdrawal', photo: null },
    { status: 'sale_released' },
  ]);
});

test('pages hold each transaction once, newest first', async () => {
  const seller = await createFundedSeller(server);
  await postWithdrawal(seller, { amountMinor: 100 });
  await postWithdrawal(seller, { amountMinor: 200 });

  const first = await listTransactions(seller, '?limit=2');
  const second = await listTransactions(
    seller,
    `?limit=2&cursor=${first.nextCursor}`,
  );

  expect(
    [...first.items, ...second.items].map(({ amountMinor }) => amountMinor),
  ).toEqual([200, 100, 1200]);
});
