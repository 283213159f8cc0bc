import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createMessage, createThread } from '../../../support/chatFixtures';
import { createPage, createPhoto } from '../../../support/fixtures';
import {
  advanceTime,
  mockApi,
  navigationRef,
  pressButton,
  renderApp,
  user,
} from '../../../support/renderApp';

async function openInbox() {
  await renderApp();
  await user.press(screen.getByRole('tab', { name: /Inbox/ }));
  await advanceTime();
}

test('a row names the member, the item, the last message and the unread count', async () => {
  mockApi
    .onGet('/threads')
    .reply(200, createPage([createThread({ unreadCount: 2 })]));

  await openInbox();

  expect(
    screen.getByRole('button', {
      name: /^maya_k, Leaf print sundress, Message 1, .*, 2 unread$/,
    }),
  ).toBeOnTheScreen();
});

test("the user's own photo is described in words", async () => {
  const lastMessage = createMessage(1, {
    senderId: '1',
    text: null,
    photo: createPhoto(),
  });
  mockApi
    .onGet('/threads')
    .reply(200, createPage([createThread({ lastMessage })]));

  await openInbox();

  expect(screen.getByText('You: Sent a photo')).toBeOnTheScreen();
});

test('a row opens its chat', async () => {
  mockApi.onGet('/threads').reply(200, createPage([createThread()]));
  await openInbox();

  await pressButton(/^maya_k/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { threadId: '7' },
  });
});

test('an empty inbox leads to browsing', async () => {
  mockApi.onGet('/threads').reply(200, createPage());
  await openInbox();

  await pressButton('Browse items');

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('a failed load offers a retry', async () => {
  mockApi.onGet('/threads').networkError();

  await openInbox();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
