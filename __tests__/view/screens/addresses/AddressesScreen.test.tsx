import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage } from '../../../support/fixtures';
import { ADDRESS } from '../../../support/orderFixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

function renderAddresses(addresses = [ADDRESS]) {
  mockApi.onGet('/addresses').reply(200, createPage(addresses));
  return renderScreen('Addresses');
}

test('editing starts from the saved address', async () => {
  mockApi.onPut('/addresses/3').reply(200, ADDRESS);
  await renderAddresses();
  await pressButton('Edit 14 Example Road');
  await user.paste(screen.getByLabelText('Town or city'), 'York');

  await pressButton('Save address');

  expect(getRequestBodies('put', '/addresses/3')).toMatchObject([
    { line1: '14 Example Road', city: 'York' },
  ]);
});

test("the server's postcode error appears under its field", async () => {
  const message = 'Enter a UK postcode.';
  mockApi.onPut('/addresses/3').reply(400, {
    code: 'invalid_request',
    message,
    fieldErrors: { postcode: message },
  });
  await renderAddresses();
  await pressButton('Edit 14 Example Road');

  await pressButton('Save address');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('closing the form keeps what was typed', async () => {
  await renderAddresses([]);
  await pressButton('Add an address');
  await user.paste(screen.getByLabelText('Full name'), 'Jo Taylor');
  await pressButton('Close');

  await pressButton('Add an address');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Jo Taylor');
});

test('a failed removal is shown in its sheet', async () => {
  mockApi.onDelete('/addresses/3').networkError();
  await renderAddresses();
  await pressButton('Remove 14 Example Road');

  await pressButton('Remove address');

  expect(screen.getByText(/We can't reach Rehang/)).toBeOnTheScreen();
});
