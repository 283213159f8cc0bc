import type { Pool } from 'pg';

/** Each query selects the rows that violate its invariant. */
const INVARIANTS = {
  'at most one live purchase per item': `
    SELECT item_id
    FROM checkout_items
    JOIN checkouts ON checkouts.id = checkout_items.checkout_id
    LEFT JOIN orders ON orders.checkout_id = checkouts.id
    WHERE checkouts.status IN ('authorizing', 'capturing') OR orders.status <> 'cancelled'
    GROUP BY item_id
    HAVING count(*) > 1
  `,

  'captured minus refunded equals the total of the order that stands': `
    SELECT checkouts.id
    FROM checkouts
    LEFT JOIN fake_providers.payments ON payments.reference = checkouts.id::text
    LEFT JOIN orders ON orders.checkout_id = checkouts.id
    LEFT JOIN refunds ON refunds.order_id = orders.id
    WHERE checkouts.status <> 'capturing' AND refunds.status IS DISTINCT FROM 'pending'
      AND CASE payments.status WHEN 'captured' THEN amount_minor - refunded_minor ELSE 0 END
        <> CASE WHEN orders.status NOT IN ('cancelled', 'refunded') THEN orders.total_minor ELSE 0 END
  `,

  "an order's lines add up to its price": `
    SELECT id FROM orders
    WHERE item_minor + discount_minor
      IS DISTINCT FROM (SELECT sum(price_minor) FROM order_items WHERE order_id = orders.id)
  `,

  'balances equal their entries and are not negative': `
    SELECT user_id FROM wallets
    WHERE least(pending_minor, available_minor) < 0
      OR (pending_minor, available_minor) <> (
        SELECT sum(pending_change_minor), sum(available_change_minor)
        FROM wallet_entries WHERE user_id = wallets.user_id
      )
  `,

  'no item is reserved without cause': `
    SELECT items.id
    FROM items
    LEFT JOIN checkouts ON checkouts.id = items.checkout_id
    LEFT JOIN orders ON orders.checkout_id = checkouts.id
    WHERE items.status = 'reserved' AND NOT is_reserved_by_seller AND (
      checkouts.status IN ('authorizing', 'capturing')
        OR orders.status NOT IN ('completed', 'cancelled', 'refunded')
    ) IS NOT TRUE
  `,
};

/** Work that the recurring jobs still owe. Only a dispute may wait, for a moderator. */
export const UNSETTLED_WORK = {
  checkouts: 'SELECT id FROM checkouts WHERE next_attempt_at IS NOT NULL',
  refunds: "SELECT order_id FROM refunds WHERE status = 'pending'",
  withdrawals: `
    SELECT id FROM withdrawals
    WHERE id::text NOT IN (SELECT reference FROM fake_providers.payouts)
  `,
  orders: 'SELECT id FROM orders WHERE deadline_at IS NOT NULL',
  labels: `
    SELECT orders.id
    FROM orders
    JOIN fake_providers.shipments ON shipments.reference = orders.id::text
    WHERE orders.status = 'cancelled' AND NOT is_voided
  `,
};

/** Returns the names of the queries that select any row, from one snapshot. */
export async function findNonEmptyQueries(
  pool: Pool,
  queries: Record<string, string>,
) {
  const tests = Object.values(queries).map(query => `EXISTS (${query})`);
  const { rows } = await pool.query(`SELECT ARRAY[${tests.join()}] AS results`);

  return Object.keys(queries).filter((_, index) => rows[0].results[index]);
}

/** These hold at every moment, also while provider calls are unsettled. */
export function findViolatedInvariants(pool: Pool) {
  return findNonEmptyQueries(pool, INVARIANTS);
}
