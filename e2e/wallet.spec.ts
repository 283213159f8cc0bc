import {
  fillField,
  getHostedPage,
  getVisibleText,
  pressButton,
} from './support/actions';
import { waitForCode } from './support/emails';
import { expect, test } from './support/fixtures';
import { createOrder } from './support/orders';

async function createPaidSeller(createMember) {
  const seller = await createMember('maya_k');
  await createOrder(seller, await createMember('jo_22'), 'completed');

  return seller;
}

async function verifyEmail(member, api) {
  await member.post('/me/email/codes');
  await member.post('/me/email/verification', { code: await waitForCode(api) });
}

test('a seller adds a bank account and withdraws a sale', async ({
  api,
  createMember,
  openApp,
}) => {
  const seller = await createPaidSeller(createMember);
  await verifyEmail(seller, api);
  const page = await openApp(seller, '/wallet');

  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Add bank account');
  await pressButton(getHostedPage(page), /Test account 1/);
  await pressButton(getHostedPage(page), 'Save bank account');
  await fillField(page, 'Password', seller.password);
  await pressButton(page, 'Withdraw £12.00');
  await pressButton(page, 'Done');

  await expect(getVisibleText(page, 'On its way · Today')).toBeVisible();
  expect(await api.get('/dev/payouts')).toMatchObject([{ amountMinor: 1200 }]);
});

test('an open wallet shows a payout that the bank returns', async ({
  api,
  createMember,
  openApp,
}) => {
  const seller = await createPaidSeller(createMember);
  await seller.post('/dev/accounts/verify');
  const { id } = await seller.post(
    '/withdrawals',
    { amountMinor: 1200, password: seller.password },
    { 'idempotency-key': 'key' },
  );
  const page = await openApp(seller, '/wallet');
  await page.getByLabel('£0.00 available').waitFor();

  await api.post(`/dev/payouts/${id}/events`, { type: 'returned' });

  await expect(page.getByLabel('£12.00 available')).toBeVisible();
});

test('the statement downloads as a CSV file', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createPaidSeller(createMember), '/wallet');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Statement');
  await pressButton(page, 'Save or share');
  await page.getByRole('link', { name: /^Download/ }).click();

  expect((await download).suggestedFilename()).toMatch(
    /^rehang-statement-.*\.csv$/,
  );
});

test('a card entered on the hosted page is saved', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember('jo_22'), '/settings/cards');

  await pressButton(page, 'Add a card');
  await pressButton(getHostedPage(page), /Always pays/);
  await pressButton(getHostedPage(page), 'Save card');

  await expect(getVisibleText(page, 'Visa ending 4242')).toBeVisible();
});
