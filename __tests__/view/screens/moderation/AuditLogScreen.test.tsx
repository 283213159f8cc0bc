import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage, createUser } from '../../../support/fixtures';
import {
  CREATED_AT,
  renderAsModerator,
} from '../../../support/moderationFixtures';
import { mockApi } from '../../../support/renderApp';

test('an entry names the action, its subject and its moderator', async () => {
  const entry = {
    id: '1',
    moderator: createUser({ username: 'sam_mod' }),
    action: 'item_removed',
    subjectTitle: 'Leaf print sundress',
    affectedUser: createUser(),
    reason: 'A fake.',
    createdAt: CREATED_AT,
  };
  mockApi.onGet('/moderation/audit-log').reply(200, createPage([entry]));

  await renderAsModerator('AuditLog');

  expect(screen.getByText('Removed a listing')).toBeOnTheScreen();
  expect(screen.getByText('Leaf print sundress · maya_k')).toBeOnTheScreen();
  expect(screen.getByText(/^By sam_mod/)).toBeOnTheScreen();
});
