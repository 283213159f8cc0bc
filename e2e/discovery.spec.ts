import type { Page } from '@playwright/test';
import {
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from './support/actions';
import { createItem } from './support/api';
import { expect, test } from './support/fixtures';

async function submitSearch(page: Page, text: string) {
  await fillField(page, 'Search', text);
  await page.keyboard.press('Enter');
}

function getCards(page: Page) {
  return page.getByRole('link', { name: /delivered/ });
}

test('acceptance 9: a description becomes filter chips and matching results', async ({
  createMember,
  openApp,
}) => {
  const seller = await createMember('maya_k');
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
  await expect(getCards(page)).toHaveText([
    /Black leather ankle boots.*UK 6.*£32/,
  ]);
});

test('acceptance 10: a saved search alerts once in 6 hours and counts every match', async ({
  api,
  createMember,
  openApp,
}) => {
  const seller = await createMember('maya_k');
  const buyer = await createMember('jo_22');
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
  await pressButton(banner, 'Dismiss');

  await createItem(seller, { title: 'Oversized denim jacket' });
  await api.post('/dev/clock/advance', { durationSeconds: 60 });
  await expect
    .poll(
      async () => (await buyer.get('/saved-searches')).items[0].newItemCount,
    )
    .toBe(2);
  await pressButton(page, 'Saved');

  await expect(getVisibleText(page, '2 new')).toBeVisible();
  await expect(banner).toBeHidden();
  expect((await buyer.get('/notifications')).items).toHaveLength(1);
});

test('filters chosen in nested sheets narrow the results', async ({
  createMember,
  openApp,
}) => {
  const seller = await createMember('maya_k');
  await createItem(seller, { title: 'Red skirt' });
  await createItem(seller, { title: 'Blue skirt' });
  const page = await openApp(await createMember('jo_22'));
  await openTab(page, 'Search');

  await pressButton(page, 'Filters');
  await pressButton(page.getByRole('dialog', { name: 'Filters' }), /^Colour/);
  await page.getByRole('checkbox', { name: 'Blue' }).click();
  await page.getByRole('button', { name: 'Show 1 item' }).last().click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getCards(page)).toHaveText([/Blue skirt/]);
});

test('a favourite is listed until it is removed', async ({
  createMember,
  openApp,
}) => {
  await createItem(await createMember('maya_k'));
  const page = await openApp(await createMember('jo_22'));
  const heart = page.getByRole('checkbox', { name: /^Favourite Leaf print/ });

  await heart.click();
  await expect(heart).toHaveText('1');
  await pressButton(page, 'Favourites');
  await page.getByRole('heading', { name: 'Favourites' }).waitFor();
  await heart.click();

  await expect(getVisibleText(page, 'No favourites yet')).toBeVisible();
});

test("following a seller puts their items in Home's Following tab", async ({
  createMember,
  openApp,
}) => {
  const seller = await createMember('maya_k');
  await createItem(seller);
  await createItem(await createMember('tomas'), { title: 'Work jacket' });
  const page = await openApp(
    await createMember('jo_22'),
    `/users/${seller.id}`,
  );

  await pressButton(page, 'Follow maya_k');
  await expect(getVisibleText(page, '1 follower')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Following');

  await expect(getCards(page)).toHaveText([/Leaf print sundress/]);
});

test('an offline cold start shows the cached feed, which then recovers', async ({
  apiUrl,
  createMember,
  openApp,
}) => {
  const seller = await createMember('maya_k');
  await createItem(seller);
  const page = await openApp(await createMember('jo_22'));
  await page.waitForFunction(() =>
    localStorage.getItem('rehang.state.feedCache')?.includes('sundress'),
  );

  // A phone starts without the network, but the preview must download its bundle.
  await page.route(`${apiUrl}/**`, route => route.abort());
  await page.reload();
  await page.context().setOffline(true);

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getCards(page)).toHaveText([/Leaf print sundress/]);

  await createItem(seller, { title: 'Wool scarf' });
  await page.unrouteAll();
  await page.context().setOffline(false);

  await expect(getCards(page)).toHaveCount(2);
});

test('scrolling through 2,000 items keeps the mounted cards bounded', async ({
  apiUrl,
  createMember,
  openApp,
}) => {
  const item = await createItem(await createMember('maya_k'));
  const items = Array.from({ length: 2000 }, (_, index) => ({
    ...item,
    id: String(index + 1),
    title: `Dress ${index + 1}`,
  }));
  const page = await openApp(await createMember('jo_22'));
  await page.route(`${apiUrl}/feeds/personalized*`, route =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await page.reload();
  await page.getByRole('link', { name: /Dress 1\b/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(getVisibleText(page, 'Dress 2000')).toBeVisible({
      timeout: 500,
    });
  }).toPass({ intervals: [0] });

  await expect.poll(() => getCards(page).count()).toBeLessThan(60);
});
