import type { Context } from '../../context.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { ApiError } from '../../http/errors.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { createNotification } from '../notifications/service.ts';
import { getOrderContents } from '../orders/announcements.ts';
import { publishOrderUpdated } from '../orders/events.ts';
import { getOrderRole, getReviewDeadline } from '../orders/permissions.ts';
import { lockOrder, type OrderRow } from '../orders/queries.ts';
import { getUser, loadUsers } from '../users/service.ts';
import {
  insertReview,
  markReviewRemoved,
  selectReviewPage,
  updateRating,
} from './queries.ts';
import type { Review, ReviewBody } from './schemas.ts';

function assertReviewable(order: OrderRow, now: Date): void {
  if (order.status !== 'completed') {
    const message = 'You can leave a review once the order is complete.';
    throw new ApiError(409, 'invalid_order_status', message);
  }

  if (!getReviewDeadline(order, now)) {
    const message = 'The 30 days for reviewing this order have passed.';
    throw new ApiError(409, 'review_period_ended', message);
  }
}

export async function createReview(
  context: Context,
  authorId: string,
  orderId: string,
  { stars, text = '' }: ReviewBody,
): Promise<Review> {
  const row = await withTransaction(context.pool, async transaction => {
    const order = await lockOrder(transaction, orderId);
    const role = getOrderRole(order, authorId);
    const subjectId = role === 'buyer' ? order.sellerId : order.buyerId;
    const createdAt = context.clock.now();
    assertReviewable(order, createdAt);

    const review = await insertReview(transaction, {
      orderId,
      authorId,
      subjectId,
      stars,
      text,
      createdAt,
    });

    if (!review) {
      const message = "You've already reviewed this order.";
      throw new ApiError(409, 'already_reviewed', message);
    }

    await updateRating(transaction, review, 1);

    const { firstLine, description } = await getOrderContents(
      transaction,
      orderId,
    );
    await createNotification(context, transaction, {
      userId: subjectId,
      type: 'review_received',
      title: 'You have a new review',
      body: `Your ${role} gave you ${stars} out of 5 stars for ${description}.`,
      path: `/orders/${orderId}`,
      listingPhoto: firstLine.photos[0],
      shouldEmail: false,
    });
    publishOrderUpdated(context, transaction, order);

    return review;
  });

  return { ...row, author: await getUser(context, authorId) };
}

export async function listReviews(
  context: Context,
  subjectId: string,
  query: PageQuery,
): Promise<Page<Review>> {
  const rows = await selectReviewPage(context.pool, subjectId, query);
  const getAuthor = await loadUsers(
    context,
    rows.map(row => row.authorId),
  );

  return createPage(rows, query, row => ({
    ...row,
    author: getAuthor(row.authorId),
  }));
}

/** For moderation: hides the review and takes it out of the rating. Idempotent. */
export async function removeReview(
  transaction: Transaction,
  reviewId: string,
  now: Date,
): Promise<void> {
  const review = await markReviewRemoved(transaction, reviewId, now);

  if (review) {
    await updateRating(transaction, review, -1);
  }
}
