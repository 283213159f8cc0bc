import { expect, test } from 'vitest';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

function putDiscounts(seller, discounts) {
  return seller.put('/me/bundle-discounts', { discounts });
}

test("anyone can read a seller's discounts", async () => {
  const seller = await createUser(server);
  const discounts = [{ minItemCount: 2, percent: 10 }];
  await putDiscounts(seller, discounts);

  const { body } = await server.guest.get(
    `/users/${seller.id}/bundle-discounts`,
  );

  expect(body).toEqual({ discounts });
});

test('saving replaces every earlier discount', async () => {
  const seller = await createUser(server);
  await putDiscounts(seller, [{ minItemCount: 2, percent: 10 }]);

  await putDiscounts(seller, []);

  expect((await seller.get('/me/bundle-discounts')).body.discounts).toEqual([]);
});

test.each([
  [[{ minItemCount: 4, percent: 10 }]],
  [[{ minItemCount: 2, percent: 51 }]],
  [
    [
      { minItemCount: 2, percent: 5 },
      { minItemCount: 2, percent: 10 },
    ],
  ],
])('%j is refused', async discounts => {
  const { status } = await putDiscounts(await createUser(server), discounts);

  expect(status).toBe(400);
});
