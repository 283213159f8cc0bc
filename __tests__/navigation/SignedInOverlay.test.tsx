import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createAccount, createNotification } from '../support/fixtures';
import {
  mockApi,
  navigationRef,
  pressButton,
  renderApp,
  user,
} from '../support/renderApp';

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

test('a link opened while signed out is followed after sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('rehang://items/10');
  mockApi
    .onPost('/auth/login')
    .reply(200, { token: 'token', user: createAccount() });
  await renderApp({ account: null });

  await pressButton('Sign in');
  await user.paste(screen.getByLabelText('Email or username'), 'jo_22');
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Sign in');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ItemDetail',
    params: { itemId: '10' },
  });
});
