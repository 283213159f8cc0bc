import { describe, expect, test } from 'vitest';
import { CLAIM, createOrder, getOrder } from '../../support/orders.ts';
import { createPhotoUrl, downloadMedia } from '../../support/photos.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';
import { getWallet } from '../../support/wallets.ts';

const server = useTestServer();

function createDisputedOrder(options = {}) {
  return createOrder(server, { status: 'disputed', ...options });
}

describe('opening a claim', () => {
  test('reporting damage disputes the order and keeps the money pending', async () => {
    const { order, buyer, seller } = await createOrder(server, {
      status: 'delivered',
    });

    const response = await buyer.post(`/orders/${order.id}/claims`, CLAIM);

    expect(response).toMatchObject({
      status: 201,
      body: { ...CLAIM, status: 'open', order: { status: 'disputed' } },
    });
    expect(await getWallet(seller)).toMatchObject({
      pendingMinor: 1200,
      availableMinor: 0,
    });
  });

  test("the seller can open the buyer's photos", async () => {
    const { order, buyer, seller } = await createOrder(server, {
      status: 'delivered',
    });
    const photos = [await createPhotoUrl(buyer, 'claim')];
    await buyer.post(`/orders/${order.id}/claims`, { ...CLAIM, photos });

    const { body } = await seller.get(`/orders/${order.id}/claim`);

    expect((await downloadMedia(server, body.photos[0])).status).toBe(200);
  });

  test('a parcel in transit can be reported as not arrived from day 7', async () => {
    const { order, buyer } = await createOrder(server, { status: 'shipped' });
    const claim = { ...CLAIM, reason: 'not_arrived' };

    await server.advanceClock({ days: 6 });
    const early = await buyer.post(`/orders/${order.id}/claims`, claim);
    await server.advanceClock({ days: 1 });
    const timely = await buyer.post(`/orders/${order.id}/claims`, claim);

    expect([early.body.code, timely.status]).toEqual(['claim_too_early', 201]);
  });

  test('the 7 days count from shipping, not from payment', async () => {
    const { order, buyer, seller } = await createOrder(server, {
      status: 'label_created',
    });
    await server.advanceClock({ days: 4 });
    await seller.post(`/orders/${order.id}/ship`);
    await server.advanceClock({ days: 6 });

    const { body } = await buyer.post(`/orders/${order.id}/claims`, {
      ...CLAIM,
      reason: 'not_arrived',
    });

    expect(body.code).toBe('claim_too_early');
  });

  test('no claim opens just before day 21', async () => {
    const { order, buyer } = await createOrder(server, { status: 'shipped' });

    await server.advanceClock({ days: 20, hours: 23 });

    expect((await getOrder(buyer, order)).status).toBe('shipped');
  });

  test('a claim opens by itself 21 days after shipping', async () => {
    const { order, buyer } = await createOrder(server, { status: 'shipped' });

    await server.advanceClock({ days: 21 });

    expect((await buyer.get(`/orders/${order.id}/claim`)).body).toMatchObject({
      reason: 'not_arrived',
      isAutomatic: true,
    });
  });

  test.each(['paid', 'disputed', 'completed'])(
    'a %s order takes no claim',
    async status => {
      const { order, buyer } = await createOrder(server, { status });

      const { body } = await buyer.post(`/orders/${order.id}/claims`, CLAIM);

      expect(body.code).toBe('invalid_order_status');
    },
  );
});

describe('the claim page', () => {
  test("it shows the listing and tracking, but not the seller's address", async () => {
    const { order, buyer, item } = await createDisputedOrder();

    const { body } = await buyer.get(`/orders/${order.id}/claim`);

    expect(body.order).toMatchObject({
      items: [{ title: item.title }],
      trackingEvents: [{ type: 'scanned' }, { type: 'delivered' }],
    });
    expect(body.order).not.toHaveProperty('senderAddress');
  });

  test('it is not found for another member', async () => {
    const { order } = await createDisputedOrder();
    const otherUser = await createUser(server);

    expect((await otherUser.get(`/orders/${order.id}/claim`)).status).toBe(404);
  });

  test("the buyer sees the seller's response and its photos", async () => {
    const { order, buyer, seller } = await createDisputedOrder();
    const text = 'It worked when I sent it.';
    const photos = [await createPhotoUrl(seller, 'claim')];

    await seller.post(`/orders/${order.id}/claim/response`, { text, photos });

    const { body } = await buyer.get(`/orders/${order.id}/claim`);
    expect(body.response).toMatchObject({ text, evidencePhotos: [{}] });
  });

  test('a second response does not replace the first', async () => {
    const { order, seller } = await createDisputedOrder();
    const url = `/orders/${order.id}/claim`;
    await seller.post(`${url}/response`, { text: 'First' });

    const { body } = await seller.post(`${url}/response`, { text: 'Second' });

    expect(body.code).toBe('already_responded');
    expect((await seller.get(url)).body.response.text).toBe('First');
  });

  test("the buyer cannot write the seller's response", async () => {
    const { order, buyer } = await createDisputedOrder();

    const { body } = await buyer.post(`/orders/${order.id}/claim/response`, {
      text: 'My fault.',
    });

    expect(body.code).toBe('wrong_order_role');
  });

  test("the seller cannot withdraw the buyer's claim", async () => {
    const { order, seller } = await createDisputedOrder();

    const { body } = await seller.post(`/orders/${order.id}/claim/withdraw`);

    expect(body.code).toBe('wrong_order_role');
  });

  test('withdrawing the claim completes the order', async () => {
    const { order, buyer, seller } = await createDisputedOrder();

    const { body } = await buyer.post(`/orders/${order.id}/claim/withdraw`);

    expect(body.decision.outcome).toBe('withdrawn');
    expect((await getWallet(seller)).availableMinor).toBe(1200);
  });
});
