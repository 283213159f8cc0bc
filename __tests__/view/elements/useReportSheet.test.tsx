import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createItemDetail } from '../../support/fixtures';
import {
  getRequestBodies,
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
  user,
} from '../../support/renderApp';

async function openReportSheet() {
  mockApi.onGet('/items/10').reply(200, createItemDetail());
  await renderScreen('ItemDetail', { itemId: '10' });
  await pressButton('Report this listing');
}

async function sendReport() {
  await user.press(screen.getByRole('radio', { name: 'Fake or counterfeit' }));
  await user.paste(screen.getByLabelText('Details (optional)'), 'Wrong label');
  await pressButton('Send report');
}

test('a report sends its target, reason and details', async () => {
  mockApi.onPost('/reports').reply(204, '');
  await openReportSheet();

  await sendReport();

  expect(getRequestBodies('post', '/reports')).toEqual([
    {
      targetType: 'item',
      targetId: '10',
      reason: 'counterfeit',
      details: 'Wrong label',
    },
  ]);
});

test('a reason is required', async () => {
  await openReportSheet();

  await pressButton('Send report');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

test('a failed report keeps the details and offers a retry', async () => {
  mockApi.onPost('/reports').networkError();
  await openReportSheet();

  await sendReport();

  expect(screen.getByDisplayValue('Wrong label')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('the sheet closes when a link opens another screen', async () => {
  await openReportSheet();

  await act(async () => navigationRef.navigate('Notifications'));

  expect(screen.queryByText('Report this listing')).toBeNull();
});
