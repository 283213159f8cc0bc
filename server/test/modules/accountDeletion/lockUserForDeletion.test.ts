import { describe, expect, test } from 'vitest';
import { requestDeletion } from '../../support/accounts.ts';
import {
  createPurchase,
  listCharges,
  postCheckout,
} from '../../support/checkouts.ts';
import { createItem } from '../../support/items.ts';
import { overlapRequests } from '../../support/locks.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

describe.each([
  ['buyer', 403],
  ['seller', 409],
])("a purchase racing the %s's deletion", (role, refusalStatus) => {
  async function createRace() {
    const purchase = await createPurchase(server);
    // The deletion pauses only if it has a listing to remove.
    await createItem(purchase.buyer);

    return {
      sendCheckout: () => postCheckout(purchase.buyer, [purchase.item]),
      sendDeletion: () => requestDeletion(purchase[role]),
    };
  }

  test('blocks the deletion when it starts first', async () => {
    const { sendCheckout, sendDeletion } = await createRace();

    const [checkout, deletion] = await overlapRequests(server, 'items', [
      sendCheckout,
      sendDeletion,
    ]);

    expect([checkout.status, deletion.status]).toEqual([201, 409]);
  });

  test('charges nothing when it starts second', async () => {
    const { sendCheckout, sendDeletion } = await createRace();

    const [deletion, checkout] = await overlapRequests(server, 'items', [
      sendDeletion,
      sendCheckout,
    ]);

    expect([deletion.status, checkout.status]).toEqual([202, refusalStatus]);
    expect(await listCharges(server)).toEqual([]);
  });
});
