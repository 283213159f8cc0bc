import type { ParcelSize } from '../taxonomy/vocabulary.ts';

export const MIN_PRICE_MINOR = 100;
export const MAX_PRICE_MINOR = 500_000;

export const SHIPPING_MINOR: Record<ParcelSize, number> = {
  small: 299,
  medium: 399,
  large: 549,
};

export interface PriceBreakdown {
  itemMinor: number;
  shippingMinor: number;
  protectionMinor: number;
  totalMinor: number;
}

/** 70p plus 5% of `itemMinor`, rounded half up in integer arithmetic. */
export function calculateProtectionMinor(itemMinor: number): number {
  return 70 + Math.floor((itemMinor * 5 + 50) / 100);
}

export function calculatePriceBreakdown(
  itemMinor: number,
  parcelSize: ParcelSize,
): PriceBreakdown {
  const shippingMinor = SHIPPING_MINOR[parcelSize];
  const protectionMinor = calculateProtectionMinor(itemMinor);
  const totalMinor = itemMinor + shippingMinor + protectionMinor;

  return { itemMinor, shippingMinor, protectionMinor, totalMinor };
}
