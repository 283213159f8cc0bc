import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  getRequestBodies,
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

const CREDENTIALS = { email: 'jo@example.com', password: 'correct horse' };
const DELETION_URL = '/suspended-account/deletion';

async function signInAsSuspendedMember() {
  mockApi
    .onPost('/auth/login')
    .reply(403, { code: 'account_suspended', message: 'Suspended.' });
  const app = await renderScreen('SignIn', undefined, { account: null });

  await user.paste(
    screen.getByLabelText('Email or username'),
    CREDENTIALS.email,
  );
  await user.paste(screen.getByLabelText('Password'), CREDENTIALS.password);
  await pressButton('Sign in');

  return app;
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete for good');
}

test('the export opens in the share sheet', async () => {
  const file = { url: 'https://api.test/export', fileName: 'rehang-data.json' };
  mockApi.onPost('/suspended-account/exports', CREDENTIALS).reply(201, file);
  const { services } = await signInAsSuspendedMember();

  await pressButton(/Export my data/);

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining(file),
  );
});

test('a deletion sends the credentials from the sign-in form', async () => {
  await signInAsSuspendedMember();

  await confirmDeletion();

  expect(getRequestBodies('post', DELETION_URL)).toEqual([CREDENTIALS]);
});

test('a deletion returns to Welcome', async () => {
  mockApi.onPost(DELETION_URL).reply(202, '');
  await signInAsSuspendedMember();

  await confirmDeletion();

  expect(navigationRef.getCurrentRoute().name).toBe('Welcome');
});

test('a refused deletion shows the reason', async () => {
  const message = 'An order is still open.';
  mockApi
    .onPost(DELETION_URL)
    .reply(409, { code: 'deletion_blocked', message });
  await signInAsSuspendedMember();

  await confirmDeletion();

  expect(screen.getByText(message)).toBeOnTheScreen();
});
