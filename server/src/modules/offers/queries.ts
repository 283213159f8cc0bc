import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';

export interface OfferRow {
  id: string;
  threadId: string;
  authorId: string;
  amountMinor: number;
  listPriceMinor: number;
  status: 'pending' | 'accepted' | 'declined' | 'replaced' | 'used';
  expiresAt: Date;
  createdAt: Date;
}

const OFFER_COLUMNS = sql`
  id, thread_id, author_id, amount_minor, list_price_minor, status, expires_at, created_at
`;

export function insertOffer(
  database: Database,
  offer: Omit<OfferRow, 'id' | 'status'>,
): Promise<OfferRow> {
  return queryRow(
    database,
    sql`
      INSERT INTO offers
        (thread_id, author_id, amount_minor, list_price_minor, status, expires_at, created_at)
      VALUES (${offer.threadId}, ${offer.authorId}, ${offer.amountMinor}, ${offer.listPriceMinor},
        'pending', ${offer.expiresAt}, ${offer.createdAt})
      RETURNING ${OFFER_COLUMNS}
    `,
  );
}

export function selectOffer(
  database: Database,
  offerId: string,
): Promise<OfferRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${OFFER_COLUMNS} FROM offers WHERE id = ${offerId}`,
  );
}

export function selectThreadOffers(
  database: Database,
  threadId: string,
): Promise<OfferRow[]> {
  return queryRows(
    database,
    sql`SELECT ${OFFER_COLUMNS} FROM offers WHERE thread_id = ${threadId} ORDER BY id`,
  );
}

export function updateOfferStatus(
  database: Database,
  { id, status, expiresAt }: Pick<OfferRow, 'id' | 'status' | 'expiresAt'>,
): Promise<OfferRow> {
  return queryRow(
    database,
    sql`
      UPDATE offers
      SET status = ${status}, expires_at = ${expiresAt}
      WHERE id = ${id}
      RETURNING ${OFFER_COLUMNS}
    `,
  );
}

export async function markOpenOfferReplaced(
  database: Database,
  threadId: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE offers
      SET status = 'replaced'
      WHERE thread_id = ${threadId} AND status IN ('pending', 'accepted')
    `,
  );
}
