import { expect, test } from 'vitest';
import { completeIdentityCheck } from '../../../dev/identitySteps.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createModerator, createUser } from '../../support/users.ts';

const server = useTestServer();

test.each([
  ['approve', true],
  ['reject', false],
])('the outcome %s sets verified to %s', async (outcome, verified) => {
  const user = await createUser(server);
  const moderator = await createModerator(server);
  await completeIdentityCheck(user, 'needs_review');
  const [{ id }] = (await moderator.get('/moderation/verifications')).body
    .items;

  const response = await moderator.post(
    `/moderation/verifications/${id}/decision`,
    {
      outcome,
      reason: 'Compared the photos.',
    },
  );

  expect(response.status).toBe(204);
  expect((await user.get('/me')).body.verified).toBe(verified);
});
