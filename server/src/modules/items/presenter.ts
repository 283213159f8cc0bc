import type { Context } from '../../context.ts';
import { toPhoto } from '../media/urls.ts';
import { calculatePriceBreakdown } from './pricing.ts';
import type { ItemRow } from './queries.ts';
import type { Item } from './schemas.ts';

export function toItem(context: Context, row: ItemRow): Item {
  const photos = row.photos.map(photo => toPhoto(context, 'listing', photo));
  const isHeldByPurchase = row.status === 'reserved' && row.checkoutId !== null;

  return {
    ...row,
    ...calculatePriceBreakdown(row.priceMinor, row.parcelSize),
    currency: 'GBP',
    photos,
    photoUrls: photos.map(photo => photo.detailUrl),
    displayStatus: isHeldByPurchase ? 'sold' : row.status,
  };
}
