import {
  type Database,
  executeStatement,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import {
  buildNewestFirstClause,
  type PageQuery,
} from '../../http/pagination.ts';
import { buildBlockCondition } from '../users/blockCondition.ts';
import { ITEM_COLUMNS, type ItemRow } from '../items/queries.ts';

/** Returns the number of inserted rows: 0 when the favourite exists. */
export function insertFavourite(
  transaction: Transaction,
  userId: string,
  itemId: string,
  now: Date,
): Promise<number> {
  return executeStatement(
    transaction,
    sql`
      INSERT INTO favourites (user_id, item_id, created_at)
      VALUES (${userId}, ${itemId}, ${now})
      ON CONFLICT DO NOTHING
    `,
  );
}

/** Returns the number of deleted rows. */
export function deleteFavourite(
  transaction: Transaction,
  userId: string,
  itemId: string,
): Promise<number> {
  return executeStatement(
    transaction,
    sql`DELETE FROM favourites WHERE user_id = ${userId} AND item_id = ${itemId}`,
  );
}

export function updateFavouriteCount(
  transaction: Transaction,
  itemId: string,
  increment: number,
): Promise<{ favouriteCount: number }> {
  return queryRow(
    transaction,
    sql`
      UPDATE items
      SET favourite_count = favourite_count + ${increment}
      WHERE id = ${itemId}
      RETURNING favourite_count
    `,
  );
}

export function selectFavouritePage(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<(ItemRow & { favouriteId: string })[]> {
  return queryRows(
    database,
    sql`
      SELECT ${ITEM_COLUMNS}, favourites.id AS favourite_id
      FROM favourites
      JOIN items ON items.id = favourites.item_id
      WHERE favourites.user_id = ${userId} AND items.status <> 'removed'
      ${buildNewestFirstClause(sql`favourites.id`, query)}
    `,
  );
}

export function selectFavouriteIds(
  database: Database,
  userId: string,
): Promise<{ ids: string[] }> {
  return queryRow(
    database,
    sql`SELECT ARRAY(SELECT item_id FROM favourites WHERE user_id = ${userId}) AS ids`,
  );
}

/** The users who favourited the item, without its seller and anyone in a block with them. */
export function selectAlertRecipients(
  database: Database,
  { id, sellerId }: Pick<ItemRow, 'id' | 'sellerId'>,
): Promise<{ userId: string }[]> {
  return queryRows(
    database,
    sql`
      SELECT user_id
      FROM favourites
      WHERE item_id = ${id} AND user_id <> ${sellerId}
        AND NOT ${buildBlockCondition(sql`user_id`, sellerId)}
    `,
  );
}

/** Returns false when the item's last alert is later than `windowStart`. */
export async function claimPriceDropAlert(
  transaction: Transaction,
  itemId: string,
  windowStart: Date,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    sql`
      INSERT INTO price_drop_alerts (item_id, last_notified_at)
      VALUES (${itemId}, ${now})
      ON CONFLICT (item_id) DO UPDATE SET last_notified_at = ${now}
      WHERE price_drop_alerts.last_notified_at <= ${windowStart}
    `,
  );

  return rowCount === 1;
}
