import {
  choosePhotos,
  fillField,
  getVisibleText,
  pressButton,
} from './support/actions';
import { test } from './support/chatFixtures';
import { getMessageList, sendText } from './support/chats';
import { expect } from './support/fixtures';
import { addPaymentDetails } from './support/orders';

test('a message and its read receipt travel between two phones', async ({
  chat: { buyerPage, sellerPage },
}) => {
  await sendText(buyerPage, 'Any wear on the hem?');

  await expect(getMessageList(sellerPage)).toContainText(
    'Any wear on the hem?',
  );
  await expect(getMessageList(buyerPage)).toContainText(/Read \d\d:\d\d/);
});

test('a photo reaches the other phone and opens full screen', async ({
  chat: { buyerPage, sellerPage },
}) => {
  await pressButton(sellerPage, 'Add photos');
  await choosePhotos(sellerPage);

  await pressButton(buyerPage, 'maya_k sent a photo');

  const photo = buyerPage.locator('img[src*="zoom.webp"]');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a photo whose URL expired before its first load is shown', async ({
  api,
  chat: { buyerPage, sellerPage },
}) => {
  await buyerPage.route(
    url =>
      url.pathname.endsWith('/card.webp') && url.searchParams.has('signature'),
    async route => {
      await api.post('/dev/clock/advance', { durationSeconds: 3600 });
      await route.continue();
    },
    { times: 1 },
  );

  await pressButton(sellerPage, 'Add photos');
  await choosePhotos(sellerPage);

  const photo = getMessageList(buyerPage).locator('img[src*="card.webp"]');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test("a blocked member's message is refused, and stays on their screen", async ({
  chat: { buyerPage, sellerPage },
}) => {
  await pressButton(sellerPage, 'Chat options');
  await pressButton(sellerPage, 'Block jo_22');
  await pressButton(sellerPage, 'Block');
  await getVisibleText(sellerPage, "You've blocked jo_22.").waitFor();

  await sendText(buyerPage, 'Hello?');

  await expect(getMessageList(buyerPage)).toContainText(
    "Hello?Not sent. You can't message this member.",
  );
});

test('two members agree a price by offer and counter-offer, and the buyer pays it', async ({
  chat: { buyer, buyerPage, sellerPage },
}) => {
  await addPaymentDetails(buyer);
  await sendText(buyerPage, 'Would you take less?');
  await pressButton(buyerPage, 'Make an offer');
  await fillField(buyerPage, 'Your offer', '9');
  await pressButton(buyerPage, 'Send offer');
  await pressButton(sellerPage, 'Counter');
  await fillField(sellerPage, 'Your offer', '10');
  await pressButton(sellerPage, 'Send offer');
  await pressButton(buyerPage, 'Accept');

  await pressButton(buyerPage, 'Buy for £10.00');
  await pressButton(buyerPage, 'Pay £14.19');

  await expect(
    sellerPage.getByRole('group', { name: 'Offer of £10.00' }),
  ).toContainText('Paid');
  expect((await buyer.get('/orders?role=buyer')).items).toMatchObject([
    { totalMinor: 1419 },
  ]);
});
