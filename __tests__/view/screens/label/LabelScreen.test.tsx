import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createOrder } from '../../../support/orderFixtures';
import {
  advanceTime,
  mockApi,
  pressButton,
  renderScreen,
  setOnline,
} from '../../../support/renderApp';

const FIRST_URL = 'https://api.test/label.pdf?signature=1';
const SECOND_URL = 'https://api.test/label.pdf?signature=2';

function mockLabelUrl(labelUrl) {
  mockApi
    .onGet('/orders/7')
    .reply(200, createOrder({ labelUrl, trackingNo: 'RH48201937GB' }));
}

function renderLabel(labelUrl = FIRST_URL) {
  mockLabelUrl(labelUrl);
  return renderScreen('Label', { orderId: '7' });
}

test.each([
  ['Print', 'printFile'],
  ['Share', 'shareFile'],
])('%s uses a freshly signed URL', async (label, methodName) => {
  const { services } = await renderLabel();
  mockLabelUrl(SECOND_URL);

  await pressButton(label);

  expect(services.sharing[methodName]).toHaveBeenCalledWith({
    url: SECOND_URL,
    fileName: 'label-RH48201937GB.pdf',
    mimeType: 'application/pdf',
  });
});

test('a new signature does not reload the document', async () => {
  const { emitFrame } = await renderLabel();
  mockLabelUrl(SECOND_URL);

  await emitFrame('order.updated', { orderId: '7' });
  await advanceTime();

  expect(screen.getByLabelText('Postage label')).toHaveProp('url', FIRST_URL);
});

test('a document that fails to load can be retried', async () => {
  await renderLabel();
  fireEvent(screen.getByLabelText('Postage label'), 'error');

  await pressButton('Retry');

  expect(screen.getByLabelText('Postage label')).toBeOnTheScreen();
});

test('a voided label cannot be printed', async () => {
  await renderLabel(null);

  expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
});

test('offline, Print is disabled', async () => {
  await renderLabel();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});
