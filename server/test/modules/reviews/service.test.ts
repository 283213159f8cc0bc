import { expect, test } from 'vitest';
import { withTransaction } from '../../../src/database/transaction.ts';
import { removeReview } from '../../../src/modules/reviews/service.ts';
import { requestDeletion } from '../../support/accounts.ts';
import { createCase } from '../../support/moderation.ts';
import { createOrder, getOrder } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

function createCompletedOrder(options = {}) {
  return createOrder(server, { status: 'completed', ...options });
}

function postReview(author, order, stars = 5) {
  return author.post(`/orders/${order.id}/reviews`, { stars, text: 'Lovely' });
}

async function getProfile(user) {
  return (await server.guest.get(`/users/${user.id}`)).body;
}

async function listReviews(user) {
  return (await server.guest.get(`/users/${user.id}/reviews`)).body.items;
}

test("each party's review appears on the other's profile", async () => {
  const { order, buyer, seller } = await createCompletedOrder();

  await postReview(buyer, order, 4);
  await postReview(seller, order, 5);

  expect(await listReviews(seller)).toMatchObject([
    { stars: 4, authorRole: 'buyer', author: { id: buyer.id } },
  ]);
  expect(await listReviews(buyer)).toMatchObject([{ authorRole: 'seller' }]);
});

test("a review's notification names the item", async () => {
  const { order, buyer, seller, item } = await createCompletedOrder();

  await postReview(buyer, order, 4);

  const { body } = await seller.get('/notifications');
  expect(body.items[0].body).toBe(
    `Your buyer gave you 4 out of 5 stars for “${item.title}”.`,
  );
});

test('the profile has the average and the count', async () => {
  const first = await createCompletedOrder();
  const second = await createCompletedOrder({ seller: first.seller });

  await postReview(first.buyer, first.order, 4);
  await postReview(second.buyer, second.order, 5);

  expect(await getProfile(first.seller)).toMatchObject({
    ratingAvg: 4.5,
    ratingCount: 2,
  });
});

test('two reviews at once by one party count once', async () => {
  const { order, buyer, seller } = await createCompletedOrder();

  await Promise.all([postReview(buyer, order), postReview(buyer, order)]);

  expect((await getProfile(seller)).ratingCount).toBe(1);
  expect((await getOrder(buyer, order)).availableActions).toEqual([]);
});

test.each(['delivered', 'cancelled'])(
  'a %s order cannot be reviewed',
  async status => {
    const { order, buyer } = await createOrder(server, { status });

    expect((await postReview(buyer, order)).status).toBe(409);
  },
);

test('reviews close 30 days after completion', async () => {
  const { order, buyer, seller } = await createCompletedOrder();

  await server.advanceClock({ days: 29 });
  expect((await postReview(buyer, order)).status).toBe(201);

  await server.advanceClock({ days: 1 });
  expect((await postReview(seller, order)).body.code).toBe(
    'review_period_ended',
  );
});

test('another member cannot review the order', async () => {
  const { order } = await createCompletedOrder();

  expect((await postReview(await createUser(server), order)).status).toBe(404);
});

async function createRemovedReview() {
  const fixture = await createCompletedOrder();
  const { body: review } = await postReview(fixture.buyer, fixture.order, 1);
  await withTransaction(server.context.pool, transaction =>
    removeReview(transaction, review.id, new Date()),
  );

  return fixture;
}

test('a removed review leaves the profile and the rating', async () => {
  const { seller } = await createRemovedReview();

  expect(await listReviews(seller)).toEqual([]);
  expect((await getProfile(seller)).ratingCount).toBe(0);
});

test('a removed review cannot be rewritten', async () => {
  const { order, buyer } = await createRemovedReview();

  expect((await postReview(buyer, order)).body.code).toBe('already_reviewed');
});

test('a review of a member who has since left can be removed', async () => {
  const { order, buyer, seller } = await createCompletedOrder();
  const { body: review } = await postReview(buyer, order);
  const { decideCase } = await createCase(server, 'review', review.id);
  await requestDeletion(seller);

  expect((await decideCase('remove')).status).toBe(200);
});
