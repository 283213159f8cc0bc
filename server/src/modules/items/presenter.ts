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

export function toItem(context: Context, row: ItemRow): Item {
  const photos = row.photos.map(photo => toPhoto(context, 'listing', photo));

  return {
    ...row,
    ...calculatePriceBreakdown(row.priceMinor, row.parcelSize),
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
