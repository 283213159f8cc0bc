import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createAddress } from '../../support/addresses.ts';
import { createBuyer } from '../../support/checkouts.ts';
import { createOrder, getOrder, postLabel } from '../../support/orders.ts';
import { downloadMedia } from '../../support/photos.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

function listShipments() {
  return server.context.providers.courier.listShipments();
}

describe('getting a label', () => {
  test("the seller gets the courier's PDF for both addresses", async () => {
    const buyer = await createBuyer(server);
    const address = await createAddress(buyer, { fullName: 'Олена' });
    const { order, seller } = await createOrder(server, {
      buyer: { ...buyer, addressId: address.id },
      title: 'Party dress 🎉',
    });
    const sender = { fullName: 'Łucja Wiśniewska', line1: 'Tŷ Gwyn' };
    const spy = vi.spyOn(server.context.providers.courier, 'createLabel');
    onTestFinished(() => spy.mockRestore());

    const { body } = await postLabel(seller, order, sender);

    const { trackingNo, pdf } = await spy.mock.results[0].value;
    expect(spy.mock.lastCall).toMatchObject([
      { sender, recipient: { fullName: 'Олена' } },
    ]);
    expect(body).toMatchObject({ status: 'label_created', trackingNo });
    expect((await downloadMedia(server, body.labelUrl)).body).toEqual(pdf);
  });

  test('the label needs its signature', async () => {
    const { order } = await createOrder(server, { status: 'label_created' });

    const { status } = await downloadMedia(
      server,
      order.labelUrl.split('?')[0],
    );

    expect(status).toBe(404);
  });

  test('asking again returns the same label', async () => {
    const { order, seller } = await createOrder(server, {
      status: 'label_created',
    });

    const { body } = await seller.post(`/orders/${order.id}/label`, {});

    expect(body.trackingNo).toBe(order.trackingNo);
  });

  test('two requests at once make one label', async () => {
    const { order, seller } = await createOrder(server);

    const responses = await Promise.all(
      [1, 2].map(() => postLabel(seller, order)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await listShipments()).toHaveLength(1);
  });

  test("the first request needs the sender's address", async () => {
    const { order, seller } = await createOrder(server);

    const { body } = await seller.post(`/orders/${order.id}/label`, {});

    expect(body.fieldErrors).toHaveProperty('senderAddressId');
  });

  test('the buyer cannot get the label', async () => {
    const { order, buyer } = await createOrder(server);

    expect((await postLabel(buyer, order)).status).toBe(403);
  });

  test('the status stays paid while the PDF cannot be stored', async () => {
    const { order, seller } = await createOrder(server);
    const { mediaStorage, logger } = server.context;
    vi.spyOn(mediaStorage, 'writeFile').mockRejectedValueOnce(
      new Error('disk full'),
    );
    logger.level = 'silent';
    onTestFinished(() => void (logger.level = 'error'));

    await postLabel(seller, order);

    expect(await getOrder(seller, order)).toMatchObject({
      status: 'paid',
      labelUrl: null,
    });
  });

  test('the job finishes a request that timed out', async () => {
    const { order, seller } = await createOrder(server);
    server.context.providers.scriptFault('createLabel', 'timeout_after');

    const { status } = await postLabel(seller, order);
    await server.advanceClock({ seconds: 10 });

    expect(status).toBe(503);
    expect((await getOrder(seller, order)).status).toBe('label_created');
  });

  test('after a refusal the seller can try another address', async () => {
    const { order, seller } = await createOrder(server);
    server.context.providers.scriptFault('createLabel', 'refusal');

    const refusal = await postLabel(seller, order);
    const retry = await postLabel(seller, order, { city: 'York' });

    expect(refusal.body.code).toBe('label_refused');
    expect(retry.body.senderAddress.city).toBe('York');
  });
});

describe('voiding a label', () => {
  test('cancelling voids the label, despite a timeout', async () => {
    const { order, seller } = await createOrder(server, {
      status: 'label_created',
    });
    server.context.providers.scriptFault('voidLabel', 'timeout_before');

    await seller.post(`/orders/${order.id}/cancel`);
    await server.runJobs();
    await server.advanceClock({ seconds: 10 });

    expect(await listShipments()).toMatchObject([{ status: 'voided' }]);
  });

  test('a label that arrives after the cancellation is voided', async () => {
    const { order, buyer, seller } = await createOrder(server);
    const { courier } = server.context.providers;
    const { createLabel } = courier;
    vi.spyOn(courier, 'createLabel').mockImplementationOnce(async request => {
      await buyer.post(`/orders/${order.id}/cancel`);
      await server.advanceClock({ hours: 1 });
      return createLabel(request);
    });

    const { body } = await postLabel(seller, order);
    await server.runJobs();

    expect(body).toMatchObject({ status: 'cancelled', labelUrl: null });
    expect(await listShipments()).toMatchObject([{ status: 'voided' }]);
  });
});
