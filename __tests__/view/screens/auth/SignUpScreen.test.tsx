import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createAccount } from '../../../support/fixtures';
import {
  mockApi,
  pressButton,
  renderApp,
  user,
} from '../../../support/renderApp';

async function fillSignUpForm() {
  const app = await renderApp({ account: null });
  await pressButton('Create an account');
  await user.paste(screen.getByLabelText('Email'), 'jo@example.com');
  await user.paste(screen.getByLabelText('Username'), 'jo_22');
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await user.press(screen.getByRole('checkbox', { name: "I'm 13 or over" }));
  await user.press(
    screen.getByRole('checkbox', { name: 'I accept the terms of use' }),
  );

  return app;
}

test('signing up stores the token in the keystore', async () => {
  mockApi
    .onPost('/auth/signup')
    .reply(201, { token: 'new-token', user: createAccount() });
  const { services } = await fillSignUpForm();

  await pressButton('Create account');

  expect(services.tokenStorage.setToken).toHaveBeenCalledWith('new-token');
});

test('the age confirmation is required', async () => {
  await fillSignUpForm();
  await user.press(screen.getByRole('checkbox', { name: "I'm 13 or over" }));

  await pressButton('Create account');

  expect(
    screen.getByText('You need to be 13 or over to join.'),
  ).toBeOnTheScreen();
});

test("a checkbox's error is scrolled into view", async () => {
  await fillSignUpForm();
  await user.press(screen.getByRole('checkbox', { name: "I'm 13 or over" }));

  await pressButton('Create account');

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});

test("the server's refusal appears under its field", async () => {
  const message = 'That username is taken.';
  mockApi.onPost('/auth/signup').reply(409, {
    code: 'username_taken',
    message,
    fieldErrors: { username: message },
  });
  await fillSignUpForm();

  await pressButton('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a timeout offers a retry', async () => {
  mockApi.onPost('/auth/signup').timeout();
  await fillSignUpForm();

  await pressButton('Create account');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('the request times out after 15 seconds', async () => {
  await fillSignUpForm();

  await pressButton('Create account');

  expect(mockApi.history.post[0].timeout).toBe(15_000);
});
