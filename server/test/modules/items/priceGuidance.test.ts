import { expect, test } from 'vitest';
import { createBuyer } from '../../support/checkouts.ts';
import { createOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createSales(prices, fields = {}) {
  const parties = {
    seller: await createUser(server),
    buyer: await createBuyer(server),
  };

  for (const priceMinor of prices) {
    await createOrder(server, {
      ...parties,
      status: 'completed',
      priceMinor,
      ...fields,
    });
  }
}

async function getRange(query = 'itemType=dress') {
  const user = await createUser(server);
  return (await user.get(`/price-guidance?${query}`)).body.range;
}

test('the range is the middle half of the sales, in whole pounds', async () => {
  await createSales([100, 950, 1200, 1450, 90_000]);

  expect(await getRange()).toEqual({
    lowMinor: 900,
    highMinor: 1500,
    saleCount: 5,
  });
});

test('four completed sales and an open order give no range', async () => {
  await createSales([900, 1000, 1100, 1200]);
  await createOrder(server);

  expect(await getRange()).toBeNull();
});

test("a brand's own sales take precedence", async () => {
  await createSales([500]);
  await createSales([4000, 4000, 4000, 4000, 4000], { brand: 'Ganni' });

  expect(await getRange('itemType=dress&brand=ganni')).toMatchObject({
    saleCount: 5,
  });
});
