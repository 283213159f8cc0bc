import {
  getVisibleText,
  goOffline,
  openTab,
  pressButton,
  signIn,
} from './support/actions';
import { test } from './support/chatFixtures';
import {
  getMessageList,
  readMountedTexts,
  sendAndConfirmText,
  sendText,
  sendTextsBySocket,
} from './support/chats';
import { expect } from './support/fixtures';

/** More than two of the app's pages of 60. */
const LONG_CHAT = Array.from({ length: 130 }, (_, index) => `Message ${index}`);
/** Tall enough for the list to mount all of LONG_CHAT. */
const TALL_VIEWPORT = { width: 390, height: 8000 };

test('a message written offline survives a restart and is stored once', async ({
  chat: { buyer, thread, buyerPage, sellerPage },
}) => {
  await goOffline(buyerPage);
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
  await goOffline(sellerPage);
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
  const interceptedRequest = new Promise(resolve =>
    buyerPage.route(
      url => url.pathname === '/threads',
      async route => resolve({ route, response: await route.fetch() }),
      { times: 1 },
    ),
  );
  await pressButton(buyerPage, 'Back');
  await openTab(buyerPage, 'Inbox');
  const { route, response } = await interceptedRequest;

  await buyer.post('/auth/logout');
  await signIn(buyerPage, nextMember);
  await openTab(buyerPage, 'Inbox');
  await route.fulfill({ response });

  await expect(getVisibleText(buyerPage, 'No messages yet')).toBeVisible();
  await expect(buyerPage.getByText('A private question')).toHaveCount(0);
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
