import {
  type Database,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';

type SectionQueries = Record<string, Sql>;

export function selectOwnPhotos(
  database: Database,
  userId: string,
): Promise<{ id: string; purpose: string; createdAt: Date }[]> {
  return queryRows(
    database,
    sql`SELECT id, purpose, created_at FROM photos WHERE owner_id = ${userId} ORDER BY created_at`,
  );
}

function buildAccountQueries(userId: string): SectionQueries {
  return {
    notificationPreferences: sql`
      SELECT muted_push_topics, muted_email_topics FROM users WHERE id = ${userId}`,
    fitProfile: sql`
      SELECT size_preferences, reference_measurements FROM fit_profiles WHERE user_id = ${userId}`,
    devices: sql`
      SELECT device_name, created_at, last_used_at
      FROM sessions WHERE user_id = ${userId} ORDER BY id`,
    identityChecks: sql`
      SELECT status, reason, created_at
      FROM identity_verifications WHERE user_id = ${userId} ORDER BY id`,
    addresses: sql`
      SELECT full_name, line1, line2, city, postcode
      FROM addresses WHERE user_id = ${userId} ORDER BY id`,
    cards: sql`
      SELECT brand, last4, expiry_month, expiry_year
      FROM cards WHERE user_id = ${userId} ORDER BY id`,
    bankAccounts: sql`SELECT bank_last4 FROM payout_accounts WHERE user_id = ${userId}`,
    notifications: sql`
      SELECT title, body, created_at FROM notifications WHERE user_id = ${userId} ORDER BY id`,
    blockedMembers: sql`
      SELECT blocked_id, created_at FROM blocks WHERE blocker_id = ${userId} ORDER BY created_at`,
    reports: sql`
      SELECT target_type, reason, details, reports.created_at
      FROM reports JOIN report_cases ON report_cases.id = case_id
      WHERE reporter_id = ${userId} ORDER BY reports.id`,
  };
}

function buildActivityQueries(userId: string): SectionQueries {
  return {
    listings: sql`
      SELECT id, title, description, category, brand, size, condition, department, item_type,
        colour, material, styles, measurements, price_minor, parcel_size, photos, status, created_at
      FROM items WHERE seller_id = ${userId} ORDER BY id`,
    holidayMode: sql`SELECT created_at FROM listing_pauses WHERE seller_id = ${userId}`,
    bundleDiscounts: sql`
      SELECT min_item_count, percent
      FROM bundle_discounts WHERE seller_id = ${userId} ORDER BY min_item_count`,
    favourites: sql`
      SELECT item_id, title, favourites.created_at
      FROM favourites JOIN items ON items.id = item_id
      WHERE user_id = ${userId} ORDER BY favourites.id`,
    following: sql`
      SELECT seller_id, created_at FROM follows WHERE follower_id = ${userId} ORDER BY id`,
    savedSearches: sql`
      SELECT query, filters, created_at FROM saved_searches WHERE user_id = ${userId} ORDER BY id`,
    messages: sql`
      SELECT thread_id, text, photo, created_at
      FROM messages WHERE sender_id = ${userId} AND kind = 'user' ORDER BY id`,
    offers: sql`
      SELECT item_id, amount_minor, status, offers.created_at
      FROM offers JOIN threads ON threads.id = thread_id
      WHERE (buyer_id = ${userId} OR seller_id = ${userId}) AND author_id = ${userId}
      ORDER BY offers.id`,
    shows: sql`
      SELECT id, title, item_ids, started_at, ended_at
      FROM shows WHERE host_id = ${userId} ORDER BY id`,
    showsWatched: sql`SELECT show_id FROM show_viewers WHERE user_id = ${userId} ORDER BY show_id`,
    showMessages: sql`
      SELECT show_id, text, created_at FROM show_messages WHERE sender_id = ${userId} ORDER BY id`,
  };
}

function buildTradeQueries(userId: string): SectionQueries {
  const orderColumns = sql`
    id, status, item_minor, tracking_no, paid_at, shipped_at, delivered_at, completed_at,
    ARRAY(SELECT title FROM order_items WHERE order_id = orders.id) AS item_titles`;

  return {
    purchases: sql`
      SELECT ${orderColumns}, shipping_minor, protection_minor, total_minor, delivery_address
      FROM orders WHERE buyer_id = ${userId} ORDER BY id`,
    sales: sql`
      SELECT ${orderColumns}, sender_address FROM orders WHERE seller_id = ${userId} ORDER BY id`,
    claims: sql`
      SELECT order_id, claims.status, reason, details, photos, decision_reason, created_at
      FROM claims JOIN orders ON orders.id = order_id
      WHERE buyer_id = ${userId} ORDER BY order_id`,
    claimResponses: sql`
      SELECT order_id, response_text, response_photos, decision_reason, responded_at
      FROM claims JOIN orders ON orders.id = order_id
      WHERE seller_id = ${userId} AND responded_at IS NOT NULL ORDER BY order_id`,
    reviewsWritten: sql`
      SELECT order_id, stars, text, created_at FROM reviews WHERE author_id = ${userId} ORDER BY id`,
    reviewsReceived: sql`
      SELECT order_id, stars, text, created_at
      FROM reviews WHERE subject_id = ${userId} AND removed_at IS NULL ORDER BY id`,
    walletEntries: sql`
      SELECT kind, order_id, amount_minor, created_at
      FROM wallet_entries WHERE user_id = ${userId} ORDER BY id`,
    withdrawals: sql`
      SELECT amount_minor, status, created_at FROM withdrawals WHERE user_id = ${userId} ORDER BY id`,
  };
}

/** Each query lists its columns, so that no secret and no other user's address is exported. */
export function buildSectionQueries(userId: string): SectionQueries {
  return {
    ...buildAccountQueries(userId),
    ...buildActivityQueries(userId),
    ...buildTradeQueries(userId),
  };
}
