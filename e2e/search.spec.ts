import {
  getItemCards,
  getVisibleText,
  openTab,
  pressButton,
  submitSearch,
} from './support/actions';
import { createItem } from './support/api';
import { expect, test } from './support/fixtures';

test('acceptance 9: a description becomes filter chips and matching results', async ({
  seller,
  createMember,
  openApp,
}) => {
  const boots = {
    title: 'Black leather ankle boots',
    category: 'shoes',
    size: 'UK 6',
    priceMinor: 3200,
  };
  for (const difference of [
    {},
    { size: 'UK 7' },
    { priceMinor: 4500 },
    { title: 'Brown leather ankle boots' },
    { title: 'Black leather loafers' },
  ]) {
    await createItem(seller, { ...boots, ...difference });
  }
  const page = await openApp(await createMember('jo_22'));

  await openTab(page, 'Search');
  await page.getByRole('switch', { name: 'Describe it' }).click();
  await submitSearch(page, 'black leather ankle boots size 6 under £40');

  await expect(page.getByRole('button', { name: /^Remove / })).toHaveText([
    'Shoes',
    'Size 6',
    'Max £40',
    'Ankle boots',
    'Black',
    'Leather',
  ]);
  await expect(getItemCards(page)).toHaveText([
    /Black leather ankle boots.*UK 6.*£32/,
  ]);
});

test('acceptance 10: a saved search alerts once in 6 hours and counts every match', async ({
  api,
  seller,
  buyer,
  openApp,
}) => {
  const page = await openApp(buyer);
  const banner = page.getByRole('status', { name: 'New notification' });
  await openTab(page, 'Search');
  await submitSearch(page, 'denim jacket');
  await expect(
    getVisibleText(page, 'Nothing yet — save this search to get alerts'),
  ).toBeVisible();
  await pressButton(page, 'Save search');
  await page.getByRole('button', { name: 'Saved', exact: true }).waitFor();

  await createItem(seller, { title: 'Cropped denim jacket' });
  await expect(banner).toContainText('Cropped denim jacket');
  await expect(banner).toBeHidden();

  await createItem(seller, { title: 'Oversized denim jacket' });
  await api.post('/dev/clock/advance', { durationSeconds: 60 });
  await expect
    .poll(
      async () => (await buyer.get('/saved-searches')).items[0].newItemCount,
    )
    .toBe(2);
  await pressButton(page, 'Saved');

  await expect(getVisibleText(page, '2 new')).toBeVisible();
  expect(await banner.isVisible()).toBe(false);
  expect((await buyer.get('/notifications')).items).toHaveLength(1);
});

test('filters chosen in nested sheets narrow the results', async ({
  seller,
  createMember,
  openApp,
}) => {
  await createItem(seller, { title: 'Red skirt' });
  await createItem(seller, { title: 'Blue skirt' });
  const page = await openApp(await createMember('jo_22'));
  await openTab(page, 'Search');

  await pressButton(page, 'Filters');
  await pressButton(page.getByRole('dialog', { name: 'Filters' }), /^Colour/);
  await page.getByRole('checkbox', { name: 'Blue' }).click();
  await page.getByRole('button', { name: 'Show 1 item' }).last().click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getItemCards(page)).toHaveText([/Blue skirt/]);
});
