import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage, createUser } from '../../../support/fixtures';
import {
  CREATED_AT,
  renderAsModerator,
  submitReason,
} from '../../../support/moderationFixtures';
import { mockApi, pressButton } from '../../../support/renderApp';

test('a lifted suspension leaves the list', async () => {
  const suspensions = [
    { id: '2', user: createUser(), reason: 'Fakes.', createdAt: CREATED_AT },
  ];
  mockApi
    .onGet('/moderation/suspensions')
    .reply(() => [200, createPage(suspensions)]);
  mockApi.onPost('/moderation/suspensions/2/lift').reply(() => {
    suspensions.pop();
    return [204, ''];
  });
  await renderAsModerator('Suspensions');

  await pressButton('Lift the suspension of maya_k');
  await submitReason('Appeal upheld', 'Restore account');

  expect(screen.getByText('No one is suspended')).toBeOnTheScreen();
});
