import { milliseconds } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { unwrapResponse } from '../../../dev/apiClient.ts';
import { getItemStatus, listCharges } from '../../support/checkouts.ts';
import {
  addTrackingEvent,
  CLAIM,
  createOrder,
  getOrder,
  listNotificationTypes,
  postLabel,
} from '../../support/orders.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { getWallet } from '../../support/wallets.ts';

const server = useTestServer();

/** Lets time pass while no job runs, as during downtime. */
function advanceClockWithoutJobs(duration) {
  server.context.clock.offsetMs += milliseconds(duration);
}

async function getStatus({ seller, order }) {
  return (await getOrder(seller, order)).status;
}

describe('the shipping deadline', () => {
  test('the seller is reminded once, on day 3', async () => {
    const { seller } = await createOrder(server, { status: 'label_created' });

    await server.advanceClock({ hours: 71 });
    expect(await listNotificationTypes(seller)).toEqual(['order_paid']);

    await server.advanceClock({ hours: 1 });
    await server.advanceClock({ hours: 1 });
    expect(await listNotificationTypes(seller)).toEqual([
      'order_shipping_reminder',
      'order_paid',
    ]);
  });

  test('an order is still open just before day 5', async () => {
    const fixture = await createOrder(server);

    await server.advanceClock({ days: 4, hours: 23 });

    expect(await getStatus(fixture)).toBe('paid');
  });

  test.each(['paid', 'label_created'])(
    'a %s order is cancelled and refunded on day 5',
    async status => {
      const fixture = await createOrder(server, { status });

      await server.advanceClock({ days: 5 });

      expect(await getStatus(fixture)).toBe('cancelled');
      expect(await listCharges(server)).toMatchObject([
        { refundedMinor: 1629 },
      ]);
      expect(await getItemStatus(fixture.seller, fixture.item)).toBe('active');
    },
  );

  test('a late label does not extend the deadline', async () => {
    const fixture = await createOrder(server);
    await server.advanceClock({ days: 4 });
    await unwrapResponse(postLabel(fixture.seller, fixture.order));

    await server.advanceClock({ days: 1 });

    expect(await getStatus(fixture)).toBe('cancelled');
  });

  test('a scan whose webhook was lost prevents the cancellation', async () => {
    const fixture = await createOrder(server, { status: 'label_created' });
    server.context.providers.setWebhookMode('missing');
    await addTrackingEvent(fixture.seller, fixture.order.id, 'scanned');

    await server.advanceClock({ days: 5 });

    expect(await getStatus(fixture)).toBe('shipped');
  });

  test('a courier outage delays the cancellation by at most a day', async () => {
    const fixture = await createOrder(server, { status: 'label_created' });
    server.context.providers.scriptFault('getShipment', 'timeout_before', 100);

    await server.advanceClock({ days: 5 });
    expect(await getStatus(fixture)).toBe('label_created');

    await server.advanceClock({ days: 1 });
    expect(await getStatus(fixture)).toBe('cancelled');
  });

  test('the seller cancelling as the job runs, with replayed webhooks, refunds once', async () => {
    const { order, seller } = await createOrder(server);
    advanceClockWithoutJobs({ days: 5 });

    await Promise.all([
      seller.post(`/orders/${order.id}/cancel`),
      server.runJobs(),
    ]);
    await server.runJobs();
    await server.context.providers.deliverWebhooks({ isDuplicated: true });

    expect(await listCharges(server)).toMatchObject([{ refundedMinor: 1629 }]);
    expect((await getWallet(seller)).pendingMinor).toBe(0);
  });
});

describe('the confirmation deadline', () => {
  test('a delivered order completes after 2 days', async () => {
    const fixture = await createOrder(server, { status: 'delivered' });

    await server.advanceClock({ hours: 47 });
    expect(await getStatus(fixture)).toBe('delivered');

    await server.advanceClock({ hours: 1 });
    expect(await getStatus(fixture)).toBe('completed');
    expect((await getWallet(fixture.seller)).availableMinor).toBe(1200);
  });

  test('a disputed order does not time out', async () => {
    const fixture = await createOrder(server, { status: 'disputed' });

    await server.advanceClock({ days: 60 });

    expect(await getStatus(fixture)).toBe('disputed');
  });

  test('a claim as the job runs leaves the order disputed or completed, never both', async () => {
    const fixture = await createOrder(server, { status: 'delivered' });
    const { order, buyer, seller } = fixture;
    advanceClockWithoutJobs({ days: 2 });

    const [claim] = await Promise.all([
      buyer.post(`/orders/${order.id}/claims`, CLAIM),
      server.runJobs(),
    ]);

    const { availableMinor } = await getWallet(seller);
    expect([
      [201, 'disputed', 0],
      [409, 'completed', 1200],
    ]).toContainEqual([claim.status, await getStatus(fixture), availableMinor]);
  });
});

test('after downtime, two workers apply each overdue deadline once', async () => {
  const secondServer = await startSecondServer(server);
  const fixtures = [];

  for (const status of ['paid', 'label_created', 'shipped', 'delivered']) {
    fixtures.push(await createOrder(server, { status }));
  }

  advanceClockWithoutJobs({ days: 40 });
  await Promise.all([server.runJobs(), secondServer.runJobs()]);

  for (const { buyer } of fixtures) {
    const types = await listNotificationTypes(buyer);
    expect(types.filter(type => type.includes('deadline'))).toHaveLength(1);
  }

  expect(await Promise.all(fixtures.map(getStatus))).toEqual([
    'cancelled',
    'cancelled',
    'disputed',
    'completed',
  ]);
});

test('one run works through a backlog of several batches', async () => {
  const { seller, buyer } = await createOrder(server);

  for (let count = 1; count < 12; count++) {
    await createOrder(server, { seller, buyer });
  }

  await server.advanceClock({ days: 5 });

  expect((await getWallet(seller)).pendingMinor).toBe(0);
});
