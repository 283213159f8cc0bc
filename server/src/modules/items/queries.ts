import { createBatchedSelect } from '../../database/batching.ts';
import {
  type Database,
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { StoredPhoto } from '../media/schemas.ts';
import type { Item, ListingBody } from './schemas.ts';
import { createSearchTerms } from './searchTerms.ts';

/** The columns that the seller writes. */
export interface Listing extends Required<Omit<ListingBody, 'photoUrls'>> {
  photos: StoredPhoto[];
}

export interface ItemState {
  status: Item['status'];
  isReservedBySeller: boolean;
  reservedForUserId: string | null;
}

export interface ItemRow extends Listing, ItemState {
  id: string;
  sellerId: string;
  favouriteCount: number;
  isPaused: boolean;
  checkoutId: string | null;
  createdAt: Date;
}

/** The columns of an `ItemRow`, for any query over `items`. */
export const ITEM_COLUMNS = sql`
  items.id, items.seller_id, items.title, items.description, items.category, items.brand,
  items.size, items.condition, items.department, items.item_type, items.colour,
  items.material, items.styles, items.measurements, items.price_minor, items.parcel_size,
  items.photos, items.favourite_count, items.status, items.is_reserved_by_seller,
  items.reserved_for_user_id, items.is_paused, items.checkout_id, items.created_at
`;

const LISTING_COLUMNS = sql`
  title, description, category, brand, size, condition, department, item_type,
  colour, material, styles, measurements, price_minor, parcel_size, photos, search_terms
`;

function buildListingValues(listing: Listing): Sql {
  return sql`
    ${listing.title}, ${listing.description}, ${listing.category}, ${listing.brand},
    ${listing.size}, ${listing.condition}, ${listing.department}, ${listing.itemType},
    ${listing.colour}, ${listing.material}, ${listing.styles}, ${listing.measurements},
    ${listing.priceMinor}, ${listing.parcelSize},
    ${JSON.stringify(listing.photos)}, ${createSearchTerms(listing)}
  `;
}

/**
 * Returns undefined when the seller has already published with `idempotencyKey`.
 * The caller holds `lockListingPause`.
 */
export function insertItem(
  database: Database,
  origin: { sellerId: string; idempotencyKey?: string },
  listing: Listing,
  now: Date,
): Promise<Pick<ItemRow, 'id' | 'isPaused'> | undefined> {
  return queryOptionalRow(
    database,
    sql`
      INSERT INTO items (seller_id, idempotency_key, created_at, is_paused, ${LISTING_COLUMNS})
      VALUES (
        ${origin.sellerId}, ${origin.idempotencyKey}, ${now},
        EXISTS (SELECT FROM listing_pauses WHERE seller_id = ${origin.sellerId}),
        ${buildListingValues(listing)}
      )
      ON CONFLICT (seller_id, idempotency_key) WHERE idempotency_key IS NOT NULL DO NOTHING
      RETURNING id, is_paused
    `,
  );
}

export function selectItemIdByIdempotencyKey(
  database: Database,
  sellerId: string,
  idempotencyKey: string | undefined,
): Promise<{ id: string }> {
  return queryRow(
    database,
    sql`SELECT id FROM items WHERE seller_id = ${sellerId} AND idempotency_key = ${idempotencyKey}`,
  );
}

export function selectItems(
  database: Database,
  itemIds: string[],
): Promise<ItemRow[]> {
  return queryRows(
    database,
    prepareStatement(
      'select_items',
      sql`SELECT ${ITEM_COLUMNS} FROM items WHERE id = ANY(${itemIds}) ORDER BY id`,
    ),
  );
}

export const selectItem = createBatchedSelect(selectItems, item => item.id);

/** Locks in id order, so that transactions over overlapping items cannot deadlock. */
export function lockItems(
  transaction: Transaction,
  itemIds: string[],
): Promise<ItemRow[]> {
  return queryRows(
    transaction,
    sql`
      SELECT ${ITEM_COLUMNS}
      FROM items
      WHERE id = ANY(${itemIds})
      ORDER BY id
      FOR NO KEY UPDATE
    `,
  );
}

export async function updateListing(
  database: Database,
  itemId: string,
  listing: Listing,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE items
      SET (${LISTING_COLUMNS}) = (${buildListingValues(listing)})
      WHERE id = ${itemId}
    `,
  );
}

export async function updateItemState(
  database: Database,
  itemId: string,
  state: ItemState,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE items
      SET status = ${state.status},
        is_reserved_by_seller = ${state.isReservedBySeller},
        reserved_for_user_id = ${state.reservedForUserId}
      WHERE id = ${itemId}
    `,
  );
}
