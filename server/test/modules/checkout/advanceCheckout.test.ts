import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../../../dev/apiClient.ts';
import { TEST_CARDS } from '../../support/cards.ts';
import {
  createBuyer,
  createOpenCheckout,
  createPurchase,
  getItemStatus,
  listCharges,
  postCheckout,
} from '../../support/checkouts.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { getWallet } from '../../support/wallets.ts';

const server = useTestServer();

async function listSales(seller) {
  return (await seller.get('/orders?role=seller')).body.items;
}

function getPayment(checkout) {
  return server.context.providers.payments.getPayment(checkout.id);
}

test('paying creates a paid order, holds the item and adds a pending balance', async () => {
  const { seller, buyer, item } = await createPurchase(server);

  const { status, body } = await postCheckout(buyer, [item]);

  expect({ status, body }).toMatchObject({
    status: 201,
    body: { status: 'succeeded' },
  });
  expect(await listSales(seller)).toMatchObject([
    { id: body.orderId, status: 'paid', totalMinor: 1629 },
  ]);
  expect(await getItemStatus(seller, item)).toBe('reserved');
  expect((await getWallet(seller)).pendingMinor).toBe(1200);
});

test('a declined card returns the item to active', async () => {
  const { seller, buyer, item } = await createPurchase(
    server,
    TEST_CARDS.declined,
  );

  const response = await postCheckout(buyer, [item]);

  expect(response).toMatchObject({
    status: 402,
    body: { code: 'card_declined' },
  });
  expect(await getItemStatus(seller, item)).toBe('active');
});

test('a refused capture charges nothing and releases the item', async () => {
  const { seller, buyer, item } = await createPurchase(server);
  server.context.providers.scriptFault('capturePayment', 'refusal');

  const { status } = await postCheckout(buyer, [item]);

  expect(status).toBe(402);
  expect(await listCharges(server)).toEqual([]);
  expect(await getItemStatus(seller, item)).toBe('active');
});

test('without a payment provider nothing is reserved', async () => {
  const { seller, buyer, item } = await createPurchase(server);
  const { app, context } = await startSecondServer(server);
  delete context.providers.payments;

  const { body } = await postCheckout(
    { ...buyer, ...createApiClient(app, buyer.token) },
    [item],
  );

  expect(body.code).toBe('provider_not_configured');
  expect(await getItemStatus(seller, item)).toBe('active');
});

describe('the card challenge', () => {
  test.each([
    [true, 'succeeded'],
    [false, 'failed'],
  ])(
    'approval %s leads to %s with no webhook',
    async (isApproved, expected) => {
      const { buyer, checkout } = await createOpenCheckout(server);
      const { payments } = server.context.providers;

      await payments.completeChallenge(checkout.id, isApproved);

      const { body } = await buyer.get(`/checkouts/${checkout.id}`);
      expect(body.status).toBe(expected);
    },
  );

  test('the webhook alone completes an approved checkout', async () => {
    const { seller, checkout } = await createOpenCheckout(server);
    const { payments, deliverWebhooks } = server.context.providers;

    await payments.completeChallenge(checkout.id, true);
    await deliverWebhooks({ isDuplicated: true });

    expect(await listSales(seller)).toHaveLength(1);
  });

  test('cancelling releases the item and the payment', async () => {
    const { seller, buyer, item, checkout } = await createOpenCheckout(server);

    const { body } = await buyer.post(`/checkouts/${checkout.id}/cancel`);

    expect(body.status).toBe('cancelled');
    expect(await getItemStatus(seller, item)).toBe('active');
    expect((await getPayment(checkout)).status).toBe('cancelled');
  });

  test("the seller cannot cancel the buyer's checkout", async () => {
    const { seller, checkout } = await createOpenCheckout(server);

    const { status } = await seller.post(`/checkouts/${checkout.id}/cancel`);

    expect(status).toBe(404);
  });

  test('the item is held for 15 minutes', async () => {
    const { seller, item } = await createOpenCheckout(server);

    await server.advanceClock({ minutes: 14 });
    expect(await getItemStatus(seller, item)).toBe('reserved');

    await server.advanceClock({ minutes: 1 });
    expect(await getItemStatus(seller, item)).toBe('active');
  });

  test('a buyer who finishes after the deadline and after another sale is not charged', async () => {
    const { item, checkout } = await createOpenCheckout(server);
    const { payments, scriptFault, deliverWebhooks } = server.context.providers;
    const otherBuyer = await createBuyer(server);
    scriptFault('cancelPayment', 'timeout_before');
    await server.advanceClock({ minutes: 16 });
    await postCheckout(otherBuyer, [item]);

    await payments.completeChallenge(checkout.id, true);
    await deliverWebhooks();

    expect(await listCharges(server)).toMatchObject([
      { userId: otherBuyer.id },
    ]);
    expect((await getPayment(checkout)).status).toBe('cancelled');
  });
});

