import {
  fillField,
  getHostedPage,
  getVisibleText,
  pressButton,
} from './support/actions';
import { createItem } from './support/api';
import { test as baseTest, expect } from './support/fixtures';
import { addPaymentDetails, getStatusCard, TEST_CARDS } from './support/orders';

const PAY_LABEL = 'Pay £16.29';

const test = baseTest.extend({
  item: ({ seller }, provide) => createItem(seller).then(provide),

  /** Saves `cardNumber` and an address for `member`, unless it is null, and taps Buy on the item. */
  openCheckout: ({ openApp, item }, provide) =>
    provide(async (member, cardNumber = TEST_CARDS.succeeds) => {
      if (cardNumber) {
        await addPaymentDetails(member, cardNumber);
      }

      const page = await openApp(member, `/items/${item.id}`);
      await pressButton(page, 'Buy');
      await page.getByRole('button', { name: PAY_LABEL }).waitFor();

      return page;
    }),
});

async function closeChallenge(page) {
  const browserSheet = page.getByRole('dialog', { name: 'In-app browser' });
  await pressButton(browserSheet, 'Close');
}

async function getCapturedAmounts(api) {
  const payments = await api.get('/dev/payments');
  return payments.map(payment => payment.capturedMinor).filter(Boolean);
}

test('acceptance 3: checkout shows the item, shipping, protection and total', async ({
  buyer,
  openCheckout,
}) => {
  const page = await openCheckout(buyer);

  await expect(page.locator('body')).toContainText(
    /Item£12\.00Shipping£2\.99Buyer protection£1\.30Total£16\.29/,
  );
});

test('acceptance 4: of two buyers who pay at once, one sees "Just sold" and is not charged', async ({
  api,
  buyer,
  createMember,
  openCheckout,
}) => {
  const pages = [
    await openCheckout(buyer),
    await openCheckout(await createMember('sam_01')),
  ];

  await Promise.all(pages.map(page => pressButton(page, PAY_LABEL)));

  const outcomes = await Promise.all(
    pages.map(page =>
      page.getByRole('heading', { name: /Just sold|It's yours/ }).innerText(),
    ),
  );
  expect(outcomes.toSorted()).toEqual(["It's yours!", 'Just sold']);
  expect(await getCapturedAmounts(api)).toEqual([1629]);
});

test('a first-time buyer adds an address and a card without leaving Checkout', async ({
  buyer,
  openCheckout,
}) => {
  const page = await openCheckout(buyer, null);
  await pressButton(page, /Deliver to/);
  await fillField(page, 'Full name', 'Jo Taylor');
  await fillField(page, 'Address line 1', '14 Example Road');
  await fillField(page, 'Town or city', 'Leeds');
  await fillField(page, 'Postcode', 'ls61ab');
  await pressButton(page, 'Save address');
  await pressButton(page, /Pay with/);
  await pressButton(page, 'Add a card');
  await pressButton(getHostedPage(page), /Always pays/);
  await pressButton(getHostedPage(page), 'Save card');

  await pressButton(page, PAY_LABEL);

  await expect(
    getVisibleText(page, '14 Example Road, Leeds, LS6 1AB'),
  ).toBeVisible();
});

test('a declined card is explained and leaves the item on sale', async ({
  api,
  buyer,
  item,
  openCheckout,
}) => {
  const page = await openCheckout(buyer, TEST_CARDS.declined);

  await pressButton(page, PAY_LABEL);

  await expect(page.getByRole('alert')).toContainText('card was declined');
  expect(await api.get(`/items/${item.id}`)).toMatchObject({
    status: 'active',
  });
});

test('a changed price is shown instead of being charged', async ({
  api,
  buyer,
  seller,
  item,
  openCheckout,
}) => {
  const page = await openCheckout(buyer);
  await seller.patch(`/items/${item.id}`, { priceMinor: 2000 });

  await pressButton(page, PAY_LABEL);

  await expect(page.getByRole('button', { name: 'Pay £24.69' })).toBeVisible();
  expect(await getCapturedAmounts(api)).toEqual([]);
});

test('Pay resumes a challenge that the buyer closed', async ({
  api,
  buyer,
  openCheckout,
}) => {
  const page = await openCheckout(buyer, TEST_CARDS.challenged);
  await pressButton(page, PAY_LABEL);
  await closeChallenge(page);

  await pressButton(page, PAY_LABEL);
  await pressButton(getHostedPage(page), 'Approve payment');

  await expect(getStatusCard(page)).toContainText('Paid');
  expect(await getCapturedAmounts(api)).toEqual([1629]);
});

test('an open checkout can be resumed after a restart', async ({
  buyer,
  item,
  openCheckout,
}) => {
  const page = await openCheckout(buyer, TEST_CARDS.challenged);
  await pressButton(page, PAY_LABEL);
  await closeChallenge(page);
  await page.goto(`/items/${item.id}`);

  await pressButton(page, 'Finish paying');
  await pressButton(page, PAY_LABEL);
  await pressButton(getHostedPage(page), 'Approve payment');

  await expect(getStatusCard(page)).toContainText('Paid');
});

test('cancelling an open checkout puts the item back on sale', async ({
  api,
  buyer,
  item,
  openCheckout,
}) => {
  const page = await openCheckout(buyer, TEST_CARDS.challenged);
  await pressButton(page, PAY_LABEL);
  await closeChallenge(page);

  await pressButton(page, 'Cancel payment');

  await expect(page.getByRole('alert')).toContainText("haven't been charged");
  expect(await api.get(`/items/${item.id}`)).toMatchObject({
    status: 'active',
  });
});
