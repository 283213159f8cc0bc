import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createOrder } from '../../../support/orderFixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

function renderReview() {
  mockApi.onGet('/orders/7').reply(200, createOrder({ status: 'completed' }));
  return renderScreen('LeaveReview', { orderId: '7' });
}

test('stars alone make a review', async () => {
  mockApi.onPost('/orders/7/reviews').reply(201, {});
  await renderReview();
  await user.press(screen.getByRole('radio', { name: '4 stars' }));

  await pressButton('Post review');

  expect(getRequestBodies('post', '/orders/7/reviews')).toEqual([
    { stars: 4, text: '' },
  ]);
});

test('stars are required', async () => {
  await renderReview();

  await pressButton('Post review');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose 1 to 5 stars.');
});
