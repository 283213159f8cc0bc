import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount } from '../../../support/fixtures';
import {
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

async function submitReset() {
  mockApi.onPost('/auth/password-reset/codes').reply(204, '');
  const app = await renderScreen('ResetPassword', undefined, { account: null });
  await user.paste(screen.getByLabelText('Email'), 'jo@example.com');
  await pressButton('Send code');
  await user.paste(screen.getByLabelText('6-digit code'), '123456');
  await user.paste(screen.getByLabelText('New password'), 'battery staple');
  await pressButton('Save and sign in');

  return app;
}

test('a reset signs the user in', async () => {
  mockApi
    .onPost('/auth/password-reset')
    .reply(200, { token: 'new-token', user: createAccount() });

  const { services } = await submitReset();

  expect(services.tokenStorage.setToken).toHaveBeenCalledWith('new-token');
});

test('a wrong code keeps the new password', async () => {
  const message = "That code isn't right.";
  mockApi.onPost('/auth/password-reset').reply(400, {
    code: 'invalid_code',
    message,
    fieldErrors: { code: message },
  });

  await submitReset();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'battery staple',
  );
});
