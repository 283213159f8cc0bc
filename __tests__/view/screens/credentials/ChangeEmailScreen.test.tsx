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

test('a changed address goes on to its verification', async () => {
  mockApi.onPut('/me/email').reply(200, createAccount());
  await renderScreen('ChangeEmail');

  await user.paste(screen.getByLabelText('New email'), 'new@example.com');
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Save email');

  expect(navigationRef.getCurrentRoute().name).toBe('VerifyEmail');
});
