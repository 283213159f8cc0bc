import {
  getItemCards,
  getVisibleText,
  openTab,
  pressButton,
} from './support/actions';
import { createItem } from './support/api';
import { expect, test } from './support/fixtures';

test('a favourite is listed until it is removed', async ({
  createMember,
  openApp,
}) => {
  await createItem(await createMember('maya_k'));
  const page = await openApp(await createMember('jo_22'));
  const favouriteButton = page.getByRole('checkbox', {
    name: /^Favourite Leaf print/,
  });

  await favouriteButton.click();
  await expect(favouriteButton).toHaveText('1');
  await pressButton(page, 'Favourites');
  await page.getByRole('heading', { name: 'Favourites' }).waitFor();
  await favouriteButton.click();

  await expect(getVisibleText(page, 'No favourites yet')).toBeVisible();
});

test("following a seller puts their items in Home's Following tab", async ({
  seller,
  createMember,
  openApp,
}) => {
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

  await expect(getItemCards(page)).toHaveText([/Leaf print sundress/]);
});

test('an offline cold start shows the cached feed, which then recovers', async ({
  apiUrl,
  seller,
  createMember,
  openApp,
}) => {
  await createItem(seller);
  const page = await openApp(await createMember('jo_22'));
  await page.waitForFunction(() =>
    localStorage.getItem('rehang.state.feedCache')?.includes('sundress'),
  );

  // A phone starts without the network, but the preview must download its bundle.
  await page.route(`${apiUrl}/**`, route => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.context().setOffline(true);

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getItemCards(page)).toHaveText([/Leaf print sundress/]);

  await createItem(seller, { title: 'Wool scarf' });
  await page.unrouteAll();
  await page.context().setOffline(false);

  await expect(getItemCards(page)).toHaveCount(2);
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

  await expect.poll(() => getItemCards(page).count()).toBeLessThan(60);
});
