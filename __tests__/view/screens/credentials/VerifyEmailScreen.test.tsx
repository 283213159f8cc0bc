import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount } from '../../../support/fixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

function countCodeRequests() {
  return getRequestBodies('post', '/me/email/codes').length;
}

test('a correct code returns to the previous screen', async () => {
  mockApi.onPost('/me/email/codes').reply(204, '');
  mockApi.onPost('/me/email/verification').reply(200, createAccount());
  await renderScreen('VerifyEmail');

  await user.paste(screen.getByLabelText('6-digit code'), '123 456');
  await pressButton('Verify email');

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('a new code is not offered at once', async () => {
  mockApi.onPost('/me/email/codes').reply(204, '');
  await renderScreen('VerifyEmail');
  expect(screen.queryByText('Send a new code')).toBeNull();
});

test('a new code can be sent after 30 seconds', async () => {
  mockApi.onPost('/me/email/codes').reply(204, '');
  await renderScreen('VerifyEmail');

  await advanceTime(30_000);
  await pressButton('Send a new code');

  expect(countCodeRequests()).toBe(2);
});

test('a code that could not be sent is reported', async () => {
  mockApi.onPost('/me/email/codes').networkError();

  await renderScreen('VerifyEmail');

  expect(screen.getByText("We couldn't send a code")).toBeOnTheScreen();
});
