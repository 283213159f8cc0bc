import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  mockApi,
  pressButton,
  renderApp,
  setOnline,
  user,
} from '../../../support/renderApp';

async function submitSignInForm() {
  await renderApp({ account: null });
  await pressButton('Sign in');
  await user.paste(screen.getByLabelText('Email or username'), 'jo_22');
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Sign in');
}

test("a refusal shows the server's message", async () => {
  mockApi
    .onPost('/auth/login')
    .reply(401, { code: 'invalid_credentials', message: 'No match.' });

  await submitSignInForm();

  expect(screen.getByText('No match.')).toBeOnTheScreen();
});

test('the button shows progress while the server is slow', async () => {
  mockApi.onPost('/auth/login').reply(() => new Promise(() => {}));

  await submitSignInForm();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

test('the button is disabled offline, with the reason as its label', async () => {
  await renderApp({ account: null });
  await pressButton('Sign in');

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Reconnect to continue' }),
  ).toBeDisabled();
});
