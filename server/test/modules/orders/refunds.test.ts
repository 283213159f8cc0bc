import { expect, test } from 'vitest';
import { listCharges } from '../../support/checkouts.ts';
import {
  createOrder,
  getOrder,
  listModeratorFlags,
} from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

test.each(['timeout_before', 'timeout_after', 'refusal'])(
  'after a %s the total is refunded once',
  async fault => {
    const { order, buyer } = await createOrder(server, { status: 'cancelled' });
    server.context.providers.scriptFault('refundPayment', fault);

    await server.runJobs();
    expect((await getOrder(buyer, order)).refundStatus).toBe('pending');

    await server.advanceClock({ minutes: 10 });
    expect((await getOrder(buyer, order)).refundStatus).toBe('succeeded');
    expect(await listCharges(server)).toMatchObject([{ refundedMinor: 1629 }]);
  },
);

test('a refund that is refused three times is flagged, and still retried', async () => {
  const { order } = await createOrder(server, { status: 'cancelled' });
  server.context.providers.scriptFault('refundPayment', 'refusal', 3);

  for (let attempt = 1; attempt <= 4; attempt++) {
    await server.advanceClock({ days: 1 });
  }

  expect(await listModeratorFlags(server)).toEqual([
    { type: 'refund_failed', subjectId: order.id },
  ]);
  expect(await listCharges(server)).toMatchObject([{ refundedMinor: 1629 }]);
});

test('a failing refund holds up no other', async () => {
  await createOrder(server, { status: 'cancelled' });
  await createOrder(server, { status: 'cancelled' });
  server.context.providers.scriptFault('refundPayment', 'timeout_before');

  await server.runJobs();

  const charges = await listCharges(server);
  expect(charges.filter(charge => charge.refundedMinor > 0)).toHaveLength(1);
});
