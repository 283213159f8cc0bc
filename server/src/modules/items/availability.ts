import type { ItemRow } from './queries.ts';
import type { ItemAction } from './schemas.ts';

/** Whether the item's state lets `buyerId` start a purchase. */
export function isAvailableTo(
  item: ItemRow,
  buyerId: string | undefined,
): boolean {
  const isReservedForBuyer =
    item.status === 'reserved' &&
    item.checkoutId === null &&
    item.reservedForUserId === buyerId;

  return !item.isPaused && (item.status === 'active' || isReservedForBuyer);
}

function getSellerActions(item: ItemRow): ItemAction[] {
  if (item.status === 'active') {
    return ['edit', 'reserve', 'delete'];
  }

  return item.status === 'reserved' && item.checkoutId === null
    ? ['edit', 'unreserve', 'delete']
    : [];
}

export function getItemActions(
  item: ItemRow,
  viewerId: string | undefined,
): ItemAction[] {
  if (item.sellerId === viewerId) {
    return getSellerActions(item);
  }

  if (item.status === 'removed') {
    return [];
  }

  return isAvailableTo(item, viewerId)
    ? ['buy', 'offer', 'message']
    : ['message'];
}
