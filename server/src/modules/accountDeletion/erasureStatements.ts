import { raw, type Sql, sql } from '../../database/query.ts';

/** The tables whose rows belong wholly to one user, with the column that names the user. */
const OWNED_ROWS = [
  ['sessions', 'user_id'],
  ['verification_codes', 'user_id'],
  ['former_address_emails', 'user_id'],
  ['identity_verifications', 'user_id'],
  ['addresses', 'user_id'],
  ['card_setups', 'user_id'],
  ['payout_accounts', 'user_id'],
  ['notifications', 'user_id'],
  ['saved_searches', 'user_id'],
  ['fit_profiles', 'user_id'],
  ['bundle_discounts', 'seller_id'],
  ['listing_pauses', 'seller_id'],
  ['blocks', 'blocker_id'],
  ['blocks', 'blocked_id'],
  ['follows', 'seller_id'],
  ['shows', 'host_id'],
  ['show_messages', 'sender_id'],
  ['show_viewers', 'user_id'],
  ['photos', 'owner_id'],
] as const;

function buildNotificationStatements(userId: string): Sql[] {
  return [
    sql`
      DELETE FROM notifications
      WHERE path IN (
        SELECT '/shows/' || id FROM shows WHERE host_id = ${userId}
        UNION ALL
        SELECT '/users/' || ${userId}::bigint
      )
    `,
    sql`
      UPDATE notifications
      SET listing_photo = NULL
      WHERE listing_photo ->> 'id' IN (SELECT id FROM photos WHERE owner_id = ${userId})
    `,
  ];
}

/** Deletes the rows that other users' counters include. */
function buildCounterStatements(userId: string): Sql[] {
  return [
    sql`
      WITH deleted AS (DELETE FROM favourites WHERE user_id = ${userId} RETURNING item_id)
      UPDATE items
      SET favourite_count = favourite_count - 1
      WHERE id IN (SELECT item_id FROM deleted)
    `,
    sql`
      WITH deleted AS (DELETE FROM follows WHERE follower_id = ${userId} RETURNING seller_id)
      UPDATE users
      SET follower_count = follower_count - 1
      WHERE id IN (SELECT seller_id FROM deleted)
    `,
  ];
}

/** Listings and messages keep their rows, which other users' threads and orders refer to. */
function buildContentStatements(userId: string): Sql[] {
  return [
    sql`
      UPDATE users
      SET avatar_id = NULL, bio = '', payout_ready = false, follower_count = 0,
        muted_push_topics = '{}', muted_email_topics = '{}'
      WHERE id = ${userId}
    `,
    sql`DELETE FROM favourites WHERE item_id IN (SELECT id FROM items WHERE seller_id = ${userId})`,
    sql`
      UPDATE items
      SET status = 'removed', title = 'Deleted listing', description = '', brand = NULL,
        size = NULL, measurements = NULL, photos = '[]', search_terms = '', favourite_count = 0
      WHERE seller_id = ${userId}
    `,
    sql`
      UPDATE messages
      SET photo = NULL, kind = CASE WHEN text IS NULL THEN 'removed' ELSE kind END
      WHERE sender_id = ${userId} AND photo IS NOT NULL
    `,
  ];
}

/** Leaves each order its amounts, dates and item titles. */
function buildOrderStatements(userId: string): Sql[] {
  const boughtIds = sql`SELECT id FROM orders WHERE buyer_id = ${userId}`;
  const soldIds = sql`SELECT id FROM orders WHERE seller_id = ${userId}`;

  return [
    sql`UPDATE checkouts SET delivery_address = NULL, card_token = '' WHERE buyer_id = ${userId}`,
    sql`UPDATE orders SET delivery_address = NULL WHERE buyer_id = ${userId}`,
    sql`UPDATE orders SET sender_address = NULL WHERE seller_id = ${userId}`,
    sql`UPDATE order_items SET description = '', photos = '[]' WHERE order_id IN (${soldIds})`,
    sql`UPDATE claims SET details = '', photos = '[]' WHERE order_id IN (${boughtIds})`,
    sql`
      UPDATE claims
      SET response_text = '', response_photos = '[]'
      WHERE order_id IN (${soldIds}) AND responded_at IS NOT NULL
    `,
  ];
}

/** In execution order: the notification statements read `shows` and `photos`. */
export function buildErasureStatements(userId: string): Sql[] {
  return [
    ...buildNotificationStatements(userId),
    ...buildCounterStatements(userId),
    ...buildContentStatements(userId),
    ...buildOrderStatements(userId),
    ...OWNED_ROWS.map(
      ([table, column]) =>
        sql`DELETE FROM ${raw(table)} WHERE ${raw(column)} = ${userId}`,
    ),
  ];
}
