import { addHours } from 'date-fns';
import { formatPrice } from '../../formatting.ts';
import { createFieldError } from '../../http/errors.ts';
import type { ThreadKey } from '../chat/threadLocks.ts';
import { isAvailableTo } from '../items/availability.ts';
import { calculatePriceBreakdown, MIN_PRICE_MINOR } from '../items/pricing.ts';
import type { ItemRow } from '../items/queries.ts';
import type { OfferRow } from './queries.ts';
import type { Offer, OfferAction, OfferStatus } from './schemas.ts';

const MIN_OFFER_PERCENT = 60;
const OFFER_LIFETIME_HOURS = 24;

/** The state that the status and actions of a thread's offers depend on. */
export interface OfferScope {
  thread: ThreadKey & { id: string };
  item: ItemRow;
  isThreadWritable: boolean;
  /** The thread's buyer has begun to pay for the item. */
  isBuyerPaying: boolean;
  now: Date;
}

/** An offer lasts 24 hours, and another 24 from its acceptance. */
export function getOfferDeadline(now: Date): Date {
  return addHours(now, OFFER_LIFETIME_HOURS);
}

export function assertOfferAmount(
  amountMinor: number,
  priceMinor: number,
): void {
  const minAmountMinor = Math.max(
    MIN_PRICE_MINOR,
    Math.ceil((priceMinor * MIN_OFFER_PERCENT) / 100),
  );

  if (minAmountMinor >= priceMinor) {
    throw createFieldError(
      'amountMinor',
      'This item is already at the lowest price.',
    );
  }

  if (amountMinor < minAmountMinor) {
    throw createFieldError(
      'amountMinor',
      `The lowest offer for this item is ${formatPrice(minAmountMinor)}.`,
    );
  }

  if (amountMinor >= priceMinor) {
    throw createFieldError(
      'amountMinor',
      `Offer less than the price of ${formatPrice(priceMinor)}.`,
    );
  }
}

function getOfferStatus(
  offer: OfferRow,
  { thread, item, isThreadWritable, isBuyerPaying, now }: OfferScope,
): OfferStatus {
  if (offer.status !== 'pending' && offer.status !== 'accepted') {
    return offer.status;
  }

  if (offer.expiresAt <= now) {
    return 'expired';
  }

  if (offer.status === 'accepted' && isBuyerPaying) {
    return 'accepted';
  }

  const isUsable =
    isThreadWritable &&
    isAvailableTo(item, thread.buyerId) &&
    offer.amountMinor < item.priceMinor;

  return isUsable ? offer.status : 'unavailable';
}

export function getOfferActions(
  offer: OfferRow,
  scope: OfferScope,
  viewerId: string,
): OfferAction[] {
  const status = getOfferStatus(offer, scope);

  if (status === 'pending' && viewerId !== offer.authorId) {
    return ['accept', 'decline', 'counter'];
  }

  return status === 'accepted' && viewerId === scope.thread.buyerId
    ? ['buy']
    : [];
}

export function toOffer(
  offer: OfferRow,
  scope: OfferScope,
  viewerId: string,
): Offer {
  const { itemId, buyerId, sellerId } = scope.thread;
  const { totalMinor } = calculatePriceBreakdown(
    offer.amountMinor,
    scope.item.parcelSize,
  );

  return {
    ...offer,
    itemId,
    buyerId,
    sellerId,
    totalMinor,
    status: getOfferStatus(offer, scope),
    availableActions: getOfferActions(offer, scope, viewerId),
  };
}
