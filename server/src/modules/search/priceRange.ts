import { MAX_PRICE_MINOR, MIN_PRICE_MINOR } from '../items/pricing.ts';
import { createPriceBandTerm, getPriceBand } from '../items/searchTerms.ts';

/** Most prices lie between these two. They affect a query's plan, and never its result. */
const LOW_PRICE_MINOR = 500;
const HIGH_PRICE_MINOR = 5000;

export interface PriceRange {
  minPriceMinor?: number;
  maxPriceMinor?: number;
}

export function isRarePriceRange({
  minPriceMinor = MIN_PRICE_MINOR,
  maxPriceMinor = MAX_PRICE_MINOR,
}: PriceRange): boolean {
  return maxPriceMinor <= LOW_PRICE_MINOR || minPriceMinor >= HIGH_PRICE_MINOR;
}

/** Returns the terms of the bands that cover the range, lowest first, and at least one. */
export function createPriceBandTerms({
  minPriceMinor = MIN_PRICE_MINOR,
  maxPriceMinor = MAX_PRICE_MINOR,
}: PriceRange): string[] {
  const firstBand = getPriceBand(Math.max(minPriceMinor, MIN_PRICE_MINOR));
  const lastBand = getPriceBand(Math.min(maxPriceMinor, MAX_PRICE_MINOR));

  return Array.from(
    { length: Math.max(lastBand - firstBand + 1, 1) },
    (_, index) => createPriceBandTerm(firstBand + index),
  );
}
