import { expect, test } from 'vitest';
import { completeIdentityCheck } from '../../../dev/identitySteps.ts';
import { createCase } from '../../support/moderation.ts';
import { createOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { grantModeratorRole } from '../../support/users.ts';

const server = useTestServer();

const EMPTY_COUNTS = {
  claims: 0,
  verifications: 0,
  shows: 0,
  listings: 0,
  other: 0,
  flags: 0,
};

async function createCasesAboutSeller() {
  const { seller, item } = await createOrder(server, { status: 'disputed' });
  await completeIdentityCheck(seller, 'needs_review');
  await createCase(server, 'item', item.id);
  const { moderator } = await createCase(server, 'user', seller.id);

  return { seller, moderator };
}

test('each open case counts in its queue', async () => {
  const { moderator } = await createCasesAboutSeller();

  expect((await moderator.get('/moderation/queue-counts')).body).toEqual({
    ...EMPTY_COUNTS,
    claims: 1,
    verifications: 1,
    listings: 1,
    other: 1,
  });
});

test("the moderator's own cases do not count", async () => {
  const { seller } = await createCasesAboutSeller();
  await grantModeratorRole(server, seller);

  expect((await seller.get('/moderation/queue-counts')).body).toEqual(
    EMPTY_COUNTS,
  );
});
