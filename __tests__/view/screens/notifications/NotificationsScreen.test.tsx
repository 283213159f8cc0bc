import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createNotification, createPage } from '../../../support/fixtures';
import {
  getRequestBodies,
  mockApi,
  navigationRef,
  renderScreen,
  user,
} from '../../../support/renderApp';

function renderNotifications(notifications) {
  mockApi.onGet('/notifications').reply(200, createPage(notifications));
  return renderScreen('Notifications');
}

test('opening the list marks it read', async () => {
  await renderNotifications([createNotification({ id: '8' })]);

  expect(getRequestBodies('post', '/notifications/read')).toEqual([
    { lastReadId: '8' },
  ]);
});

test('an unread dot remains after a refetch', async () => {
  const { emitFrame } = await renderNotifications([
    createNotification({ id: '8' }),
  ]);
  const readNotification = createNotification({
    id: '8',
    isRead: true,
    title: 'Refetched',
  });
  mockApi.onGet('/notifications').reply(200, createPage([readNotification]));

  await emitFrame('ready', {});

  expect(await screen.findByText('Refetched')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
});

test('a notification opens its screen', async () => {
  await renderNotifications([createNotification({ path: '/items/10' })]);

  await user.press(screen.getByRole('link', { name: /You made a sale/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ItemDetail',
    params: { itemId: '10' },
  });
});

test('a failure offers a retry', async () => {
  mockApi.onGet('/notifications').networkError();

  await renderScreen('Notifications');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
