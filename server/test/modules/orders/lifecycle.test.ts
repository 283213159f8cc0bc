import { expect, test } from 'vitest';
import { getItemStatus } from '../../support/checkouts.ts';
import { addTrackingEvent, createOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

async function getSaleCounts(seller) {
  const { rows } = await server.context.pool.query(
    'SELECT sale_count, fast_shipment_count FROM users WHERE id = $1',
    [seller.id],
  );

  return Object.values(rows[0]);
}

test('a sale that ships within 2 days counts once, as fast', async () => {
  const { seller } = await createOrder(server, { status: 'completed' });

  expect(await getSaleCounts(seller)).toEqual([1, 1]);
});

test('a sale that ships on day 3 does not count as fast', async () => {
  const { order, seller } = await createOrder(server, {
    status: 'label_created',
  });
  await server.advanceClock({ days: 3 });

  await addTrackingEvent(seller, order.id, 'scanned');

  expect(await getSaleCounts(seller)).toEqual([1, 0]);
});

test('a missed shipping deadline counts against the seller', async () => {
  const { seller } = await createOrder(server);

  await server.advanceClock({ days: 5 });

  expect(await getSaleCounts(seller)).toEqual([1, 0]);
});

test("the buyer's cancellation does not count against the seller", async () => {
  const { seller } = await createOrder(server, { status: 'cancelled' });

  expect(await getSaleCounts(seller)).toEqual([0, 0]);
});

test('an item that a moderator removed stays removed after a cancellation', async () => {
  const { order, seller, item } = await createOrder(server);
  await server.context.pool.query(
    "UPDATE items SET status = 'removed' WHERE id = $1",
    [item.id],
  );

  await seller.post(`/orders/${order.id}/cancel`);

  expect(await getItemStatus(seller, item)).toBe('removed');
});
