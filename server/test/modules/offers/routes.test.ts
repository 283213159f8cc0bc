import { expect, test } from 'vitest';
import { createChat, listMessages } from '../../support/chats.ts';
import { createAcceptedOffer, createOffer } from '../../support/offers.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

async function listOffers(user, thread) {
  return (await user.get(`/threads/${thread.id}/offers`)).body;
}

test('an offer shows its delivered total', async () => {
  const { offer } = await createOffer(server);

  expect(offer).toMatchObject({
    status: 'pending',
    amountMinor: 4200,
    totalMinor: 4879,
  });
});

test('an offer is a card in the chat', async () => {
  const { buyer, seller, thread, offer } = await createOffer(server);

  expect(await listMessages(seller, thread)).toMatchObject([
    { kind: 'offer', senderId: buyer.id, offerId: offer.id },
  ]);
});

test.each([
  [1001, 600, 'The lowest offer for this item is £6.01.'],
  [1002, 601, 'The lowest offer for this item is £6.02.'],
  [150, 99, 'The lowest offer for this item is £1.00.'],
  [1200, 1200, 'Offer less than the price of £12.00.'],
  [100, 100, 'This item is already at the lowest price.'],
])(
  'at a price of %i, an offer of %i is refused',
  async (priceMinor, amountMinor, message) => {
    const { buyer, item } = await createChat(server, { priceMinor });

    const response = await buyer.post('/offers', {
      itemId: item.id,
      amountMinor,
    });

    expect(response).toMatchObject({
      status: 400,
      body: { fieldErrors: { amountMinor: message } },
    });
  },
);

test.each([720, 1199])(
  'at a price of 1200, an offer of %i is allowed',
  async amountMinor => {
    const { buyer, item } = await createChat(server, { priceMinor: 1200 });

    expect(
      (await buyer.post('/offers', { itemId: item.id, amountMinor })).status,
    ).toBe(201);
  },
);

test('a quote has the fees of the offered amount', async () => {
  const { buyer, item } = await createChat(server, { priceMinor: 1200 });

  expect(
    (await buyer.get(`/items/${item.id}/offer-quote?amountMinor=1000`)).body,
  ).toEqual({
    itemMinor: 1000,
    shippingMinor: 299,
    protectionMinor: 120,
    totalMinor: 1419,
  });
});

test('a seller cannot make an offer for their own item', async () => {
  const { seller, item } = await createChat(server);

  const response = await seller.post('/offers', {
    itemId: item.id,
    amountMinor: 1000,
  });

  expect(response).toMatchObject({ status: 403, body: { code: 'own_item' } });
});

test('a reserved item takes no offer', async () => {
  const { buyer, seller, item } = await createChat(server);
  await seller.put(`/items/${item.id}/reservation`);

  const response = await buyer.post('/offers', {
    itemId: item.id,
    amountMinor: 1000,
  });

  expect(response.body.code).toBe('item_unavailable');
});

test('the author cannot accept their own offer', async () => {
  const { buyer, offer } = await createOffer(server);

  expect((await buyer.post(`/offers/${offer.id}/accept`)).status).toBe(403);
});

test('an accepted offer does not reserve the item', async () => {
  const { item } = await createAcceptedOffer(server);

  expect((await server.guest.get(`/items/${item.id}`)).body.status).toBe(
    'active',
  );
});

test('an offer cannot be accepted after 24 hours', async () => {
  const { seller, thread, offer } = await createOffer(server);

  await server.advanceClock({ hours: 24 });

  expect((await seller.post(`/offers/${offer.id}/accept`)).body.code).toBe(
    'offer_closed',
  );
  expect(await listOffers(seller, thread)).toMatchObject([
    { status: 'expired' },
  ]);
});

test('a newer offer replaces the older one', async () => {
  const { buyer, item, thread } = await createOffer(server);

  await buyer.post('/offers', { itemId: item.id, amountMinor: 4400 });

  expect(await listOffers(buyer, thread)).toMatchObject([
    { status: 'replaced' },
    { status: 'pending' },
  ]);
});

test("the buyer can accept the seller's counter-offer and buy", async () => {
  const { buyer, seller, offer } = await createOffer(server);
  const { body: counter } = await seller.post(`/offers/${offer.id}/counter`, {
    amountMinor: 4500,
  });

  const response = await buyer.post(`/offers/${counter.id}/accept`);

  expect(response.body).toMatchObject({
    amountMinor: 4500,
    status: 'accepted',
    availableActions: ['buy'],
  });
});

test('of a concurrent accept and decline, one succeeds', async () => {
  const { seller, offer } = await createOffer(server);

  const responses = await Promise.all([
    seller.post(`/offers/${offer.id}/accept`),
    seller.post(`/offers/${offer.id}/decline`),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('an offer is notified and emailed to the seller', async () => {
  const { seller, thread } = await createOffer(server);

  await server.runJobs();

  expect((await seller.get('/notifications')).body.items).toMatchObject([
    { type: 'offer_received', path: `/threads/${thread.id}` },
  ]);
  expect(server.context.mailer.outbox).toContainEqual(
    expect.objectContaining({ to: seller.email, subject: 'New offer: £42.00' }),
  );
});

test.each([
  ['accept', 'offer_accepted'],
  ['decline', 'offer_declined'],
])('%s notifies the author with %s', async (action, type) => {
  const { buyer, seller, offer } = await createOffer(server);

  await seller.post(`/offers/${offer.id}/${action}`);

  expect((await buyer.get('/notifications')).body.items).toMatchObject([
    { type },
  ]);
});
