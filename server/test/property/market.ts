import { unwrapResponse } from '../../dev/apiClient.ts';
import { createCard, TEST_CARDS } from '../support/cards.ts';
import { createBuyer } from '../support/checkouts.ts';
import { createItem } from '../support/items.ts';
import { createPhotoUrl } from '../support/photos.ts';
import type { TestServer } from '../support/testServer.ts';
import { createModerator } from '../support/users.ts';

const TRADER_COUNT = 3;

async function createTrader(server: TestServer) {
  const user = await createBuyer(server);
  await unwrapResponse(user.post('/dev/accounts/verify'));

  return {
    ...user,
    photoUrls: [await createPhotoUrl(user)],
    cardIds: {
      succeeding: user.cardId,
      declined: (await createCard(user, TEST_CARDS.declined)).id,
      challenged: (await createCard(user, TEST_CARDS.challenged)).id,
    },
  };
}

/** Members who buy from each other. They are made once, since signing up is slow. */
export async function createMarket(server: TestServer) {
  return {
    server,
    moderator: await createModerator(server),
    traders: await Promise.all(
      Array.from({ length: TRADER_COUNT }, () => createTrader(server)),
    ),
  };
}

/** Removes what the previous sequence did, and publishes `listings`. */
export async function resetMarket({ server, traders }, listings) {
  const { pool, clock, providers } = server.context;

  clock.offsetMs = 0;
  providers.reset();
  await pool.query(`
    TRUNCATE items, checkouts, wallets, withdrawals, bundle_discounts, attempt_counters,
      fake_providers.payments, fake_providers.payouts, fake_providers.shipments
    CASCADE
  `);

  for (const [index, listing] of listings.entries()) {
    const seller = traders[index % traders.length];
    await createItem(seller, { ...listing, photoUrls: seller.photoUrls });
  }
}
