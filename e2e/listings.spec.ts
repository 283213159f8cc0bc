import {
  choosePhotos,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from './support/actions';
import { createItem } from './support/api';
import { expect, test } from './support/fixtures';

async function startListing(page) {
  await openTab(page, 'Sell');
  await pressButton(page, 'Add photos');
  await choosePhotos(page);
  await fillField(page, 'Title', 'Leaf print sundress');
  await fillField(page, 'Price', '£12');
  await page.getByRole('button', { name: 'Suggested: Dress' }).waitFor();
}

test('acceptance 2: a published item appears in Search under its category, marked active', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember('maya_k'));

  await startListing(page);
  await page.getByRole('radio', { name: /Small/ }).click();
  await pressButton(page, 'Publish');
  await page.getByRole('button', { name: 'List another' }).waitFor();
  await pressButton(page, 'Back');
  await openTab(page, 'Search');
  await pressButton(page, 'Clothing');

  await expect(
    page.getByRole('link', { name: /Leaf print sundress/ }),
  ).toContainText('Active');
});

test('a draft with its photo can be published after a restart', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember('maya_k'));
  await startListing(page);
  await page.waitForFunction(() =>
    localStorage.getItem('rehang.state.drafts')?.includes('"dress"'),
  );

  await page.reload();
  await openTab(page, 'Sell');
  await pressButton(page, 'Publish');

  await expect(
    page.getByRole('button', { name: '£16.29 delivered' }),
  ).toBeVisible();
});

test('an edited price shows on the item', async ({ seller, openApp }) => {
  const page = await openApp(seller, `/items/${(await createItem(seller)).id}`);

  await pressButton(page, 'Edit');
  await fillField(page, 'Price', '9');
  await pressButton(page, 'Save changes');

  await expect(
    page.getByRole('button', { name: '£13.14 delivered' }),
  ).toBeVisible();
});

test('a reserved item offers to be unreserved', async ({ seller, openApp }) => {
  const page = await openApp(seller, `/items/${(await createItem(seller)).id}`);

  await pressButton(page, 'Mark reserved');
  await pressButton(page.getByRole('dialog'), 'Reserve item');

  await expect(page.getByRole('button', { name: 'Unreserve' })).toBeVisible();
});

test('a deleted item leaves Home', async ({ seller, openApp }) => {
  await createItem(seller);
  const page = await openApp(seller);

  await page.getByRole('link', { name: /Leaf print sundress/ }).click();
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete listing');

  await expect(getVisibleText(page, 'Nothing on the rail yet')).toBeVisible();
});
