import { describe, expect, test } from 'vitest';
import { getItemStatus, listCharges } from '../../support/checkouts.ts';
import { createOrder, getOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createModerator } from '../../support/users.ts';
import { getWallet } from '../../support/wallets.ts';

const server = useTestServer();

function createDisputedOrder(options = {}) {
  return createOrder(server, { status: 'disputed', ...options });
}

function postDecision(moderator, order, outcome, reason = 'See the photos.') {
  return moderator.post(`/orders/${order.id}/claim/decision`, {
    outcome,
    reason,
  });
}

describe('moderation', () => {
  test("the queue is oldest first, without the moderator's own cases", async () => {
    const moderator = await createModerator(server);
    const { order: first } = await createDisputedOrder();
    await createDisputedOrder({ buyer: moderator });
    const { order: second } = await createDisputedOrder();

    const { body } = await moderator.get('/moderation/claims');

    expect(body.items).toMatchObject([
      { orderId: first.id, availableActions: ['decide'] },
      { orderId: second.id },
    ]);
  });

  test('a refund returns the total and removes the item', async () => {
    const { order, seller, item } = await createDisputedOrder();

    await postDecision(await createModerator(server), order, 'refund');
    await server.runJobs();

    expect((await getOrder(seller, order)).status).toBe('refunded');
    expect(await listCharges(server)).toMatchObject([{ refundedMinor: 1629 }]);
    expect(await getItemStatus(seller, item)).toBe('removed');
  });

  test('a release pays the seller and tells the buyer why', async () => {
    const { order, buyer, seller } = await createDisputedOrder();

    await postDecision(await createModerator(server), order, 'release');

    const { body } = await buyer.get(`/orders/${order.id}/claim`);
    expect(body.decision).toMatchObject({
      outcome: 'release',
      reason: 'See the photos.',
    });
    expect((await getWallet(seller)).availableMinor).toBe(1200);
  });

  test('of two opposite decisions at once, one applies and is logged', async () => {
    const { order } = await createDisputedOrder();
    const moderator = await createModerator(server);

    const responses = await Promise.all(
      ['refund', 'release'].map(outcome =>
        postDecision(moderator, order, outcome),
      ),
    );

    const log = await server.context.pool.query(
      'SELECT FROM moderator_actions',
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(log.rowCount).toBe(1);
  });

  test('a decision needs a written reason', async () => {
    const { order } = await createDisputedOrder();
    const moderator = await createModerator(server);

    const { status } = await postDecision(moderator, order, 'refund', '  ');

    expect(status).toBe(400);
  });

  test.each(['buyer', 'seller'])(
    'a moderator who is the %s cannot decide',
    async role => {
      const moderator = await createModerator(server);
      const { order } = await createDisputedOrder({ [role]: moderator });

      const { body } = await postDecision(moderator, order, 'refund');

      expect(body.code).toBe('own_case');
    },
  );

  test('a member cannot decide', async () => {
    const { order, buyer } = await createDisputedOrder();

    const { body } = await postDecision(buyer, order, 'refund');

    expect(body.code).toBe('moderator_only');
  });
});
