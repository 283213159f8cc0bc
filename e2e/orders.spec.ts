import {
  choosePhotos,
  fillField,
  getVisibleText,
  pressButton,
} from './support/actions';
import { test as baseTest, expect } from './support/fixtures';
import { addTrackingEvent, createOrder, getStatusCard } from './support/orders';
import { readPdfText } from './support/readPdfText';

const DAY_SECONDS = 24 * 60 * 60;

const test = baseTest.extend({
  /** Creates an order in `status`, and opens it on `member`'s phone. */
  openOrder: ({ openApp, seller, buyer }, provide) =>
    provide(async (member, status) => {
      const order = await createOrder(seller, buyer, status);
      const page = await openApp(member, `/orders/${order.id}`);
      await getStatusCard(page).waitFor();

      return { order, page };
    }),
});

test('acceptance 5: Get label opens a PDF and gives the order a tracking number', async ({
  seller,
  openOrder,
}) => {
  const { order, page } = await openOrder(seller, 'paid');
  const pdfRequest = page.waitForRequest(/\.pdf/, { timeout: 60_000 });

  await pressButton(page, 'Get label');
  await fillField(page, 'Full name', 'Maya Khan');
  await fillField(page, 'Address line 1', '2 Mill Lane');
  await fillField(page, 'Town or city', 'York');
  await fillField(page, 'Postcode', 'YO1 7HH');
  await pressButton(page, 'Save address');

  const label = page.getByRole('img', { name: 'Postage label' });
  await expect(label.locator('canvas')).toBeVisible();

  const { trackingNo } = await seller.get(`/orders/${order.id}`);
  const pdfText = await readPdfText((await pdfRequest).url());
  expect(pdfText).toContain('LS6 1AB');
  expect(pdfText).toContain('YO1 7HH');
  expect(pdfText.replaceAll(' ', '')).toContain(trackingNo);

  await pressButton(page, 'Back');
  await expect(getStatusCard(page)).toContainText('Label created');
  await expect(getVisibleText(page, trackingNo)).toBeVisible();
});

test("acceptance 6: Confirm received makes the seller's £12 available", async ({
  seller,
  buyer,
  openApp,
  openOrder,
}) => {
  const { page } = await openOrder(buyer, 'delivered');
  const walletPage = await openApp(seller, '/wallet');
  await getVisibleText(walletPage, '£12.00 pending').waitFor();

  await pressButton(page, 'Confirm received');
  await pressButton(page, "Yes, everything's OK");

  await expect(getStatusCard(page)).toContainText('Completed');
  await expect(walletPage.getByLabel('£12.00 available')).toBeVisible();
  await expect(getVisibleText(walletPage, 'Nothing pending')).toBeVisible();
});

test('acceptance 7: a delivered order completes by itself after 2 days', async ({
  api,
  buyer,
  openOrder,
}) => {
  const { page } = await openOrder(buyer, 'delivered');

  await api.post('/dev/clock/advance', { durationSeconds: 2 * DAY_SECONDS });

  await expect(getStatusCard(page)).toContainText('Completed');
});

test('acceptance 8: reporting damage disputes the order and keeps the money pending', async ({
  seller,
  buyer,
  openApp,
  openOrder,
}) => {
  const { page } = await openOrder(buyer, 'delivered');

  await pressButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await fillField(page, 'Details', 'The hem is torn.');
  await pressButton(page, 'Add photos');
  await choosePhotos(page);
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await pressButton(page, 'Send report');

  await expect(getStatusCard(page)).toContainText('Disputed');
  const walletPage = await openApp(seller, '/wallet');
  await expect(getVisibleText(walletPage, '£12.00 pending')).toBeVisible();
});

test('Mark shipped moves the order on', async ({ seller, openOrder }) => {
  const { page } = await openOrder(seller, 'label_created');

  await pressButton(page, 'Mark shipped');

  await expect(getStatusCard(page)).toContainText('Shipped');
});

test("an open order shows the courier's delivery by itself", async ({
  seller,
  buyer,
  openOrder,
}) => {
  const { order, page } = await openOrder(buyer, 'shipped');

  await addTrackingEvent(seller, order.id, 'delivered');

  await expect(getStatusCard(page)).toContainText('Is everything OK?');
});

test('a buyer who cancels is refunded the total', async ({
  buyer,
  openOrder,
}) => {
  const { page } = await openOrder(buyer, 'paid');

  await pressButton(page, 'Cancel order');
  await pressButton(page, 'Cancel and refund');

  await expect(getStatusCard(page)).toContainText("We've refunded £16.29");
  await expect(getStatusCard(page)).toBeInViewport({ ratio: 1 });
});

test("the seller's response to a claim appears with its photo", async ({
  seller,
  openOrder,
}) => {
  const { page } = await openOrder(seller, 'disputed');
  await pressButton(page, 'View claim');
  await pressButton(page, 'Respond');
  await fillField(page, 'Your response', 'It left me intact.');
  await pressButton(page, 'Add photos');
  await choosePhotos(page);
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();

  await pressButton(page, 'Send response');

  await expect(
    page.getByRole('button', { name: "maya_k's photo 1" }),
  ).toBeVisible();
});

test('withdrawing a claim pays the seller', async ({ buyer, openOrder }) => {
  const { page } = await openOrder(buyer, 'disputed');
  await pressButton(page, 'View claim');

  await pressButton(page, 'Withdraw claim');
  await pressButton(page, 'Withdraw and complete order');

  await expect(getStatusCard(page)).toContainText("We've paid maya_k £12.00");
});

test("the buyer sees a moderator's refund and its reason", async ({
  buyer,
  moderator,
  openApp,
  openOrder,
}) => {
  const reason = 'The tear was not in the listing.';
  const { order, page } = await openOrder(buyer, 'disputed');
  await pressButton(page, 'View claim');
  const moderatorPage = await openApp(moderator, `/orders/${order.id}/claim`);

  await pressButton(moderatorPage, 'Refund');
  await fillField(moderatorPage, 'Reason', reason);
  await pressButton(moderatorPage, 'Refund £16.29');

  await expect(getStatusCard(page)).toContainText('£16.29 to you');
  await expect(getVisibleText(page, reason)).toBeVisible();
});

test('a posted review appears on the order', async ({ buyer, openOrder }) => {
  const { page } = await openOrder(buyer, 'completed');
  await pressButton(page, 'Leave review');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await fillField(page, 'Your review', 'Lovely dress.');

  await pressButton(page, 'Post review');

  await expect(
    page.getByRole('img', { name: '5 out of 5 stars' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Leave review' })).toBeHidden();
});