describe('provider faults', () => {
  test('webhooks that arrive early and twice make one order and one entry', async () => {
    const { seller, buyer, item } = await createPurchase(server);
    const { payments, deliverWebhooks } = server.context.providers;
    const { capturePayment } = payments;
    const spy = vi
      .spyOn(payments, 'capturePayment')
      .mockImplementationOnce(async request => {
        const payment = await capturePayment(request);
        await deliverWebhooks({ isDuplicated: true });
        return payment;
      });
    onTestFinished(() => spy.mockRestore());

    const { status } = await postCheckout(buyer, [item]);

    expect(status).toBe(201);
    expect(await listSales(seller)).toHaveLength(1);
    expect((await getWallet(seller)).pendingMinor).toBe(1200);
  });

  test.each([
    ['authorizePayment', 'timeout_before'],
    ['authorizePayment', 'timeout_after'],
    ['capturePayment', 'timeout_before'],
    ['capturePayment', 'timeout_after'],
  ])(
    'the job completes a checkout whose %s had a %s',
    async (method, fault) => {
      const { seller, buyer, item } = await createPurchase(server);
      server.context.providers.scriptFault(method, fault);

      const response = await postCheckout(buyer, [item]);
      await server.advanceClock({ seconds: 10 });

      expect(response).toMatchObject({
        status: 202,
        body: { status: 'processing' },
      });
      expect(await listSales(seller)).toHaveLength(1);
      expect(await listCharges(server)).toHaveLength(1);
    },
  );

  test('a captured payment gets its order after the deadline too', async () => {
    const { seller, buyer, item } = await createPurchase(server);
    server.context.providers.scriptFault('capturePayment', 'timeout_after');
    await postCheckout(buyer, [item]);

    await server.advanceClock({ hours: 1 });

    expect(await listSales(seller)).toHaveLength(1);
  });

  test('cancelling is too late once the capture has begun', async () => {
    const { buyer, item } = await createPurchase(server);
    server.context.providers.scriptFault('capturePayment', 'timeout_after');
    const { body: checkout } = await postCheckout(buyer, [item]);

    const { body } = await buyer.post(`/checkouts/${checkout.id}/cancel`);

    expect(body.status).toBe('succeeded');
  });

  test('an authorisation that lands after the cancellation is cancelled without a webhook', async () => {
    const { buyer, item } = await createPurchase(server);
    const { payments, scriptFault } = server.context.providers;
    const spy = vi.spyOn(payments, 'authorizePayment');
    onTestFinished(() => spy.mockRestore());
    scriptFault('authorizePayment', 'timeout_before');
    const { body: checkout } = await postCheckout(buyer, [item]);
    await buyer.post(`/checkouts/${checkout.id}/cancel`);

    await payments.authorizePayment(...spy.mock.lastCall);
    await server.advanceClock({ seconds: 10 });

    expect((await getPayment(checkout)).status).toBe('cancelled');
  });
});
