import { expect, test } from 'vitest';
import { createFakeQueryInterpreter } from '../../fakes/FakeQueryInterpreter.ts';
import { copyItem, createListings, getPage } from '../../support/search.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const queryInterpreter = createFakeQueryInterpreter();
const server = useTestServer({ dependencies: { queryInterpreter } });

test('the count is exact below the cap', async () => {
  await createListings(server, ['Red top', 'Red coat', 'Blue top']);

  expect(
    await getPage(server.guest, '/search/count', { colour: 'red' }),
  ).toEqual({ count: 2, isCapped: false });
});

test('the count stops at 500', async () => {
  const { items } = await createListings(server, ['Red top']);
  await copyItem(server, items[0], 500);

  expect(await getPage(server.guest, '/search/count')).toEqual({
    count: 500,
    isCapped: true,
  });
});

test('suggestions complete the last word', async () => {
  const { suggestions } = await getPage(server.guest, '/search/suggestions', {
    prefix: 'black dre',
  });

  expect(suggestions).toContain('black dress');
});

test("an interpretation returns the interpreter's filters and item types", async () => {
  const interpretation = {
    filters: { maxPriceMinor: 4000, excludedMaterial: ['wool'] },
    suggestedItemTypes: ['fleece'],
  };
  queryInterpreter.setInterpretation('something warm', interpretation);

  const { body } = await server.guest.post('/search/interpretations', {
    text: 'something warm',
  });

  expect(body).toEqual(interpretation);
});

test('listing suggestions come from the title', async () => {
  const seller = await createUser(server);

  const { body } = await seller.post('/listing-suggestions', {
    title: 'Zara black midi dress size 10',
  });

  expect(body).toMatchObject({
    category: 'clothing',
    brand: 'Zara',
    colour: 'black',
  });
});
