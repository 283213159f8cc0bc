import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  CREATED_AT,
  createReportCase,
  renderAsModerator,
  submitReason,
} from '../../../../support/moderationFixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
} from '../../../../support/renderApp';

const DECISION_URL = '/moderation/cases/5/decision';

function renderCase(fields = {}) {
  mockApi.onGet('/moderation/cases/5').reply(200, createReportCase(fields));
  return renderAsModerator('ReportCase', { caseId: '5' });
}

test('a deleted listing still shows its evidence', async () => {
  await renderCase({ isTargetVisible: false });

  expect(screen.getByText('Leaf print sundress')).toBeOnTheScreen();
  expect(
    screen.getByText('This listing is no longer on Rehang'),
  ).toBeOnTheScreen();
});

test('a template fills in the reason of a removal', async () => {
  mockApi.onPost(DECISION_URL).reply(200, createReportCase());
  await renderCase();

  await pressButton('Remove');
  await pressButton('Fake or counterfeit');
  await pressButton('Remove listing');

  expect(getRequestBodies('post', DECISION_URL)).toEqual([
    { action: 'remove', reason: "Fakes and replicas can't be sold on Rehang." },
  ]);
});

test('a decision requires a reason', async () => {
  await renderCase();

  await pressButton('Suspend');
  await pressButton('Suspend member');

  expect(screen.getByText('Say why, in a few words.')).toBeOnTheScreen();
});

test('a refused decision shows why', async () => {
  const message = 'A moderator has already decided this.';
  mockApi.onPost(DECISION_URL).reply(409, { code: 'already_decided', message });
  await renderCase();

  await pressButton('Dismiss');
  await submitReason('Genuine', 'Dismiss report');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a decided case shows its decision and no action', async () => {
  await renderCase({
    decision: { action: 'dismiss', reason: 'Genuine', createdAt: CREATED_AT },
    availableActions: [],
  });

  expect(screen.getByText('Report dismissed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});
