import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getRowLimit, type PageQuery } from '../../http/pagination.ts';
import type { StoredPhoto } from '../media/schemas.ts';
import type { ClaimReason } from '../orders/schemas.ts';
import type { Claim } from './schemas.ts';

interface NewClaim {
  orderId: string;
  reason: ClaimReason;
  details: string;
  photos: StoredPhoto[];
  isAutomatic: boolean;
}

interface Resolution {
  status: Claim['status'];
  moderatorId: string | null;
  decisionReason: string | null;
}

export interface ClaimRow extends NewClaim, Resolution {
  id: string;
  createdAt: Date;
  responseText: string | null;
  responsePhotos: StoredPhoto[];
  respondedAt: Date | null;
  resolvedAt: Date | null;
}

const CLAIM_COLUMNS = sql`
  claims.id, order_id, claims.status, reason, details, photos, is_automatic, created_at,
  response_text, response_photos, responded_at, moderator_id, decision_reason, resolved_at
`;

export async function insertClaim(
  transaction: Transaction,
  { orderId, reason, details, photos, isAutomatic }: NewClaim,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      INSERT INTO claims (order_id, reason, details, photos, is_automatic, created_at)
      VALUES (${orderId}, ${reason}, ${details}, ${JSON.stringify(photos)}, ${isAutomatic}, ${now})
    `,
  );
}

export function selectClaim(
  database: Database,
  orderId: string,
): Promise<ClaimRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${CLAIM_COLUMNS} FROM claims WHERE order_id = ${orderId}`,
  );
}

/** Oldest first, without the cases in which the moderator is a party. */
export function selectOpenClaimPage(
  database: Database,
  moderatorId: string,
  query: PageQuery,
): Promise<ClaimRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${CLAIM_COLUMNS}
      FROM claims
      JOIN orders ON orders.id = order_id
      WHERE claims.status = 'open'
        AND ${moderatorId} NOT IN (buyer_id, seller_id)
        AND claims.id > ${query.cursor ?? 0}
      ORDER BY claims.id
      LIMIT ${getRowLimit(query)}
    `,
  );
}

/** Returns false if the seller has already responded. */
export async function updateClaimResponse(
  transaction: Transaction,
  orderId: string,
  response: { text: string; photos: StoredPhoto[] },
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    sql`
      UPDATE claims
      SET response_text = ${response.text},
        response_photos = ${JSON.stringify(response.photos)},
        responded_at = ${now}
      WHERE order_id = ${orderId} AND responded_at IS NULL
    `,
  );

  return rowCount === 1;
}

export async function updateClaimResolution(
  transaction: Transaction,
  orderId: string,
  { status, moderatorId, decisionReason }: Resolution,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      UPDATE claims
      SET status = ${status},
        moderator_id = ${moderatorId},
        decision_reason = ${decisionReason},
        resolved_at = ${now}
      WHERE order_id = ${orderId}
    `,
  );
}
