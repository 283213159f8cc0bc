import { type Database, queryOptionalRow, sql } from '../../database/query.ts';

export interface ItemTerms {
  sellerId: string;
  terms: string[];
}

/** Returns undefined for a removed item. */
export function selectItemTerms(
  database: Database,
  itemId: string,
): Promise<ItemTerms | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT seller_id, tsvector_to_array(search_terms) AS terms
      FROM items
      WHERE id = ${itemId} AND status <> 'removed'
    `,
  );
}
