import {
  choosePhotos,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from './support/actions';
import {
  createThread,
  getMessageList,
  readMountedTexts,
  sendTextsBySocket,
  sendAndConfirmText,
  sendText,
} from './support/chats';
import { test as baseTest, expect } from './support/fixtures';
import { addPaymentDetails } from './support/orders';

/** More than two of the app's pages of 60. */
const LONG_CHAT = Array.from({ length: 130 }, (_, index) => `Message ${index}`);
/** Tall enough for the list to mount all of LONG_CHAT. */
const TALL_VIEWPORT = { width: 390, height: 8000 };

const test = baseTest.extend({
  chat: async ({ createMember, openApp }, provide) => {
    const seller = await createMember('maya_k');
    const buyer = await createMember('jo_22');
    const thread = await createThread(buyer, seller);
    const buyerPage = await openApp(buyer, `/threads/${thread.id}`);
    const sellerPage = await openApp(seller, `/threads/${thread.id}`);
    await getVisibleText(buyerPage, 'Say hello').waitFor();

    await provide({ buyer, seller, thread, buyerPage, sellerPage });
  },
});

test('a message and its read receipt travel between two phones', async ({
  chat: { buyerPage, sellerPage },
}) => {
  await sendText(buyerPage, 'Any wear on the hem?');

  await expect(getMessageList(sellerPage)).toContainText(
    'Any wear on the hem?',
  );
  await expect(getMessageList(buyerPage)).toContainText(/Read \d\d:\d\d/);
});

test('a message written offline survives a restart and is stored once', async ({
  chat: { buyer, thread, buyerPage, sellerPage },
}) => {
  await buyerPage.context().setOffline(true);
  await sendText(buyerPage, 'From the tunnel');
  await buyerPage.waitForFunction(() =>
    localStorage.getItem('rehang.state.outbox')?.includes('clientMessageId'),
  );
  const appUrl = buyerPage.url();
  await buyerPage.goto('about:blank');

  await buyerPage.context().setOffline(false);
  await buyerPage.goto(appUrl);

  await expect(getMessageList(sellerPage)).toContainText('From the tunnel');
  expect(
    (await buyer.get(`/threads/${thread.id}/messages`)).items,
  ).toHaveLength(1);
});

test('pages of messages and a new thread that were missed offline appear once and in order', async ({
  apiUrl,
  createMember,
  chat: { buyer, thread, buyerPage, sellerPage },
}) => {
  await sendText(buyerPage, 'Before');
  await expect(getMessageList(sellerPage)).toContainText('Before');
  await sellerPage.context().setOffline(true);
  await getVisibleText(sellerPage, "You're offline").waitFor();
  await sendTextsBySocket(buyerPage, apiUrl, buyer, thread.id, LONG_CHAT);
  const otherBuyer = await createMember('tomas');
  await otherBuyer.post('/offers', {
    itemId: thread.itemId,
    amountMinor: 1000,
  });

  await sellerPage.context().setOffline(false);
  await sendText(buyerPage, 'After');

  await expect(getMessageList(sellerPage).getByText('After')).toBeInViewport();
  await sellerPage.setViewportSize(TALL_VIEWPORT);
  await expect
    .poll(() => readMountedTexts(sellerPage, buyer.username))
    .toEqual(['Before', ...LONG_CHAT, 'After']);
  await pressButton(sellerPage, 'Back');
  await openTab(sellerPage, 'Inbox');
  await expect(
    sellerPage.getByRole('button', { name: /^tomas, .* 1 unread$/ }),
  ).toBeVisible();
});

test('a long chat opens at its end and scrolls back to its first message', async ({
  apiUrl,
  openApp,
  chat: { buyer, seller, thread, buyerPage },
}) => {
  await sendTextsBySocket(buyerPage, apiUrl, buyer, thread.id, LONG_CHAT);
  const page = await openApp(seller, `/threads/${thread.id}`);
  const list = getMessageList(page);
  await expect(list.getByText(LONG_CHAT.at(-1))).toBeInViewport();

  await list.hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(list.getByText(LONG_CHAT[0])).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("after a sign-out during a request, the next member sees none of the first one's chats", async ({
  createMember,
  chat: { buyer, buyerPage },
}) => {
  const nextMember = await createMember('tomas');
  await sendAndConfirmText(buyerPage, 'A private question');
  const heldRequest = new Promise(resolve =>
    buyerPage.route(
      url => url.pathname === '/threads',
      async route => resolve({ route, response: await route.fetch() }),
      { times: 1 },
    ),
  );
  await pressButton(buyerPage, 'Back');
  await openTab(buyerPage, 'Inbox');
  const { route, response } = await heldRequest;

  await buyer.post('/auth/logout');
  await pressButton(buyerPage, 'Sign in');
  await fillField(buyerPage, 'Email or username', nextMember.username);
  await fillField(buyerPage, 'Password', nextMember.password);
  await pressButton(buyerPage, 'Sign in');
  await openTab(buyerPage, 'Inbox');
  await route.fulfill({ response });

  await expect(getVisibleText(buyerPage, 'No messages yet')).toBeVisible();
  await expect(buyerPage.getByText('A private question')).toHaveCount(0);
});

test('a photo reaches the other phone and opens full screen', async ({
  chat: { buyerPage, sellerPage },
}) => {
  await pressButton(sellerPage, 'Add photos');
  await choosePhotos(sellerPage);

  await pressButton(buyerPage, 'maya_k sent a photo');

  const photo = buyerPage.locator('img[src*="zoom.webp"]');
  await expect
    .poll(() => photo.evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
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
  await expect
    .poll(() => photo.evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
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

test('deleting the account on another device signs this one out and closes its socket', async ({
  chat: { buyer, thread, buyerPage },
}) => {
  const socketPromise = buyerPage.waitForEvent('websocket');
  await buyerPage.goto(`/threads/${thread.id}`);
  const socket = await socketPromise;
  await sendAndConfirmText(buyerPage, 'Goodbye');

  await buyer.delete('/me', { password: buyer.password });

  await expect(
    buyerPage.getByRole('button', { name: 'Create an account' }),
  ).toBeVisible();
  await expect.poll(() => socket.isClosed()).toBe(true);
});
