import { expect, test } from 'vitest';
import { createItem } from '../../support/items.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function getRelatedItems(item) {
  return (await server.guest.get(`/items/${item.id}/related`)).body;
}

test("the seller's items are their others on sale", async () => {
  const seller = await createUser(server);
  const [item, otherItem] = [
    await createItem(seller),
    await createItem(seller),
  ];
  await seller.put(`/items/${(await createItem(seller)).id}/reservation`);

  expect((await getRelatedItems(item)).sellerItems).toMatchObject([
    { id: otherItem.id },
  ]);
});

test('similar items have the same type, the same size first', async () => {
  const item = await createItem(await createUser(server), { size: '12' });
  const otherSeller = await createUser(server);
  await createItem(otherSeller, { title: 'Red dress', size: 'UK 12' });
  await createItem(otherSeller, { title: 'Blue dress', size: '8' });
  await createItem(otherSeller, { title: 'Wool coat', size: '12' });

  const { similarItems } = await getRelatedItems(item);

  expect(similarItems.map(({ title }) => title)).toEqual([
    'Red dress',
    'Blue dress',
  ]);
});

test('similar items of the same department come first', async () => {
  const item = await createItem(await createUser(server), {
    title: "Men's wool coat",
  });
  const otherSeller = await createUser(server);
  await createItem(otherSeller, { title: "Men's rain coat" });
  await createItem(otherSeller, { title: "Women's rain coat" });

  const { similarItems } = await getRelatedItems(item);

  expect(similarItems.map(({ title }) => title)).toEqual([
    "Men's rain coat",
    "Women's rain coat",
  ]);
});
