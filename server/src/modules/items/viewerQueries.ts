import {
  type Database,
  prepareStatement,
  queryRow,
  sql,
} from '../../database/query.ts';
import type { ItemRow } from './queries.ts';

/** The viewer's part in the purchase that holds an item. */
export interface ViewerPurchase {
  hasOpenCheckout: boolean;
  /** The order for the item, when the viewer is its buyer or seller. */
  orderId: string | null;
}

export function selectViewerPurchase(
  database: Database,
  item: ItemRow,
  viewerId: string,
): Promise<ViewerPurchase> {
  return queryRow(
    database,
    prepareStatement(
      'select_viewer_purchase',
      sql`
        SELECT
          EXISTS (
            SELECT FROM checkouts
            WHERE id = ${item.checkoutId} AND buyer_id = ${viewerId} AND status <> 'succeeded'
          ) AS has_open_checkout,
          (
            SELECT id FROM orders
            WHERE checkout_id = ${item.checkoutId} AND ${viewerId} IN (buyer_id, seller_id)
          ) AS order_id
      `,
    ),
  );
}
