import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createNotification } from '../support/fixtures';
import { navigationRef, pressButton, renderApp } from '../support/renderApp';

test('a new notification shows a banner', async () => {
  const { emitFrame } = await renderApp();

  await emitFrame('notification.new', createNotification());

  expect(screen.getByText('You made a sale')).toBeOnTheScreen();
});

test('a banner disappears when its screen opens', async () => {
  const { emitFrame } = await renderApp();
  await emitFrame('notification.new', createNotification({ path: '/wallet' }));

  await act(async () => navigationRef.navigate('Wallet'));

  expect(screen.queryByText('You made a sale')).toBeNull();
});

test('a banner can be dismissed', async () => {
  const { emitFrame } = await renderApp();
  await emitFrame('notification.new', createNotification());

  await pressButton('Dismiss');

  expect(screen.queryByText('You made a sale')).toBeNull();
});

test('a muted notification shows no banner', async () => {
  const { emitFrame } = await renderApp();

  await emitFrame(
    'notification.new',
    createNotification({ isPushEnabled: false }),
  );

  expect(screen.queryByText('You made a sale')).toBeNull();
});

test('a tapped system notification opens its screen', async () => {
  const { services } = await renderApp();

  await act(async () =>
    services.push.emitOpen(createNotification({ path: '/items/10' })),
  );

  expect(navigationRef.getCurrentRoute().name).toBe('ItemDetail');
});
