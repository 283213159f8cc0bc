import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createMessage, renderChat } from '../support/chatFixtures';
import { advanceTime, mockApi, renderApp } from '../support/renderApp';

const ALERT = { threadId: '7', title: 'maya_k', body: 'Still interested?' };

test('a message after a gap makes the chat fetch what it missed', async () => {
  const messages = [createMessage(1)];
  const app = await renderChat({ messages });
  messages.push(createMessage(2), createMessage(3));

  await app.emitFrame('message.new', createMessage(3));
  await advanceTime();

  expect(screen.getByText('Message 2')).toBeOnTheScreen();
  expect(screen.getAllByText('Message 3')).toHaveLength(1);
});

test('a reconnection makes the chat fetch what it missed', async () => {
  const messages = [createMessage(1)];
  const app = await renderChat({ messages });
  messages.push(createMessage(2));

  await app.emitFrame('ready');
  await advanceTime();

  expect(screen.getByText('Message 2')).toBeOnTheScreen();
});

test("a moderator's removal erases the message on screen", async () => {
  const app = await renderChat();

  await app.emitFrame(
    'message.removed',
    createMessage(1, { kind: 'removed', text: null }),
  );
  await advanceTime();

  expect(screen.queryByText('Message 1')).toBeNull();
});

test("a new message updates the Inbox tab's badge", async () => {
  const app = await renderApp();
  mockApi.onGet('/threads/unread-count').reply(200, { unreadCount: 3 });

  await app.emitFrame('message.new', createMessage(1));
  await advanceTime();

  expect(screen.getByRole('tab', { name: /Inbox/ })).toHaveTextContent(/3/);
});

test('an alert shows a banner when its chat is closed', async () => {
  const app = await renderApp();

  await app.emitFrame('message.alert', ALERT);

  expect(screen.getByText(ALERT.body)).toBeOnTheScreen();
});

test('an alert shows no banner over its own chat', async () => {
  const app = await renderChat();

  await app.emitFrame('message.alert', ALERT);

  expect(screen.queryByText(ALERT.body)).toBeNull();
});
