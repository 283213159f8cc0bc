import { expect, test } from 'vitest';
import {
  markOffersUsed,
  selectAcceptedOfferPrices,
} from '../../../src/modules/offers/acceptedOffers.ts';
import { createAcceptedOffer, createOffer } from '../../support/offers.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function getAgreedPrice(user, item) {
  const { pool, clock } = server.context;
  const prices = await selectAcceptedOfferPrices(
    pool,
    user.id,
    [item.id],
    clock.now(),
  );

  return prices.get(item.id);
}

test('an accepted price applies to its buyer alone', async () => {
  const { buyer, item } = await createAcceptedOffer(server);

  expect(await getAgreedPrice(buyer, item)).toBe(4200);
  expect(await getAgreedPrice(await createUser(server), item)).toBeUndefined();
});

test('a pending offer sets no price', async () => {
  const { buyer, item } = await createOffer(server);

  expect(await getAgreedPrice(buyer, item)).toBeUndefined();
});

test('an accepted price lasts 24 hours from the acceptance', async () => {
  const { buyer, seller, item, offer } = await createOffer(server);
  await server.advanceClock({ hours: 20 });
  await seller.post(`/offers/${offer.id}/accept`);

  await server.advanceClock({ hours: 23 });
  expect(await getAgreedPrice(buyer, item)).toBe(4200);

  await server.advanceClock({ hours: 1 });
  expect(await getAgreedPrice(buyer, item)).toBeUndefined();
});

test('a lower listed price overrides the accepted price', async () => {
  const { buyer, seller, item } = await createAcceptedOffer(server);

  await seller.patch(`/items/${item.id}`, { priceMinor: 4000 });

  expect(await getAgreedPrice(buyer, item)).toBeUndefined();
});

test('a used offer sets no price', async () => {
  const { buyer, item } = await createAcceptedOffer(server);

  await markOffersUsed(server.context.pool, buyer.id, [item.id]);

  expect(await getAgreedPrice(buyer, item)).toBeUndefined();
});
