import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  createMessage,
  createOffer,
  createThread,
  getSentFrames,
  renderChat,
} from '../../../support/chatFixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  setOnline,
  user,
} from '../../../support/renderApp';

function getRequestUrls(method) {
  return mockApi.history[method].map(request => request.url);
}

test('the item is pinned with its delivered total', async () => {
  await renderChat();

  expect(screen.getByText('£12 · £16.29 delivered')).toBeOnTheScreen();
});

test('a chat without messages invites the first one', async () => {
  await renderChat({ messages: [] });

  expect(screen.getByText('Say hello')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  mockApi.onGet(/^\/threads\/7/).networkError();

  await renderScreen('Chat', { threadId: '7' });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('each day has one separator', async () => {
  const yesterday = new Date(Date.now() - 24 * 3_600_000).toISOString();

  await renderChat({
    messages: [
      createMessage(1, { createdAt: yesterday }),
      createMessage(2),
      createMessage(3),
    ],
  });

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

test('opening the chat marks it read', async () => {
  const app = await renderChat();

  expect(getSentFrames(app, 'thread.read')).toEqual([
    { threadId: '7', lastReadId: '1' },
  ]);
});

test("the other user's receipt marks the last message read", async () => {
  const app = await renderChat({
    messages: [createMessage(1, { senderId: '1' })],
  });

  await app.emitFrame('thread.read', {
    threadId: '7',
    userId: '2',
    lastReadId: '1',
    readAt: new Date().toISOString(),
  });
  await advanceTime();

  expect(screen.getByText(/^Read /)).toBeOnTheScreen();
});

test('a flagged message has the payment warning', async () => {
  await renderChat({
    messages: [createMessage(1, { hasPaymentWarning: true })],
  });

  expect(screen.getByText(/Keep chat and payment in Rehang/)).toBeOnTheScreen();
});

test('text past the limit is kept, and cannot be sent', async () => {
  await renderChat();

  await user.paste(screen.getByLabelText('Message'), 'a'.repeat(2003));

  expect(screen.getByRole('alert')).toHaveTextContent(/Remove 3 characters/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a read-only thread shows the reason instead of the composer', async () => {
  const readOnlyReason = 'This member has left Rehang.';

  await renderChat({
    thread: createThread({ readOnlyReason, availableActions: [] }),
  });

  expect(screen.getByText(readOnlyReason)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

function renderOffer() {
  return renderChat({
    messages: [createMessage(1, { kind: 'offer', offerId: '30' })],
    offers: [createOffer()],
  });
}

test('an offer shows its delivered total and time limit', async () => {
  await renderOffer();

  expect(
    screen.getByText('£14.19 delivered · 23 hours left'),
  ).toBeOnTheScreen();
});

test('a received offer can be accepted', async () => {
  await renderOffer();

  await pressButton('Accept');

  expect(getRequestUrls('post')).toContain('/offers/30/accept');
});

test('offline, an offer cannot be accepted', async () => {
  await renderOffer();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('the seller can reserve the item for this buyer', async () => {
  await renderChat({
    thread: createThread({
      buyerId: '2',
      sellerId: '1',
      availableActions: ['message', 'reserve'],
    }),
  });
  await pressButton('Reserve');

  await pressButton('Reserve for maya_k');

  expect(getRequestUrls('put')).toEqual(['/threads/7/reservation']);
});

test('blocking needs a confirmation', async () => {
  await renderChat();
  await pressButton('Chat options');
  await pressButton('Block maya_k');
  expect(getRequestUrls('put')).toEqual([]);

  await pressButton('Block');

  expect(getRequestUrls('put')).toEqual(['/users/2/block']);
});

test('a received message can be reported', async () => {
  await renderChat();
  await pressButton('maya_k: Message 1');
  await pressButton('Report message');
  await user.press(screen.getAllByRole('radio')[0]);

  await pressButton('Send report');

  expect(getRequestBodies('post', '/reports')).toMatchObject([
    { targetType: 'message', targetId: '1' },
  ]);
});

test('a failed catch-up keeps the messages and offers a retry', async () => {
  const app = await renderChat();
  mockApi.onGet('/threads/7/messages').timeout();

  await app.emitFrame('ready');
  await advanceTime();

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: "Couldn't update this chat. Retry" }),
  ).toBeOnTheScreen();
});
