import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

test('both passwords are sent', async () => {
  mockApi.onPut('/me/password').reply(204, '');
  await renderScreen('ChangePassword');

  await user.paste(screen.getByLabelText('Current password'), 'correct horse');
  await user.paste(screen.getByLabelText('New password'), 'battery staple');
  await pressButton('Save password');

  expect(getRequestBodies('put', '/me/password')).toEqual([
    { password: 'correct horse', newPassword: 'battery staple' },
  ]);
});
