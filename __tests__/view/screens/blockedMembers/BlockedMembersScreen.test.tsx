import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage, createUser } from '../../../support/fixtures';
import { mockApi, pressButton, renderScreen } from '../../../support/renderApp';

test('an unblocked member leaves the list', async () => {
  mockApi.onGet('/blocks').replyOnce(200, createPage([createUser()]));
  mockApi.onGet('/blocks').reply(200, createPage());
  mockApi.onDelete('/users/2/block').reply(204);
  await renderScreen('BlockedMembers');

  await pressButton('Unblock maya_k');

  expect(screen.getByText('No one is blocked')).toBeOnTheScreen();
});

test('a failed unblock keeps the member and says why', async () => {
  mockApi.onGet('/blocks').reply(200, createPage([createUser()]));
  mockApi.onDelete('/users/2/block').networkError();
  await renderScreen('BlockedMembers');

  await pressButton('Unblock maya_k');

  expect(screen.getByText(/We can't reach Rehang/)).toBeOnTheScreen();
  expect(screen.getByText('maya_k')).toBeOnTheScreen();
});
