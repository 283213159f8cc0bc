import { expect, test } from 'vitest';
import { completeIdentityCheck } from '../../../dev/identitySteps.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createModerator, createUser } from '../../support/users.ts';

const server = useTestServer();

/** Sends the user's check for review, and returns another moderator and a way to decide it. */
async function createVerificationCase(user) {
  const moderator = await createModerator(server);
  await completeIdentityCheck(user, 'needs_review');
  const { body } = await moderator.get('/moderation/verifications');

  return {
    moderator,
    postDecision: (decider, outcome) =>
      decider.post(`/moderation/verifications/${body.items[0].id}/decision`, {
        outcome,
        reason: 'Compared the photos.',
      }),
  };
}

test.each([
  ['approve', true],
  ['reject', false],
])('the outcome %s sets verified to %s', async (outcome, verified) => {
  const user = await createUser(server);
  const { moderator, postDecision } = await createVerificationCase(user);

  const response = await postDecision(moderator, outcome);

  expect(response.status).toBe(204);
  expect((await user.get('/me')).body.verified).toBe(verified);
});

test('a moderator cannot approve their own check', async () => {
  const user = await createModerator(server);
  const { postDecision } = await createVerificationCase(user);

  expect((await postDecision(user, 'approve')).body.code).toBe('own_case');
});
