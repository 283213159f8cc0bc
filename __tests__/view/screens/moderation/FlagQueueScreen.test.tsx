import { expect, test } from '@jest/globals';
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

test('resolving a flag sends the note', async () => {
  const flag = {
    id: '3',
    description: '£12.00 is still owed.',
    users: [createUser()],
    order: null,
    createdAt: CREATED_AT,
  };
  mockApi.onGet('/moderation/flags').reply(200, createPage([flag]));
  mockApi.onPost('/moderation/flags/3/resolve').reply(204, '');
  await renderAsModerator('FlagQueue');

  await pressButton('Mark as resolved');
  await submitReason('Paid by hand', 'Resolve alert');

  expect(getRequestBodies('post', '/moderation/flags/3/resolve')).toEqual([
    { reason: 'Paid by hand' },
  ]);
});
