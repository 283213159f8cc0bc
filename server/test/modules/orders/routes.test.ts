import { describe, expect, test } from 'vitest';
import { createOrder, getOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

describe('GET /orders/:id', () => {
  test.each([
    ['paid', ['cancel'], ['get_label', 'cancel']],
    ['label_created', [], ['open_label', 'ship', 'cancel']],
    ['shipped', ['confirm', 'report_problem'], []],
    ['delivered', ['confirm', 'report_problem'], []],
    ['disputed', ['view_claim'], ['view_claim']],
    ['completed', ['review'], ['review']],
    ['refunded', ['view_claim'], ['view_claim']],
    ['cancelled', [], []],
  ])(
    'a %s order offers the buyer %j and the seller %j',
    async (status, buyerActions, sellerActions) => {
      const { order, buyer } = await createOrder(server, { status });

      expect(order).toMatchObject({ status, availableActions: sellerActions });
      expect((await getOrder(buyer, order)).availableActions).toEqual(
        buyerActions,
      );
    },
  );

  test('the label can be opened after Mark shipped, before the first scan', async () => {
    const { order, seller } = await createOrder(server, {
      status: 'label_created',
    });

    const { body } = await seller.post(`/orders/${order.id}/ship`);

    expect(body.availableActions).toEqual(['open_label']);
  });

  test('the next step states its exact deadline', async () => {
    const { order, buyer } = await createOrder(server, { status: 'delivered' });

    const { nextStep, deliveredAt } = await getOrder(buyer, order);

    expect(nextStep.body).toContain(`Tell us by ${nextStep.deadlineText}`);
    expect(Date.parse(nextStep.deadlineAt) - Date.parse(deliveredAt)).toBe(
      48 * 3_600_000,
    );
  });

  test('the timeline has the past events and the remaining steps', async () => {
    const { order } = await createOrder(server, { status: 'shipped' });

    expect(order.events.map(event => event.type)).toEqual([
      'paid',
      'label_created',
      'courier_scanned',
    ]);
    expect(order.remainingStatuses).toEqual(['delivered', 'completed']);
  });

  test("the buyer gets neither the sender's address nor the label", async () => {
    const { order, buyer } = await createOrder(server, {
      status: 'label_created',
    });

    expect(await getOrder(buyer, order)).toMatchObject({
      senderAddress: null,
      labelUrl: null,
      deliveryAddress: { postcode: 'LS6 1AB' },
    });
  });

  test('the lines keep the listing as it was bought', async () => {
    const { order, seller, item } = await createOrder(server, {
      status: 'cancelled',
    });

    await seller.patch(`/items/${item.id}`, { title: 'New', priceMinor: 900 });

    expect((await getOrder(seller, order)).items).toMatchObject([
      { title: item.title, priceMinor: 1200, photos: item.photos },
    ]);
  });

  test("another user's order is not found", async () => {
    const { order } = await createOrder(server);
    const otherUser = await createUser(server);

    expect((await otherUser.get(`/orders/${order.id}`)).status).toBe(404);
  });
});

describe('GET /orders', () => {
  test('the role separates purchases from sales', async () => {
    const { order: sale, seller: user } = await createOrder(server);
    const { order: purchase } = await createOrder(server, { buyer: user });

    const bought = await user.get('/orders?role=buyer');
    const sold = await user.get('/orders?role=seller');

    expect(bought.body.items).toMatchObject([{ id: purchase.id }]);
    expect(sold.body.items).toMatchObject([{ id: sale.id }]);
  });

  test('to_send pages through the unshipped sales by deadline', async () => {
    const { order: first, seller } = await createOrder(server);
    await createOrder(server, { seller, status: 'shipped' });
    const { order: second } = await createOrder(server, { seller });

    const url = '/orders?role=seller&filter=to_send&limit=1';
    const { body: page } = await seller.get(url);
    const { body: next } = await seller.get(`${url}&cursor=${page.nextCursor}`);

    expect(page.items).toMatchObject([{ id: first.id }]);
    expect(next).toMatchObject({
      items: [{ id: second.id }],
      nextCursor: null,
    });
  });

  test('the counts cover the orders that wait for the user', async () => {
    const { seller: user } = await createOrder(server);
    await createOrder(server, { seller: user, status: 'disputed' });
    await createOrder(server, { seller: user, status: 'delivered' });
    await createOrder(server, { buyer: user, status: 'delivered' });

    expect((await user.get('/orders/counts')).body).toEqual({
      actionNeededCount: 3,
      buyerActionNeededCount: 1,
      sellerActionNeededCount: 2,
      toSendCount: 1,
    });
  });
});
