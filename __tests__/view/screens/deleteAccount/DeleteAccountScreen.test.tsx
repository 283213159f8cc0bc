import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

const OPEN_ORDER = {
  type: 'order',
  id: '7',
  role: 'seller',
  title: 'Leaf print sundress',
  itemIds: ['10'],
};

function mockPreview(fields = {}) {
  mockApi.onGet('/me/deletion').reply(200, {
    blockers: [],
    availableMinor: 0,
    payoutReady: false,
    ...fields,
  });
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Delete for good');
}

test('an open order hides the delete button', async () => {
  mockPreview({ blockers: [OPEN_ORDER] });
  await renderScreen('DeleteAccount');
  expect(screen.queryByText('Delete my account')).toBeNull();
});

test('an open order is linked', async () => {
  mockPreview({ blockers: [OPEN_ORDER] });
  await renderScreen('DeleteAccount');

  await pressButton(/Leaf print sundress/);

  expect(navigationRef.getCurrentRoute().params).toEqual({ orderId: '7' });
});

test('a balance can be withdrawn first', async () => {
  mockPreview({ availableMinor: 1200 });
  await renderScreen('DeleteAccount');

  await pressButton('Withdraw first');

  expect(navigationRef.getCurrentRoute().name).toBe('Withdraw');
});

test('a deletion clears the token', async () => {
  mockPreview();
  mockApi.onDelete('/me').reply(202, '');
  const { services } = await renderScreen('DeleteAccount');

  await confirmDeletion();

  expect(services.tokenStorage.clearToken).toHaveBeenCalled();
});

test('an order that arrives while the screen is open is listed', async () => {
  mockPreview();
  mockApi
    .onDelete('/me')
    .reply(409, { code: 'deletion_blocked', message: 'Finish your orders.' });
  await renderScreen('DeleteAccount');
  mockPreview({ blockers: [OPEN_ORDER] });

  await confirmDeletion();

  expect(screen.getByText('Leaf print sundress')).toBeOnTheScreen();
});

test('a deletion that the server did not confirm is not announced', async () => {
  mockPreview();
  mockApi
    .onDelete('/me')
    .reply(401, { code: 'unauthenticated', message: 'Please sign in.' });
  await renderScreen('DeleteAccount');

  await confirmDeletion();

  expect(screen.getByText(/^You were signed out before/)).toBeOnTheScreen();
});
