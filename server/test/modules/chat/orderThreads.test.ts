import { expect, test } from 'vitest';
import { TEST_CARDS } from '../../support/cards.ts';
import { listMessages, sendOverSocket } from '../../support/chats.ts';
import { addPaymentDetails, postCheckout } from '../../support/checkouts.ts';
import { createAcceptedOffer } from '../../support/offers.ts';
import { createOrder } from '../../support/orders.ts';
import { openSocket } from '../../support/sockets.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createOrderChat(options = {}) {
  const fixture = await createOrder(server, options);
  const { body: thread } = await fixture.seller.post(
    `/orders/${fixture.order.id}/thread`,
  );

  return { ...fixture, thread };
}

async function sendAfterBlock(status) {
  const { buyer, seller, thread } = await createOrderChat({ status });
  await seller.put(`/users/${buyer.id}/block`);

  return sendOverSocket(await openSocket(server, buyer), thread);
}

test("the seller opens an order's thread, which holds the order's events", async () => {
  const { buyer, seller, order, thread } = await createOrderChat();

  expect(thread).toMatchObject({ buyerId: buyer.id, orderId: order.id });
  expect(await listMessages(seller, thread)).toMatchObject([
    { kind: 'system', orderId: order.id },
  ]);
});

test("a third user cannot open an order's thread", async () => {
  const { order } = await createOrder(server);
  const thirdUser = await createUser(server);

  expect((await thirdUser.post(`/orders/${order.id}/thread`)).status).toBe(404);
});

test.each(['paid', 'disputed'])(
  'a block leaves the thread of a %s order usable',
  async status => {
    expect(await sendAfterBlock(status)).toMatchObject({ kind: 'user' });
  },
);

test.each(['completed', 'cancelled'])(
  'a block closes the thread of a %s order',
  async status => {
    expect(await sendAfterBlock(status)).toMatchObject({ code: 'blocked' });
  },
);

test('a purchase at the agreed price uses the offer', async () => {
  const { buyer, seller, item, thread } = await createAcceptedOffer(server);

  const { order } = await createOrder(server, { buyer, seller, item });

  expect(order).toMatchObject({ itemMinor: 4200, totalMinor: 4879 });
  expect((await buyer.get(`/threads/${thread.id}/offers`)).body).toMatchObject([
    { status: 'used' },
  ]);
});

test('another buyer pays the listed price, and the offer becomes unavailable', async () => {
  const { buyer, seller, item, thread } = await createAcceptedOffer(server);

  const { order } = await createOrder(server, { seller, item });

  expect(order.itemMinor).toBe(4800);
  expect((await buyer.get(`/threads/${thread.id}/offers`)).body).toMatchObject([
    { status: 'unavailable', availableActions: [] },
  ]);
});

test('a buyer who left the card challenge can resume from the chat at the agreed price', async () => {
  const { buyer, item, thread, offer } = await createAcceptedOffer(server);
  const payer = await addPaymentDetails(buyer, TEST_CARDS.challenged);

  await postCheckout(payer, [item], { expectedTotalMinor: offer.totalMinor });

  expect(
    (await buyer.get(`/threads/${thread.id}`)).body.availableActions,
  ).toContain('resume_checkout');
  expect((await buyer.get(`/threads/${thread.id}/offers`)).body).toMatchObject([
    { status: 'accepted', availableActions: ['buy'] },
  ]);
});
