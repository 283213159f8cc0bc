import { describe, expect, test } from 'vitest';
import { createListings, getPage, getTitles } from '../../support/search.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

function searchTitles(parameters) {
  return getTitles(server.guest, '/items', parameters);
}

describe('keywords', () => {
  test.each([
    ["Levi's 501 jeans", ['Levi’s', "Levi's", 'levis']],
    ['H&M linen shirt', ['H & M', 'h&m']],
    ['Marks & Spencer cardigan', ['M&S', 'marks and spencer']],
    ['Sézane blouse', ['sezane']],
    ['Chloé blouse', ['CHLOE']],
    ['Plain tee', ['t-shirt', 'tshirt', 'tee']],
    ['Canvas sneakers', ['sneakers', 'trainers']],
  ])('"%s" is found by %j', async (title, queries) => {
    await createListings(server, [title, 'Wool scarf']);

    for (const query of queries) {
      expect(await searchTitles({ query }), query).toEqual([title]);
    }
  });

  test.each([
    ['addidas', 'adidas', 'Adidas track top'],
    ['nkie', 'nike', 'Nike hoodie'],
    ['drses', 'dress', 'Floral dress'],
  ])('"%s" is reported as "%s"', async (query, correctedQuery, title) => {
    await createListings(server, [title, 'Wool scarf']);

    expect(await getPage(server.guest, '/items', { query })).toMatchObject({
      items: [{ title }],
      correctedQuery,
    });
  });

  test('a misspelt title is found by the right spelling', async () => {
    await createListings(server, ['Addidas hoodie']);

    expect(await searchTitles({ query: 'adidas' })).toHaveLength(1);
  });

  test('every keyword must match', async () => {
    await createListings(server, ['Red dress', 'Blue dress', 'Red coat']);

    expect(await searchTitles({ query: 'red dress' })).toEqual(['Red dress']);
  });

  test('a keyword matches an attribute that the title omits', async () => {
    await createListings(server, [
      { title: 'Barely worn', brand: 'Zara', colour: 'red', itemType: 'dress' },
    ]);

    expect(await searchTitles({ query: 'red zara dress' })).toHaveLength(1);
  });

  test.each(['&', '100%', '"', 'a:*', "'", '\\', '!(', '👗'])(
    '%s is no error as a keyword, brand or size',
    async text => {
      await createListings(server, [{ title: text, brand: text, size: text }]);

      expect(
        await searchTitles({ query: text, brand: text, size: text }),
      ).toEqual([text]);
    },
  );
});

describe('filters', () => {
  test.each([
    [{ category: 'shoes' }, { category: 'shoes' }],
    [{ brand: 'doc martens' }, { brand: 'Dr. Martens' }],
    [{ size: '6' }, { size: 'UK 6' }],
    [{ size: 'M' }, { size: 'medium' }],
    [{ condition: 'like_new' }, { condition: 'like_new' }],
    [{ itemType: 'boots' }, { itemType: 'ankle_boots' }],
    [{ colour: 'red' }, { colour: 'red' }],
    [{ material: 'wool' }, { material: 'wool' }],
    [{ style: 'vintage' }, { styles: ['vintage'] }],
    [{ department: 'men' }, { department: 'men' }],
    [{ minPriceMinor: 2000 }, { priceMinor: 2000 }],
    [{ maxPriceMinor: 500 }, { priceMinor: 500 }],
  ])('%j finds a listing with %j', async (filters, fields) => {
    await createListings(server, [{ title: 'Match', ...fields }, 'Other']);

    expect(await searchTitles(filters)).toEqual(['Match']);
  });

  test('an age matches the age ranges that include it', async () => {
    const sizes = ['2-3 years', '3-4 years', 'Age 4', '4-6 yrs', '5-6Y', '4'];
    await createListings(
      server,
      sizes.map(size => ({ title: `Coat ${size}`, size })),
    );

    expect(await searchTitles({ size: '4Y' })).toEqual([
      'Coat 4-6 yrs',
      'Coat Age 4',
      'Coat 3-4 years',
    ]);
  });

  test('an item matches any value of a filter', async () => {
    await createListings(server, ['Red top', 'Blue top', 'Green top']);

    expect(await searchTitles({ colour: ['red', 'blue'] })).toEqual([
      'Blue top',
      'Red top',
    ]);
  });

  test.each([
    { excludedBrand: 'Zara' },
    { excludedItemType: 'jumper' },
    { excludedColour: 'red' },
    { excludedMaterial: 'wool' },
  ])('%j omits the item', async filters => {
    await createListings(server, ['Zara red wool jumper', 'Plain skirt']);

    expect(await searchTitles(filters)).toEqual(['Plain skirt']);
  });

  test('attributes that the seller omits are derived from the title', async () => {
    const title = 'Clarks black leather ankle boots size 6';
    await createListings(server, [{ title, category: 'shoes' }]);

    const titles = await searchTitles({
      brand: 'Clarks',
      colour: 'black',
      material: 'leather',
      itemType: 'ankle_boots',
      size: '6',
    });

    expect(titles).toEqual([title]);
  });

  test("the seller's choice overrides the title", async () => {
    await createListings(server, [{ title: 'Red top', colour: 'pink' }]);

    expect(await searchTitles({ colour: 'red' })).toEqual([]);
  });

  test('sellerId limits the results to one seller', async () => {
    const { seller } = await createListings(server, ['Red top']);
    await createListings(server, ['Blue top']);

    expect(await searchTitles({ sellerId: seller.id })).toEqual(['Red top']);
  });

  test('an edit changes what the item is found by', async () => {
    const { seller, items } = await createListings(server, ['Red top']);

    await seller.patch(`/items/${items[0].id}`, { title: 'Blue top' });

    expect(await searchTitles({ colour: 'blue' })).toEqual(['Blue top']);
  });

  test('reserved and removed items are not listed', async () => {
    const { seller, items } = await createListings(server, ['Top', 'Skirt']);

    await seller.put(`/items/${items[0].id}/reservation`);
    await seller.delete(`/items/${items[1].id}`);

    expect(await searchTitles({})).toEqual([]);
  });
});
