import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createThread } from '../../support/chatFixtures';
import { createAccount, createItem, createPage } from '../../support/fixtures';
import {
  mockApi,
  pressButton,
  renderScreen,
  setOnline,
  user,
} from '../../support/renderApp';

async function openReserveSheet() {
  mockApi.onGet('/items/10').reply(
    200,
    createItem({
      sellerId: '1',
      seller: createAccount(),
      availableActions: ['edit', 'reserve', 'delete'],
    }),
  );
  mockApi.onGet('/threads').reply(200, createPage([createThread()]));
  await renderScreen('ItemDetail', { itemId: '10' });
  await pressButton('Mark reserved');
}

test('by default the item is reserved for no buyer', async () => {
  await openReserveSheet();

  await pressButton('Reserve item');

  expect(mockApi.history.put).toMatchObject([{ url: '/items/10/reservation' }]);
});

test('the item can be reserved for a buyer from a chat', async () => {
  await openReserveSheet();
  await user.press(screen.getByRole('radio', { name: /maya_k/ }));

  await pressButton('Reserve item');

  expect(mockApi.history.put).toMatchObject([
    { url: '/threads/7/reservation' },
  ]);
});

test('reserving is disabled while offline', async () => {
  await openReserveSheet();

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Reconnect to continue' }),
  ).toBeDisabled();
});
