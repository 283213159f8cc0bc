import type { Page } from '@playwright/test';
import {
  fillField,
  getItemCards,
  getVisibleText,
  openTab,
  pressButton,
  submitSearch,
} from './support/actions';
import { createItem } from './support/api';
import { expect, test } from './support/fixtures';
import { addPaymentDetails } from './support/orders';

function pressCheckbox(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

test('three £5 tops are bought as one bundle for £20.44', async ({
  seller,
  buyer,
  openApp,
}) => {
  const titles = ['Red top', 'Blue top', 'Green top'];
  for (const title of titles) {
    await createItem(seller, { title, priceMinor: 500 });
  }
  await addPaymentDetails(buyer);
  const page = await openApp(buyer, `/users/${seller.id}`);

  await pressButton(page, 'Shop a bundle');
  for (const title of titles) {
    await pressCheckbox(page, new RegExp(title));
  }
  await expect(
    getVisibleText(page, 'You save £6.38 · £26.82 apart'),
  ).toBeVisible();
  await pressButton(page, 'Buy 3 items');
  await pressButton(page, 'Pay £20.44');

  await expect(
    page.getByRole('heading', { name: "It's yours!" }),
  ).toBeVisible();
});

test('saved sizes filter Home and Search', async ({
  seller,
  createMember,
  openApp,
}) => {
  await createItem(seller, { title: 'Red dress', size: 'UK 12' });
  await createItem(seller, { title: 'Blue dress', size: 'UK 6' });
  await createItem(seller, { title: 'Boots', category: 'shoes', size: '6' });
  const page = await openApp(await createMember('jo_22'));

  await pressCheckbox(page, 'My sizes');
  await pressCheckbox(page, '12, clothing');
  await pressCheckbox(page, '6, shoes');
  await pressButton(page, 'Save');
  await expect(getItemCards(page)).toHaveText([/Boots/, /Red dress/]);

  await openTab(page, 'Search');
  await submitSearch(page, 'dress');
  await expect(getItemCards(page)).toHaveText([/Red dress/]);
});

test('a reference top filters Search and is compared on the item page', async ({
  seller,
  createMember,
  openApp,
}) => {
  await createItem(seller, {
    title: 'Close shirt',
    measurements: { pitToPitMm: 500 },
  });
  await createItem(seller, {
    title: 'Wide shirt',
    measurements: { pitToPitMm: 560 },
  });
  const page = await openApp(await createMember('jo_22'));

  await openTab(page, 'Search');
  await pressCheckbox(page, 'Fits like mine');
  await pressButton(page, /A top that fits/);
  await fillField(page, 'Pit to pit', '48cm');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(getItemCards(page)).toHaveText([/Close shirt/]);

  await getItemCards(page).click();
  await expect(getVisibleText(page, '2 cm wider than your top')).toBeVisible();
});
