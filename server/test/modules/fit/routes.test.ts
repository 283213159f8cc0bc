import { expect, test } from 'vitest';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

const EMPTY_PROFILE = {
  sizePreferences: { clothing: [], shoes: [] },
  referenceMeasurements: { top: null, trousers: null },
};

const PROFILE = {
  sizePreferences: { clothing: ['M', '12'], shoes: ['6'] },
  referenceMeasurements: { top: { pitToPitMm: 480 }, trousers: null },
};

test('a saved profile replaces the previous one', async () => {
  const user = await createUser(server);
  await user.put('/me/fit-profile', EMPTY_PROFILE);

  await user.put('/me/fit-profile', PROFILE);

  expect((await user.get('/me/fit-profile')).body).toEqual(PROFILE);
});

test("a user's profile is empty whatever another user has saved", async () => {
  const [user, otherUser] = [
    await createUser(server),
    await createUser(server),
  ];

  await otherUser.put('/me/fit-profile', PROFILE);

  expect((await user.get('/me/fit-profile')).body).toEqual(EMPTY_PROFILE);
});

test('a measurement out of range is refused', async () => {
  const user = await createUser(server);

  const response = await user.put('/me/fit-profile', {
    ...PROFILE,
    referenceMeasurements: { top: { pitToPitMm: 48 }, trousers: null },
  });

  expect(response.status).toBe(400);
});
