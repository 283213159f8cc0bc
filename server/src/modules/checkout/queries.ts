import {
  type Database,
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getLeaseExpiry } from '../../jobs/dueRows.ts';
import type { PostalAddress } from '../addresses/schemas.ts';
import { AMOUNT_COLUMNS } from '../orders/queries.ts';
import type { Amounts } from '../orders/schemas.ts';

export type CheckoutStatus =
  | 'authorizing'
  | 'capturing'
  | 'succeeded'
  | 'failed'
  | 'cancelling'
  | 'cancelled';

export type CancellationReason =
  'buyer_cancelled' | 'expired' | 'capture_refused';

export interface CheckoutRow {
  id: string;
  buyerId: string;
  requestHash: string;
  status: CheckoutStatus;
  cancellationReason: CancellationReason | null;
  cardToken: string;
  actionUrl: string | null;
  totalMinor: number;
  expiresAt: Date;
  itemIds: string[];
  orderId: string | null;
}

interface NewCheckout extends Amounts {
  buyerId: string;
  sellerId: string;
  idempotencyKey: string;
  requestHash: string;
  cardToken: string;
  deliveryAddress: PostalAddress;
  expiresAt: Date;
}

const ENDED_STATUSES: CheckoutStatus[] = ['succeeded', 'failed', 'cancelled'];

const SELECT_CHECKOUTS = sql`
  SELECT id, buyer_id, request_hash, status, cancellation_reason, card_token, action_url,
    total_minor, expires_at,
    ARRAY(SELECT item_id FROM checkout_items WHERE checkout_id = checkouts.id ORDER BY item_id)
      AS item_ids,
    (SELECT id FROM orders WHERE checkout_id = checkouts.id) AS order_id
  FROM checkouts
`;

export function selectCheckout(
  database: Database,
  checkoutId: string,
): Promise<CheckoutRow | undefined> {
  return queryOptionalRow(
    database,
    prepareStatement(
      'select_checkout',
      sql`${SELECT_CHECKOUTS} WHERE id = ${checkoutId}`,
    ),
  );
}

export function selectCheckoutByIdempotencyKey(
  database: Database,
  buyerId: string,
  idempotencyKey: string,
): Promise<CheckoutRow | undefined> {
  return queryOptionalRow(
    database,
    prepareStatement(
      'select_checkout_by_idempotency_key',
      sql`${SELECT_CHECKOUTS} WHERE buyer_id = ${buyerId} AND idempotency_key = ${idempotencyKey}`,
    ),
  );
}

/** The buyer's own checkouts that hold any of the items, directly or through their order. */
export function selectHoldingCheckouts(
  database: Database,
  buyerId: string,
  itemIds: string[],
): Promise<CheckoutRow[]> {
  return queryRows(
    database,
    sql`
      ${SELECT_CHECKOUTS}
      WHERE buyer_id = ${buyerId}
        AND id IN (SELECT checkout_id FROM checkout_items WHERE item_id = ANY(${itemIds}) AND is_live)
      ORDER BY id
    `,
  );
}

export function countOpenCheckouts(
  database: Database,
  buyerId: string,
): Promise<{ openCount: number }> {
  return queryRow(
    database,
    prepareStatement(
      'count_open_checkouts',
      sql`
        SELECT count(*)::integer AS open_count
        FROM checkouts
        WHERE buyer_id = ${buyerId} AND status IN ('authorizing', 'capturing')
      `,
    ),
  );
}

/**
 * Whether the user is neither deleted nor suspended. The lock conflicts with
 * account deletion's FOR UPDATE, and with no other buyer's checkout.
 */
export async function lockTradingUser(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    prepareStatement(
      'lock_trading_user',
      sql`
        SELECT FROM users
        WHERE id = ${userId} AND deleted_at IS NULL AND suspended_at IS NULL
        FOR KEY SHARE
      `,
    ),
  );

  return rowCount === 1;
}

export function insertCheckout(
  transaction: Transaction,
  checkout: NewCheckout,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    transaction,
    sql`
      INSERT INTO checkouts (
        buyer_id, seller_id, idempotency_key, request_hash, card_token, delivery_address,
        ${AMOUNT_COLUMNS}, created_at, expires_at, next_attempt_at
      )
      VALUES (
        ${checkout.buyerId}, ${checkout.sellerId}, ${checkout.idempotencyKey},
        ${checkout.requestHash}, ${checkout.cardToken}, ${checkout.deliveryAddress},
        ${checkout.parcelSize}, ${checkout.itemMinor}, ${checkout.discountMinor},
        ${checkout.shippingMinor}, ${checkout.protectionMinor}, ${checkout.totalMinor},
        ${now}, ${checkout.expiresAt}, ${getLeaseExpiry(now)}
      )
      RETURNING id
    `,
  );
}

/** A compare-and-set. Returns false if the checkout is no longer in the status `from`. */
export async function updateCheckoutStatus(
  database: Database,
  checkoutId: string,
  change: {
    from: CheckoutStatus;
    to: CheckoutStatus;
    reason?: CancellationReason;
  },
): Promise<boolean> {
  const isEnded = ENDED_STATUSES.includes(change.to);
  const rowCount = await executeStatement(
    database,
    prepareStatement(
      'update_checkout_status',
      sql`
        UPDATE checkouts
        SET status = ${change.to},
          cancellation_reason = coalesce(${change.reason}, cancellation_reason),
          action_url = NULL,
          next_attempt_at = CASE WHEN ${!isEnded} THEN next_attempt_at END
        WHERE id = ${checkoutId} AND status = ${change.from}
      `,
    ),
  );

  return rowCount === 1;
}

export async function clearDeliveryAddress(
  transaction: Transaction,
  checkoutId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE checkouts SET delivery_address = NULL WHERE id = ${checkoutId}`,
  );
}

export async function updateActionUrl(
  database: Database,
  checkoutId: string,
  actionUrl: string | null,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE checkouts SET action_url = ${actionUrl} WHERE id = ${checkoutId} AND status = 'authorizing'`,
  );
}
