import {
  type Database,
  executeStatement,
  prepareStatement,
  queryRows,
  sql,
} from '../../database/query.ts';

/** Maps item ids to agreed prices. An item whose price has since fallen lower is absent. */
export async function selectAcceptedOfferPrices(
  database: Database,
  buyerId: string,
  itemIds: string[],
  now: Date,
): Promise<Map<string, number>> {
  const rows = await queryRows<{ itemId: string; amountMinor: number }>(
    database,
    prepareStatement(
      'select_accepted_offer_prices',
      sql`
        SELECT threads.item_id, offers.amount_minor
        FROM threads
        JOIN offers ON offers.thread_id = threads.id
        JOIN items ON items.id = threads.item_id
        WHERE threads.buyer_id = ${buyerId} AND threads.item_id = ANY(${itemIds})
          AND offers.status = 'accepted' AND offers.expires_at > ${now}
          AND offers.amount_minor < items.price_minor
      `,
    ),
  );

  return new Map(rows.map(row => [row.itemId, row.amountMinor]));
}

/** Called with the order's creation, so that an agreed price serves one purchase. */
export async function markOffersUsed(
  database: Database,
  buyerId: string,
  itemIds: string[],
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE offers
      SET status = 'used'
      FROM threads
      WHERE threads.id = offers.thread_id AND offers.status = 'accepted'
        AND threads.buyer_id = ${buyerId} AND threads.item_id = ANY(${itemIds})
    `,
  );
}
