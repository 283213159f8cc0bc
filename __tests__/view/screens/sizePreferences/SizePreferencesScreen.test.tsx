import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressControl, SERVER_ERROR } from '../../../support/discoveryFixtures';
import { mockFitProfile } from '../../../support/fitFixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

async function openTopSheet(top = null) {
  mockFitProfile({ top });
  await renderScreen('SizePreferences', { section: 'referenceMeasurements' });
  await pressButton(/A top that fits/);
}

test('a measurement typed in inches is saved in millimetres', async () => {
  await openTopSheet();

  await user.paste(screen.getByLabelText('Pit to pit'), '19"');
  await pressButton('Done');
  await pressButton('Save');

  expect(getRequestBodies('put', '/me/fit-profile')).toMatchObject([
    { referenceMeasurements: { top: { pitToPitMm: 483 } } },
  ]);
});

test('an unknown unit is named under its field', async () => {
  await openTopSheet();

  await user.paste(screen.getByLabelText('Length'), '2 ft');
  await pressButton('Done');

  expect(screen.getByText(/We don't know “ft”/)).toBeOnTheScreen();
});

test('closing the sheet with one invalid field keeps the valid one', async () => {
  await openTopSheet();

  await user.paste(screen.getByLabelText('Pit to pit'), '48');
  await user.paste(screen.getByLabelText('Length'), '2 ft');
  await pressButton('Close');

  expect(screen.getByText('Pit to pit 48 cm')).toBeOnTheScreen();
});

test('choosing inches converts the saved measurements', async () => {
  await openTopSheet({ pitToPitMm: 508 });

  await pressControl('checkbox', 'Inches');

  expect(screen.getByLabelText('Pit to pit')).toHaveDisplayValue('20');
});

test('a failed save keeps the chosen sizes', async () => {
  mockFitProfile();
  mockApi.onPut('/me/fit-profile').reply(500, SERVER_ERROR);
  await renderScreen('SizePreferences');

  await pressControl('checkbox', 'UK 12, clothing');
  await pressButton('Save');

  expect(screen.getByText(SERVER_ERROR.message)).toBeOnTheScreen();
  expect(
    screen.getByRole('checkbox', { name: 'UK 12, clothing' }),
  ).toBeChecked();
});

test('a validation error of the sizes is shown', async () => {
  const message = 'Choose up to 20 sizes.';
  mockFitProfile();
  mockApi.onPut('/me/fit-profile').reply(400, {
    code: 'invalid_request',
    message,
    fieldErrors: { sizePreferences: message },
  });
  await renderScreen('SizePreferences');

  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
