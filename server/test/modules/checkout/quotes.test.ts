import { expect, test } from 'vitest';
import {
  createBuyer,
  createOpenCheckout,
  createPurchase,
  postQuote,
} from '../../support/checkouts.ts';
import { createAcceptedOffer } from '../../support/offers.ts';
import { createOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

test('£12 in a small parcel is quoted at £16.29, with the item and its seller', async () => {
  const { buyer, seller, item } = await createPurchase(server);

  expect((await postQuote(buyer, [item])).body).toMatchObject({
    itemMinor: 1200,
    shippingMinor: 299,
    protectionMinor: 130,
    totalMinor: 1629,
    items: [{ itemId: item.id, title: item.title }],
    seller: { id: seller.id },
    openCheckout: null,
  });
});

test('an accepted offer lowers the price for its buyer alone', async () => {
  const { buyer, item } = await createAcceptedOffer(server);
  const otherBuyer = await createBuyer(server);

  expect((await postQuote(buyer, [item])).body.itemMinor).toBe(4200);
  expect((await postQuote(otherBuyer, [item])).body.itemMinor).toBe(4800);
});

test("the buyer's own open checkout comes with the quote", async () => {
  const { buyer, item, checkout } = await createOpenCheckout(server);

  expect((await postQuote(buyer, [item])).body.openCheckout).toEqual(checkout);
});

test("an item in another buyer's checkout is just sold", async () => {
  const { item } = await createOpenCheckout(server);

  const { body } = await postQuote(await createBuyer(server), [item]);

  expect(body).toMatchObject({ message: 'Just sold', itemIds: [item.id] });
});

test('an item that the buyer already bought leads to its order', async () => {
  const { buyer, item, order } = await createOrder(server);

  expect((await postQuote(buyer, [item])).body).toMatchObject({
    code: 'already_bought',
    orderId: order.id,
  });
});

test('an unknown item is not found', async () => {
  const { status } = await postQuote(await createBuyer(server), [{ id: '9' }]);

  expect(status).toBe(404);
});
