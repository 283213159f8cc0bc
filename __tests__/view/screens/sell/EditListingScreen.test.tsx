import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createItemDetail } from '../../../support/fixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

const item = createItemDetail({ sellerId: '1' });

async function changePrice() {
  mockApi.onGet('/items/10').reply(200, item);
  await renderScreen('EditListing', { itemId: '10' });
  await user.paste(screen.getByLabelText('Price'), '9,50');
}

test('saving keeps the photos and the details', async () => {
  await changePrice();

  await pressButton('Save changes');

  expect(getRequestBodies('patch', '/items/10')).toMatchObject([
    { priceMinor: 950, brand: 'Monsoon', photoUrls: item.photoUrls },
  ]);
});

test('closing with unsaved changes asks for confirmation', async () => {
  await changePrice();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
