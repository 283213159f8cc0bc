import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
} from '../../../support/renderApp';

function renderDiscounts(discounts) {
  mockApi.onGet('/me/bundle-discounts').reply(200, { discounts });
  return renderScreen('BundleDiscounts');
}

test('only the tiers with a discount are saved', async () => {
  await renderDiscounts([{ minItemCount: 3, percent: 10 }]);

  await pressButton('Raise the discount for 3+ items');
  await pressButton('Save discounts');

  expect(getRequestBodies('put', '/me/bundle-discounts')).toEqual([
    { discounts: [{ minItemCount: 3, percent: 15 }] },
  ]);
});

test('a discount stops at 50%', async () => {
  await renderDiscounts([{ minItemCount: 5, percent: 50 }]);

  expect(
    screen.getByRole('button', { name: 'Raise the discount for 5+ items' }),
  ).toBeDisabled();
});

test('going back with changes asks for confirmation', async () => {
  await renderDiscounts([]);
  await pressButton('Raise the discount for 2+ items');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
