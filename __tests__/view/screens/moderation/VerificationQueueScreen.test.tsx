import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage, createUser } from '../../../support/fixtures';
import {
  CREATED_AT,
  renderAsModerator,
  submitReason,
} from '../../../support/moderationFixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
} from '../../../support/renderApp';

const DECISION_URL = '/moderation/verifications/4/decision';

async function renderQueue() {
  const verification = {
    id: '4',
    user: createUser(),
    reason: 'The selfie is unclear.',
    previousFailureCount: 2,
    createdAt: CREATED_AT,
  };
  mockApi
    .onGet('/moderation/verifications')
    .reply(200, createPage([verification]));
  await renderAsModerator('VerificationQueue');
}

test("a card gives the provider's reason and the failed attempts", async () => {
  await renderQueue();

  expect(screen.getByText('The selfie is unclear.')).toBeOnTheScreen();
  expect(screen.getByText('2 failed attempts')).toBeOnTheScreen();
});

test('a rejection sends its reason', async () => {
  mockApi.onPost(DECISION_URL).reply(204, '');
  await renderQueue();

  await pressButton('Reject maya_k');
  await submitReason('No match', 'Reject check');

  expect(getRequestBodies('post', DECISION_URL)).toEqual([
    { outcome: 'reject', reason: 'No match' },
  ]);
});
