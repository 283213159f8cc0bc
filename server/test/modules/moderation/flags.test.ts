import { expect, test } from 'vitest';
import { flagForModerators } from '../../../src/modules/audit/moderatorFlags.ts';
import { listAuditEntries } from '../../support/moderation.ts';
import { createOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createModerator, grantModeratorRole } from '../../support/users.ts';

const server = useTestServer();

const listFlags = async moderator =>
  (await moderator.get('/moderation/flags')).body.items;

async function createFlag() {
  const { pool, clock } = server.context;
  const { order, buyer, seller } = await createOrder(server);
  const moderator = await createModerator(server);
  await flagForModerators(
    pool,
    {
      type: 'refund_failed',
      subjectType: 'order',
      subjectId: order.id,
      description: 'Refused.',
    },
    clock.now(),
  );
  const [flag] = await listFlags(moderator);
  const resolveFlag = resolver =>
    resolver.post(`/moderation/flags/${flag.id}/resolve`, {
      reason: 'Refunded by hand.',
    });

  return { flag, order, buyer, seller, moderator, resolveFlag };
}

test("an order's flag names its parties and its payment", async () => {
  const { flag, order, buyer, seller } = await createFlag();

  expect(flag).toMatchObject({
    users: [{ id: buyer.id }, { id: seller.id }],
    order: { totalMinor: 1629, paymentIntentId: order.paymentIntentId },
  });
});

test('a resolved flag moves from the queue to the audit log', async () => {
  const { moderator, resolveFlag } = await createFlag();

  await resolveFlag(moderator);

  expect(await listFlags(moderator)).toEqual([]);
  expect(await listAuditEntries(moderator)).toMatchObject([
    { action: 'flag_resolved', subjectTitle: 'Leaf print sundress' },
  ]);
});

test('a moderator cannot resolve the flag of their own order', async () => {
  const { buyer, resolveFlag } = await createFlag();
  await grantModeratorRole(server, buyer);

  expect((await resolveFlag(buyer)).body.code).toBe('own_case');
});
