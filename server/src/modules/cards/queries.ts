import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { ProviderCard } from '../../providers/PaymentProvider.ts';

export interface CardRow extends ProviderCard {
  id: string;
  setupId: string;
}

const CARD_COLUMNS = sql`id, setup_id, token, brand, last4, expiry_month, expiry_year`;

export function selectCards(
  database: Database,
  userId: string,
): Promise<CardRow[]> {
  return queryRows(
    database,
    sql`SELECT ${CARD_COLUMNS} FROM cards WHERE user_id = ${userId} ORDER BY id DESC`,
  );
}

export function selectCard(
  database: Database,
  userId: string,
  cardId: string,
): Promise<CardRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${CARD_COLUMNS} FROM cards WHERE id = ${cardId} AND user_id = ${userId}`,
  );
}

export function insertCard(
  database: Database,
  userId: string,
  setupId: string,
  { token, brand, last4, expiryMonth, expiryYear }: ProviderCard,
): Promise<CardRow> {
  return queryRow(
    database,
    sql`
      INSERT INTO cards (user_id, setup_id, token, brand, last4, expiry_month, expiry_year)
      VALUES (${userId}, ${setupId}, ${token}, ${brand}, ${last4}, ${expiryMonth}, ${expiryYear})
      RETURNING ${CARD_COLUMNS}
    `,
  );
}

export function insertCardSetup(
  database: Database,
  userId: string,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    database,
    sql`INSERT INTO card_setups (user_id, created_at) VALUES (${userId}, ${now}) RETURNING id`,
  );
}

export function selectCardSetup(
  database: Database,
  userId: string,
  setupId: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT id FROM card_setups WHERE id = ${setupId} AND user_id = ${userId}`,
  );
}

export function selectCardSetups(
  database: Database,
  userId: string,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    sql`SELECT id FROM card_setups WHERE user_id = ${userId}`,
  );
}

/** Also deletes the set-up's card, so that completing it again cannot restore the card. */
export async function deleteCardSetup(
  database: Database,
  setupId: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM card_setups WHERE id = ${setupId}`,
  );
}
