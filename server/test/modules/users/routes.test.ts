import { describe, expect, test } from 'vitest';
import { listEmails } from '../../support/accounts.ts';
import { createItem } from '../../support/items.ts';
import { createPhotoUrl, downloadMedia } from '../../support/photos.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createUserWithAvatar() {
  const user = await createUser(server);
  const { body } = await user.patch('/me', {
    avatarUrl: await createPhotoUrl(user, 'avatar'),
  });

  return { user, avatarUrl: body.avatarUrl };
}

describe('the profile', () => {
  test('a new bio is public', async () => {
    const user = await createUser(server);

    await user.patch('/me', { bio: ' Vintage denim. ' });

    expect((await server.guest.get(`/users/${user.id}`)).body.bio).toBe(
      'Vintage denim.',
    );
  });

  test.each([
    [300, 200],
    [301, 400],
  ])('a bio of %i emoji gets status %i', async (characterCount, status) => {
    const user = await createUser(server);

    const response = await user.patch('/me', {
      bio: '👗'.repeat(characterCount),
    });

    expect(response.status).toBe(status);
  });

  test('an avatar outlives the expiry of unattached uploads', async () => {
    const { avatarUrl } = await createUserWithAvatar();

    await server.advanceClock({ days: 8 });

    expect((await downloadMedia(server, avatarUrl)).status).toBe(200);
  });

  test('sending the current avatar URL keeps the avatar', async () => {
    const { user, avatarUrl } = await createUserWithAvatar();

    expect((await user.patch('/me', { avatarUrl })).body.avatarUrl).toBe(
      avatarUrl,
    );
  });

  test('a null avatar URL removes the avatar', async () => {
    const { user } = await createUserWithAvatar();

    expect(
      (await user.patch('/me', { avatarUrl: null })).body.avatarUrl,
    ).toBeNull();
  });

  test("another user's photo is refused", async () => {
    const { avatarUrl } = await createUserWithAvatar();
    const otherUser = await createUser(server);

    expect((await otherUser.patch('/me', { avatarUrl })).body.code).toBe(
      'photo_not_found',
    );
  });
});

describe('notification preferences', () => {
  const PATH = '/me/notification-preferences';

  async function createAlertedUser(mutedChannel) {
    const user = await createUser(server);
    await user.patch(PATH, {
      channel: mutedChannel,
      topic: 'saved_searches',
      isEnabled: false,
    });
    await user.post('/saved-searches', { filters: { category: ['clothing'] } });
    await createItem(await createUser(server));
    await server.runJobs();

    return user;
  }

  test('a topic muted for push is still listed in the app', async () => {
    const user = await createAlertedUser('push');

    expect((await user.get('/notifications')).body.items).toMatchObject([
      { isPushEnabled: false },
    ]);
  });

  test.each([
    ['email', 0],
    ['push', 1],
  ])('a topic muted for %s sends %i emails', async (channel, emailCount) => {
    const user = await createAlertedUser(channel);

    expect(await listEmails(server, user.email)).toHaveLength(emailCount);
  });

  test('enabling a topic leaves the others muted', async () => {
    const user = await createUser(server);
    await user.patch(PATH, {
      channel: 'push',
      topic: 'shows',
      isEnabled: false,
    });
    await user.patch(PATH, {
      channel: 'push',
      topic: 'messages',
      isEnabled: false,
    });

    await user.patch(PATH, {
      channel: 'push',
      topic: 'shows',
      isEnabled: true,
    });

    expect((await user.get(PATH)).body).toEqual({
      mutedPushTopics: ['messages'],
      mutedEmailTopics: [],
    });
  });
});
