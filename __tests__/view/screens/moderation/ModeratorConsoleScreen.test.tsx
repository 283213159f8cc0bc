import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage } from '../../../support/fixtures';
import { renderAsModerator } from '../../../support/moderationFixtures';
import { mockApi, pressButton, renderScreen } from '../../../support/renderApp';

const COUNTS = {
  claims: 2,
  verifications: 0,
  shows: 0,
  listings: 3,
  other: 0,
  flags: 0,
};

test('the summary adds up the queues', async () => {
  mockApi.onGet('/moderation/queue-counts').reply(200, COUNTS);

  await renderAsModerator('ModeratorConsole');

  expect(screen.getByText('5 cases waiting')).toBeOnTheScreen();
});

test('a row opens its queue', async () => {
  mockApi.onGet('/moderation/queue-counts').reply(200, COUNTS);
  mockApi.onGet('/moderation/cases').reply(200, createPage());
  await renderAsModerator('ModeratorConsole');

  await pressButton(/^Reported shows/);

  expect(
    screen.getByText('No show is waiting for a decision.'),
  ).toBeOnTheScreen();
});

test("another user sees the server's refusal", async () => {
  const message = 'Only moderators can do that.';
  mockApi
    .onGet('/moderation/queue-counts')
    .reply(403, { code: 'moderator_only', message });

  await renderScreen('ModeratorConsole');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
