import { describe, expect, test } from 'vitest';
import { unwrapResponse } from '../../../dev/apiClient.ts';
import { reserveItem } from '../../../src/modules/items/service.ts';
import { TEST_CARDS } from '../../support/cards.ts';
import {
  createBuyer,
  createOpenCheckout,
  createPurchase,
  getItemStatus,
  postCheckout,
} from '../../support/checkouts.ts';
import { createItem } from '../../support/items.ts';
import { startShow } from '../../support/shows.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

describe('who can buy', () => {
  test('a seller cannot buy their own item', async () => {
    const seller = await createBuyer(server);

    const response = await postCheckout(seller, [await createItem(seller)]);

    expect(response).toMatchObject({ status: 403, body: { code: 'own_item' } });
  });

  test('a seller cannot buy their own item in a bundle', async () => {
    const { buyer, item } = await createPurchase(server);

    const { body } = await postCheckout(buyer, [item, await createItem(buyer)]);

    expect(body.code).toBe('own_item');
  });

  test('a host cannot buy the item that is pinned in their own show', async () => {
    const host = await createBuyer(server);
    const item = await createItem(host);
    const show = await startShow(host, { itemIds: [item.id] });
    await unwrapResponse(host.put(`/shows/${show.id}/pins/${item.id}`));

    expect((await postCheckout(host, [item])).body.code).toBe('own_item');
  });

  test('a bundle from two sellers is refused', async () => {
    const { buyer, item } = await createPurchase(server);
    const otherItem = await createItem(await createUser(server));

    const { body } = await postCheckout(buyer, [item, otherItem]);

    expect(body.code).toBe('different_sellers');
  });

  test('a blocked buyer is refused', async () => {
    const { seller, buyer, item } = await createPurchase(server);
    await seller.put(`/users/${buyer.id}/block`);

    expect((await postCheckout(buyer, [item])).body.code).toBe('blocked');
  });

  test("a suspended seller's item is refused", async () => {
    const { seller, buyer, item } = await createPurchase(server);
    await server.context.pool.query(
      'UPDATE users SET suspended_at = now() WHERE id = $1',
      [seller.id],
    );

    const { body } = await postCheckout(buyer, [item]);

    expect(body.code).toBe('seller_unavailable');
  });

  test.each(['cardId', 'addressId'])(
    "another user's %s is not found",
    async field => {
      const { buyer, item } = await createPurchase(server);
      const otherUser = await createBuyer(server);

      const { status } = await postCheckout(buyer, [item], {
        [field]: otherUser[field],
      });

      expect(status).toBe(404);
    },
  );

  test('a fourth open checkout is refused', async () => {
    const { seller, buyer } = await createOpenCheckout(server);
    await postCheckout(buyer, [await createItem(seller)]);
    await postCheckout(buyer, [await createItem(seller)]);

    const { body } = await postCheckout(buyer, [await createItem(seller)]);

    expect(body.code).toBe('checkout_limit_reached');
  });
});

describe("the seller's reservation", () => {
  test('only the named buyer can pay', async () => {
    const { seller, buyer, item } = await createPurchase(server);
    await reserveItem(server.context, seller.id, item.id, buyer.id);

    const refusal = await postCheckout(await createBuyer(server), [item]);
    const success = await postCheckout(buyer, [item]);

    expect([refusal.status, success.status]).toEqual([409, 201]);
  });

  test('it outlasts a declined card', async () => {
    const { seller, buyer, item } = await createPurchase(
      server,
      TEST_CARDS.declined,
    );
    await reserveItem(server.context, seller.id, item.id, buyer.id);

    await postCheckout(buyer, [item]);

    expect((await buyer.get(`/items/${item.id}`)).body).toMatchObject({
      displayStatus: 'reserved',
      availableActions: expect.arrayContaining(['buy']),
    });
  });

  test('it ends when the order is cancelled', async () => {
    const { seller, buyer, item } = await createPurchase(server);
    await reserveItem(server.context, seller.id, item.id, buyer.id);
    const { body } = await postCheckout(buyer, [item]);

    await buyer.post(`/orders/${body.orderId}/cancel`);

    expect(await getItemStatus(seller, item)).toBe('active');
  });
});
