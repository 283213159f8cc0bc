import { expect, test } from 'vitest';
import {
  getLatestNotification,
  listAuditEntries,
  REASON,
} from '../../support/moderation.ts';
import { createLiveShow, getShow } from '../../support/shows.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createModerator, grantModeratorRole } from '../../support/users.ts';

const server = useTestServer();

function endShowAsModerator(moderator, show) {
  return moderator.post(`/moderation/shows/${show.id}/end`, { reason: REASON });
}

test('a moderator ends a live show that nobody has reported', async () => {
  const { show } = await createLiveShow(server);

  await endShowAsModerator(await createModerator(server), show);

  expect(await getShow(server, show.id)).toMatchObject({
    status: 'ended',
    endReason: 'moderator',
  });
});

test('the host of a show that a moderator ended is told the reason', async () => {
  const { host, show } = await createLiveShow(server);

  await endShowAsModerator(await createModerator(server), show);

  expect((await getLatestNotification(host)).body).toContain(REASON);
});

test('a show that two moderators end at once is logged once', async () => {
  const { show } = await createLiveShow(server);
  const moderators = [
    await createModerator(server),
    await createModerator(server),
  ];

  await Promise.all(
    moderators.map(moderator => endShowAsModerator(moderator, show)),
  );

  expect(await listAuditEntries(moderators[0])).toMatchObject([
    { action: 'show_ended', subjectId: show.id },
  ]);
});

test('a moderator cannot moderate their own show', async () => {
  const { host, show } = await createLiveShow(server);
  await grantModeratorRole(server, host);

  expect((await endShowAsModerator(host, show)).body.code).toBe('own_case');
});
