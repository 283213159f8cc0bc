import { expect, test } from 'vitest';
import {
  addTrackingEvent,
  createOrder,
  getOrder,
  listModeratorFlags,
} from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { getWallet } from '../../support/wallets.ts';

const server = useTestServer();

function createLabelledOrder() {
  return createOrder(server, { status: 'label_created' });
}

test('a delivery needs no earlier scan', async () => {
  const { order, seller } = await createLabelledOrder();

  await addTrackingEvent(seller, order.id, 'delivered');

  expect((await getOrder(seller, order)).status).toBe('delivered');
});

test('a scan after the delivery does not undo it', async () => {
  const { order, seller } = await createLabelledOrder();

  await addTrackingEvent(seller, order.id, 'delivered');
  await addTrackingEvent(seller, order.id, 'scanned');

  expect((await getOrder(seller, order)).status).toBe('delivered');
});

test('duplicated and reversed webhooks record each event once', async () => {
  const { order, seller } = await createLabelledOrder();
  const { courier, deliverWebhooks } = server.context.providers;
  await courier.addTrackingEvent(order.trackingNo, 'scanned');
  await courier.addTrackingEvent(order.trackingNo, 'delivered');

  await deliverWebhooks({ isDuplicated: true, isReversed: true });

  const { events, trackingEvents } = await getOrder(seller, order);
  expect(events).toHaveLength(4);
  expect(trackingEvents).toHaveLength(2);
});

test('polling finds an event whose webhook was lost', async () => {
  const { order, seller } = await createLabelledOrder();
  server.context.providers.setWebhookMode('missing');
  await addTrackingEvent(seller, order.id, 'delivered');

  await server.advanceClock({ hours: 1 });

  expect((await getOrder(seller, order)).status).toBe('delivered');
});

test('the seller cannot cancel a parcel whose scan sent no webhook', async () => {
  const { order, seller } = await createLabelledOrder();
  server.context.providers.setWebhookMode('missing');
  await addTrackingEvent(seller, order.id, 'scanned');

  const { status } = await seller.post(`/orders/${order.id}/cancel`);

  expect(status).toBe(409);
  expect((await getOrder(seller, order)).status).toBe('shipped');
});

test('a scan after the cancellation is flagged and moves no money', async () => {
  const { order, seller } = await createLabelledOrder();
  await seller.post(`/orders/${order.id}/cancel`);
  await server.runJobs();

  await addTrackingEvent(seller, order.id, 'scanned');

  expect(await listModeratorFlags(server)).toEqual([
    { type: 'scan_after_cancellation', subjectId: order.id },
  ]);
  expect(await getWallet(seller)).toMatchObject({
    pendingMinor: 0,
    availableMinor: 0,
  });
});

test('a delivery during a dispute is recorded without changing the status', async () => {
  const { order, seller } = await createOrder(server, { status: 'shipped' });
  await server.advanceClock({ days: 21 });

  await addTrackingEvent(seller, order.id, 'delivered');

  expect(await getOrder(seller, order)).toMatchObject({
    status: 'disputed',
    trackingEvents: [{ type: 'scanned' }, { type: 'delivered' }],
  });
});
