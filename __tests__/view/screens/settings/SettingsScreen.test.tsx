import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount } from '../../../support/fixtures';
import {
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

test('an unverified address can be verified from the account card', async () => {
  await renderScreen('Settings', undefined, {
    account: createAccount({ emailVerified: false }),
  });

  await pressButton('Verify email');

  expect(navigationRef.getCurrentRoute().name).toBe('VerifyEmail');
});

test('choosing a theme selects it', async () => {
  await renderScreen('Settings');

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the export opens in the share sheet', async () => {
  const file = { url: 'https://api.test/export', fileName: 'rehang-data.json' };
  mockApi.onPost('/me/exports').reply(201, file);
  const { services } = await renderScreen('Settings');

  await pressButton(/Export my data/);

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    ...file,
    mimeType: 'application/json',
  });
});

test('signing out clears the token when the server is unreachable', async () => {
  mockApi.onPost('/auth/logout').networkError();
  const { services } = await renderScreen('Settings');

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(services.tokenStorage.clearToken).toHaveBeenCalled();
});
