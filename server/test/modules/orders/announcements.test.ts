import { milliseconds } from 'date-fns';
import { expect, test, vi } from 'vitest';
import {
  createOrder,
  getOrder,
  listNotificationTypes,
  postLabel,
} from '../../support/orders.ts';
import { openSocket } from '../../support/sockets.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

test('a sale notifies and emails both parties', async () => {
  const { buyer, seller } = await createOrder(server);

  await server.runJobs();

  expect(await listNotificationTypes(seller)).toEqual(['order_paid']);
  expect(server.context.mailer.outbox).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        to: buyer.email,
        subject: 'Thanks for your order',
      }),
      expect.objectContaining({
        to: seller.email,
        subject: "You've made a sale!",
      }),
    ]),
  );
});

test("a sale adds a system message to the order's chat", async () => {
  const { order, buyer } = await createOrder(server);

  const { body } = await buyer.get(`/threads/${order.threadId}/messages`);

  expect(body.items).toMatchObject([{ kind: 'system', orderId: order.id }]);
});

test("a change reaches the other party's socket", async () => {
  const { order, buyer, seller } = await createOrder(server);
  const socket = await openSocket(server, buyer);

  await postLabel(seller, order);

  expect(await socket.waitForFrame('order.updated')).toEqual({
    orderId: order.id,
  });
});

test('an SMTP failure fails no order and holds up no deadline', async () => {
  const sendEmail = vi.fn().mockRejectedValue(new Error('connection refused'));
  const failingServer = await startSecondServer(server, {
    mailer: { sendEmail },
  });
  const { order, seller } = await createOrder(failingServer, {
    status: 'delivered',
  });
  await failingServer.runJobs();

  server.context.clock.offsetMs += milliseconds({ days: 2 });
  await failingServer.runJobs();

  expect(sendEmail).toHaveBeenCalled();
  expect((await getOrder(seller, order)).status).toBe('completed');
});
