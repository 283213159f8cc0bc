import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import {
  createMessage,
  createThread,
  renderChat,
} from '../../support/chatFixtures';
import { pressControl } from '../../support/discoveryFixtures';
import { createPage } from '../../support/fixtures';
import {
  advanceTime,
  mockApi,
  renderApp,
  renderScreen,
} from '../../support/renderApp';

/** Closes the app once it has persisted its state, and fails every later chat request. */
async function closeAppAndDisconnect() {
  await advanceTime();
  screen.unmount();
  mockApi.reset();
  mockApi.onGet(/^\/threads/).networkError();
}

test('an offline cold start shows the last inbox', async () => {
  mockApi.onGet('/threads').reply(200, createPage([createThread()]));
  await renderApp();
  await pressControl('tab', /Inbox/);
  await closeAppAndDisconnect();

  await renderApp();
  await pressControl('tab', /Inbox/);

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('an offline cold start shows a chat with the messages that it received', async () => {
  const app = await renderChat();
  await app.emitFrame('message.new', createMessage(2));
  await closeAppAndDisconnect();

  await renderScreen('Chat', { threadId: '7' });

  expect(screen.getAllByText(/^Message \d$/)).toHaveLength(2);
});

test('a chat that the server refuses is not shown from the cache', async () => {
  await renderChat();
  await closeAppAndDisconnect();
  mockApi.reset();

  await renderScreen('Chat', { threadId: '7' });

  expect(screen.queryByText('Message 1')).toBeNull();
});

test("signing out erases the user's cached chats", async () => {
  const app = await renderChat();
  await act(async () => app.getSocket().emitClose(4401));
  await closeAppAndDisconnect();

  await renderScreen('Chat', { threadId: '7' });

  expect(screen.queryByText('Message 1')).toBeNull();
});
