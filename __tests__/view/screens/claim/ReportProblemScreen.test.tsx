import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createClaim, createOrder } from '../../../support/orderFixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

const PHOTO_URL = 'https://api.test/media/claim/a1/detail.webp';

function renderReport(availableActions = ['report_problem']) {
  const availableClaimReasons = ['not_as_described', 'damaged'];
  mockApi
    .onGet('/orders/7')
    .reply(200, createOrder({ availableActions, availableClaimReasons }));
  mockApi.onPost('/media').reply(201, { url: PHOTO_URL });

  return renderScreen('ReportProblem', { orderId: '7' });
}

async function fillReport() {
  const app = await renderReport();
  await user.press(screen.getByRole('radio', { name: /Damaged/ }));
  await user.paste(screen.getByLabelText('Details'), 'The hem is torn.');
  await pressButton('Add photos');
  await pressButton('Choose from gallery');

  return app;
}

test('a report carries its reason, details and photos', async () => {
  mockApi.onPost('/orders/7/claims').reply(201, createClaim());
  await fillReport();

  await pressButton('Send report');

  expect(getRequestBodies('post', '/orders/7/claims')).toEqual([
    { reason: 'damaged', details: 'The hem is torn.', photos: [PHOTO_URL] },
  ]);
});

test('a retry does not upload the photos again', async () => {
  mockApi.onPost('/orders/7/claims').timeout();
  const { services } = await fillReport();
  await pressButton('Send report');

  await pressButton('Retry');

  expect(services.photoStorage.createUploadBody).toHaveBeenCalledTimes(1);
});

test('a reason is required', async () => {
  await renderReport();

  await pressButton('Send report');

  expect(screen.getByText('Choose what went wrong.')).toBeOnTheScreen();
});

test("only the server's reasons are offered", async () => {
  await renderReport();

  expect(screen.queryByRole('radio', { name: /Not arrived/ })).toBeNull();
});

test('leaving with an unsent report asks first', async () => {
  await fillReport();

  await pressButton('Back');

  expect(screen.getByText('Discard your report?')).toBeOnTheScreen();
});

test('an order that can no longer be reported says so', async () => {
  await renderReport([]);

  expect(screen.getByText('This order has moved on')).toBeOnTheScreen();
});
