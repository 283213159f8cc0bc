import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';
import {
  createTransaction,
  mockOnboarding,
  mockWallet,
} from '../../../support/walletFixtures';

test('the available and pending balances are shown', async () => {
  mockWallet({ pendingMinor: 1200 });

  await renderScreen('Wallet');

  expect(screen.getByLabelText('£64.00 available')).toBeOnTheScreen();
  expect(
    screen.getByText('£12.00 pending until your buyer confirms'),
  ).toBeOnTheScreen();
});

test('transactions are grouped under one heading per month', async () => {
  mockWallet({
    transactions: [
      createTransaction({ id: '3' }),
      createTransaction({ id: '2' }),
      createTransaction({ id: '1', createdAt: '2025-02-08T12:00:00.000Z' }),
    ],
  });

  await renderScreen('Wallet');

  expect(
    screen
      .getAllByRole('heading', { name: /2025/ })
      .map(heading => heading.props.children),
  ).toEqual(['March 2025', 'February 2025']);
});

test('a wallet without transactions invites a first sale', async () => {
  mockWallet();

  await renderScreen('Wallet');

  expect(
    screen.getByRole('button', { name: 'Sell an item' }),
  ).toBeOnTheScreen();
});

test('Retry loads the wallet after a failure', async () => {
  mockWallet();
  mockApi.onGet('/wallet').reply(500);
  await renderScreen('Wallet');
  mockWallet();

  await pressButton('Retry');

  expect(screen.getByLabelText('£64.00 available')).toBeOnTheScreen();
});

test.each([
  ['notification.new', { path: '/wallet', isPushEnabled: false }],
  ['order.updated', { orderId: '7' }],
])('the frame %s refreshes the balance', async (type, data) => {
  mockWallet();
  const { emitFrame } = await renderScreen('Wallet');
  mockWallet({ availableMinor: 7600 });

  await emitFrame(type, data);
  await advanceTime();

  expect(screen.getByLabelText('£76.00 available')).toBeOnTheScreen();
});

test('the statement is shared from its signed URL', async () => {
  const url = 'https://api.test/statement.csv?signature=1';
  mockWallet({ transactions: [createTransaction()] });
  mockApi.onPost('/wallet/statement-links').reply(201, { url });
  const { services } = await renderScreen('Wallet');

  await pressButton('Statement');
  await pressButton('Save or share');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ url, mimeType: 'text/csv' }),
  );
});

test('changing the bank account sends the password', async () => {
  mockWallet();
  mockOnboarding();
  await renderScreen('Wallet');

  await pressButton(/Bank account/);
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Change bank account');

  expect(getRequestBodies('post', '/payout-account/onboarding-links')).toEqual([
    { password: 'correct horse' },
  ]);
});
