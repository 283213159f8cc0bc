import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount } from '../../../support/fixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  setOnline,
  user,
} from '../../../support/renderApp';
import { mockOnboarding, mockWallet } from '../../../support/walletFixtures';

const WITHDRAWAL = { id: '1', amountMinor: 6400, status: 'pending' };

async function fillForm(amountText = '64') {
  mockWallet();
  await renderScreen('Withdraw');
  await user.paste(screen.getByLabelText('Amount'), amountText);
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
}

test('an unverified email is the first step', async () => {
  mockWallet({ bankLast4: null });

  await renderScreen('Withdraw', undefined, {
    account: createAccount({ emailVerified: false }),
  });

  expect(
    screen.getByRole('button', { name: 'Verify email' }),
  ).toBeOnTheScreen();
});

test('finishing onboarding leads to the form', async () => {
  mockWallet({ bankLast4: null });
  mockOnboarding();
  await renderScreen('Withdraw');
  mockWallet({ bankLast4: '1234' });

  await pressButton('Add bank account');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('64');
});

test('an empty balance explains the pending money', async () => {
  mockWallet({ availableMinor: 0, pendingMinor: 1200 });

  await renderScreen('Withdraw');

  expect(screen.getByText(/£12.00 is pending/)).toBeOnTheScreen();
});

test('the typed amount is sent in pence', async () => {
  await fillForm('12,50');

  await pressButton('Withdraw £12.50');

  expect(getRequestBodies('post', '/withdrawals')).toEqual([
    { amountMinor: 1250, password: 'correct horse' },
  ]);
});

test('an unreadable amount names its cause', async () => {
  await fillForm('12.345');

  await pressButton('Withdraw');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use no more than two digits for the pence.',
  );
});

test.each([
  ['pending', '£64.00 is on its way'],
  ['failed', "Your bank didn't accept it"],
])('a %s withdrawal shows "%s"', async (status, title) => {
  mockApi.onPost('/withdrawals').reply(201, { ...WITHDRAWAL, status });
  await fillForm();

  await pressButton('Withdraw £64.00');

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a retry after a lost response reuses the idempotency key', async () => {
  mockApi.onPost('/withdrawals').timeout();
  await fillForm();
  mockWallet({ availableMinor: 0 });

  await pressButton('Withdraw £64.00');
  await pressButton('Retry');

  const [first, second] = mockApi.history.post.filter(
    ({ url }) => url === '/withdrawals',
  );
  expect(second.headers['idempotency-key']).toBe(
    first.headers['idempotency-key'],
  );
});

test('withdrawing is disabled offline', async () => {
  await fillForm();

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Reconnect to withdraw' }),
  ).toBeDisabled();
});
