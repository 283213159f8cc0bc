import {
  type Database,
  empty,
  executeStatement,
  queryRow,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { buildNewestFirstClause } from '../../http/pagination.ts';
import type {
  InventoryStatus,
  InventorySummary,
  SellerItemsQuery,
} from './inventorySchemas.ts';
import { ITEM_COLUMNS, type ItemRow } from './queries.ts';

const STATUS_CONDITIONS: Record<InventoryStatus, Sql> = {
  active: sql`status = 'active'`,
  reserved: sql`status = 'reserved' AND checkout_id IS NULL`,
  sold: sql`(status = 'sold' OR (status = 'reserved' AND checkout_id IS NOT NULL))`,
};

export function selectSellerItemPage(
  database: Database,
  sellerId: string,
  query: SellerItemsQuery,
): Promise<ItemRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${ITEM_COLUMNS}
      FROM items
      WHERE seller_id = ${sellerId} AND status <> 'removed'
        ${query.status ? sql`AND ${STATUS_CONDITIONS[query.status]}` : empty}
      ${buildNewestFirstClause(sql`id`, query)}
    `,
  );
}

export function selectInventorySummary(
  database: Database,
  sellerId: string,
): Promise<InventorySummary> {
  return queryRow(
    database,
    sql`
      SELECT
        count(*) FILTER (WHERE ${STATUS_CONDITIONS.active})::integer AS active_count,
        count(*) FILTER (WHERE ${STATUS_CONDITIONS.reserved})::integer AS reserved_count,
        count(*) FILTER (WHERE ${STATUS_CONDITIONS.sold})::integer AS sold_count,
        EXISTS (SELECT FROM listing_pauses WHERE seller_id = ${sellerId}) AS listings_paused
      FROM items
      WHERE seller_id = ${sellerId}
    `,
  );
}

export async function transferFavourites(
  transaction: Transaction,
  sourceItemId: string,
  targetItemId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      WITH transferred AS (
        UPDATE favourites SET item_id = ${targetItemId} WHERE item_id = ${sourceItemId} RETURNING id
      )
      UPDATE items
      SET favourite_count = CASE WHEN id = ${targetItemId} THEN (SELECT count(*) FROM transferred) ELSE 0 END
      WHERE id IN (${sourceItemId}, ${targetItemId})
    `,
  );
}
