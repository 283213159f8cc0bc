import type { Context } from '../../context.ts';
import { formatPrice } from '../../formatting.ts';
import { toPhoto } from '../media/urls.ts';
import { calculatePriceBreakdown } from './pricing.ts';
import type { ItemRow } from './queries.ts';
import type { Item } from './schemas.ts';

function getDisplayStatus({
  status,
  checkoutId,
  isPaused,
}: ItemRow): Item['displayStatus'] {
  if (status === 'reserved' && checkoutId !== null) {
    return 'sold';
  }

  return status === 'active' && isPaused ? 'paused' : status;
}

/** Names each field, since a page of spread rows takes ten times as long to build. */
export function toItem(context: Context, row: ItemRow): Item {
  const photos = row.photos.map(photo => toPhoto(context, 'listing', photo));
  const price = calculatePriceBreakdown(row.priceMinor, row.parcelSize);

  return {
    id: row.id,
    sellerId: row.sellerId,
    title: row.title,
    description: row.description,
    category: row.category,
    brand: row.brand,
    size: row.size,
    condition: row.condition,
    department: row.department,
    itemType: row.itemType,
    colour: row.colour,
    material: row.material,
    styles: row.styles,
    measurements: row.measurements,
    priceMinor: row.priceMinor,
    parcelSize: row.parcelSize,
    favouriteCount: row.favouriteCount,
    status: row.status,
    createdAt: row.createdAt,
    shippingMinor: price.shippingMinor,
    protectionMinor: price.protectionMinor,
    totalMinor: price.totalMinor,
    currency: 'GBP',
    photos,
    photoUrls: photos.map(photo => photo.detailUrl),
    displayStatus: getDisplayStatus(row),
  };
}

export function createShareUrl(context: Context, itemId: string): string {
  return `${context.config.PUBLIC_URL}/share/items/${itemId}`;
}

/** Formats as in "£12.00 · £16.29 delivered". */
export function formatItemPrices({ priceMinor, totalMinor }: Item): string {
  return `${formatPrice(priceMinor)} · ${formatPrice(totalMinor)} delivered`;
}
