import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import {
  buildNewestFirstClause,
  type PageQuery,
} from '../../http/pagination.ts';
import type { Review } from './schemas.ts';

type ReviewRow = Omit<Review, 'author'>;

type NewReview = Omit<ReviewRow, 'id' | 'authorRole'>;

const REVIEW_COLUMNS = sql`
  id, order_id, author_id, subject_id, stars, text, created_at,
  (
    SELECT CASE WHEN buyer_id = author_id THEN 'buyer' ELSE 'seller' END
    FROM orders
    WHERE orders.id = order_id
  ) AS author_role
`;

/** Returns undefined when the author has already reviewed the order. */
export function insertReview(
  transaction: Transaction,
  { orderId, authorId, subjectId, stars, text, createdAt }: NewReview,
): Promise<ReviewRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      INSERT INTO reviews (order_id, author_id, subject_id, stars, text, created_at)
      VALUES (${orderId}, ${authorId}, ${subjectId}, ${stars}, ${text}, ${createdAt})
      ON CONFLICT (order_id, author_id) DO NOTHING
      RETURNING ${REVIEW_COLUMNS}
    `,
  );
}

export function selectReviewPage(
  database: Database,
  subjectId: string,
  query: PageQuery,
): Promise<ReviewRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${REVIEW_COLUMNS}
      FROM reviews
      WHERE subject_id = ${subjectId} AND removed_at IS NULL
      ${buildNewestFirstClause(sql`id`, query)}
    `,
  );
}

/** Returns undefined when the review does not exist or is already removed. */
export function markReviewRemoved(
  transaction: Transaction,
  reviewId: string,
  now: Date,
): Promise<ReviewRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      UPDATE reviews
      SET removed_at = ${now}
      WHERE id = ${reviewId} AND removed_at IS NULL
      RETURNING ${REVIEW_COLUMNS}
    `,
  );
}

/**
 * Adds the review to its subject's rating (`sign` 1), or takes it out (`sign` -1).
 * A deleted account's rating stays zero.
 */
export async function updateRating(
  transaction: Transaction,
  { subjectId, stars }: ReviewRow,
  sign: 1 | -1,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      UPDATE users
      SET rating_sum = rating_sum + ${sign * stars}, rating_count = rating_count + ${sign}
      WHERE id = ${subjectId} AND deleted_at IS NULL
    `,
  );
}
