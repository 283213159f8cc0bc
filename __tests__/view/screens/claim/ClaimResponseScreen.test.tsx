import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createClaim } from '../../../support/orderFixtures';
import {
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

const RESPONSE_TEXT = 'It left me intact.';

async function fillResponse() {
  mockApi.onGet('/orders/7/claim').reply(200, createClaim({ role: 'seller' }));
  await renderScreen('ClaimResponse', { orderId: '7' });
  await user.paste(screen.getByLabelText('Your response'), RESPONSE_TEXT);
}

test('a sent response leaves the screen without asking', async () => {
  mockApi.onPost('/orders/7/claim/response').reply(200, createClaim());
  await fillResponse();

  await pressButton('Send response');

  expect(navigationRef.getCurrentRoute().name).not.toBe('ClaimResponse');
});

test('a failed response keeps its text', async () => {
  mockApi.onPost('/orders/7/claim/response').networkError();
  await fillResponse();

  await pressButton('Send response');

  expect(screen.getByLabelText('Your response')).toHaveDisplayValue(
    RESPONSE_TEXT,
  );
});
