import { expect, test } from 'vitest';
import {
  createChat,
  createMessage,
  listMessages,
} from '../../support/chats.ts';
import {
  createCase,
  createListingCase,
  getLatestNotification,
  listAuditEntries,
  listCases,
  REASON,
} from '../../support/moderation.ts';
import { createOrder } from '../../support/orders.ts';
import { createLiveShow, getShow, joinShow } from '../../support/shows.ts';
import { useTestServer } from '../../support/testServer.ts';
import {
  createModerator,
  createUser,
  grantModeratorRole,
} from '../../support/users.ts';

const server = useTestServer();

async function createReviewCase() {
  const { order, buyer, seller } = await createOrder(server, {
    status: 'completed',
  });
  const { body: review } = await buyer.post(`/orders/${order.id}/reviews`, {
    stars: 1,
    text: 'Awful',
  });

  return { seller, ...(await createCase(server, 'review', review.id)) };
}

test('a removed listing is hidden from other users', async () => {
  const { item, decideCase } = await createListingCase(server);

  await decideCase('remove');

  expect((await server.guest.get(`/items/${item.id}`)).status).toBe(404);
});

test('a removed listing stays removed when its order is cancelled', async () => {
  const { order, buyer, item } = await createOrder(server);
  const { decideCase } = await createCase(server, 'item', item.id);
  await decideCase('remove');

  await buyer.post(`/orders/${order.id}/cancel`);

  expect((await server.guest.get(`/items/${item.id}`)).status).toBe(404);
});

test('the author gets the reason by notification and email', async () => {
  const { seller, decideCase } = await createListingCase(server);

  await decideCase('remove');
  await server.runJobs();

  expect((await getLatestNotification(seller)).body).toContain(REASON);
  expect(server.context.mailer.outbox).toContainEqual(
    expect.objectContaining({
      to: seller.email,
      text: expect.stringContaining(REASON),
    }),
  );
});

test.each([
  ['remove', 'We removed the listing'],
  ['suspend', 'We suspended the member'],
  ['dismiss', "doesn't break our rules"],
])('the reporter learns the outcome of %s', async (action, expectedText) => {
  const { reporter, decideCase } = await createListingCase(server);

  await decideCase(action);

  expect((await getLatestNotification(reporter)).body).toContain(expectedText);
});

test('a dismissal leaves the author unaware of the report', async () => {
  const { seller, decideCase } = await createListingCase(server);

  await decideCase('dismiss');

  expect(await getLatestNotification(seller)).toBeUndefined();
});

test.each([
  ['dismiss', ['report_dismissed']],
  ['remove', ['item_removed']],
  ['suspend', ['user_suspended', 'item_removed']],
])('the action %s is logged as %j', async (action, loggedActions) => {
  const { seller, moderator, decideCase } = await createListingCase(server);

  await decideCase(action);

  expect(await listAuditEntries(moderator)).toMatchObject(
    loggedActions.map(loggedAction => ({
      action: loggedAction,
      reason: REASON,
      moderator: { id: moderator.id },
      affectedUser: { id: seller.id },
    })),
  );
});

test('a decided case leaves the queue', async () => {
  const { moderator, decideCase } = await createListingCase(server);

  await decideCase('dismiss');

  expect(await listCases(moderator)).toEqual([]);
});

test('of two simultaneous decisions one succeeds', async () => {
  const { decideCase } = await createListingCase(server);
  const otherModerator = await createModerator(server);

  const responses = await Promise.all([
    decideCase('remove'),
    decideCase('dismiss', otherModerator),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("a case counts the author's other upheld cases", async () => {
  const { seller, decideCase } = await createListingCase(server);
  await decideCase('remove');

  const { getCase } = await createCase(server, 'user', seller.id);

  expect((await getCase()).upheldCaseCount).toBe(1);
});

test('a profile cannot be removed', async () => {
  const { id } = await createUser(server);
  const { decideCase } = await createCase(server, 'user', id);

  expect((await decideCase('remove')).body.code).toBe('action_unavailable');
});

test('a removed review leaves the rating', async () => {
  const { seller, decideCase } = await createReviewCase();

  await decideCase('remove');

  expect((await seller.get('/me')).body.ratingCount).toBe(0);
});

test('a removed message loses its text', async () => {
  const { buyer, seller, thread } = await createChat(server);
  const message = await createMessage(server, seller, thread);
  const { decideCase } = await createCase(server, 'message', message.id, buyer);

  await decideCase('remove');

  expect(await listMessages(buyer, thread)).toMatchObject([
    { kind: 'removed', text: null },
  ]);
});

test('removing a live show ends it for its viewers', async () => {
  const { show } = await createLiveShow(server);
  const { reporter, decideCase } = await createCase(server, 'show', show.id);
  const socket = await joinShow(server, reporter, show.id);

  await decideCase('remove');
  await socket.waitForFrame('show.ended');

  expect(await getShow(server, show.id)).toMatchObject({
    status: 'ended',
    endReason: 'moderator',
  });
});

test("a removed show message leaves the show's chat", async () => {
  const { host, show } = await createLiveShow(server);
  const path = `/shows/${show.id}/messages`;
  const { body: message } = await (
    await createUser(server)
  ).post(path, { text: 'Spam' });
  const { decideCase } = await createCase(server, 'show_message', message.id);

  await decideCase('remove');

  expect((await host.get(path)).body.items).toEqual([]);
});

test.each(['seller', 'reporter'])(
  'a moderator who is the %s cannot decide the case',
  async party => {
    const fixture = await createListingCase(server);
    await grantModeratorRole(server, fixture[party]);

    const response = await fixture.decideCase('dismiss', fixture[party]);

    expect(response.body.code).toBe('own_case');
  },
);

test('a moderator cannot decide the case of a review about them', async () => {
  const { seller, decideCase } = await createReviewCase();
  await grantModeratorRole(server, seller);

  expect((await decideCase('remove', seller)).body.code).toBe('own_case');
});

test('a moderator cannot see who reported them', async () => {
  const { id, seller } = await createListingCase(server);
  await grantModeratorRole(server, seller);

  expect(await listCases(seller)).toEqual([]);
  expect((await seller.get(`/moderation/cases/${id}`)).status).toBe(403);
});
