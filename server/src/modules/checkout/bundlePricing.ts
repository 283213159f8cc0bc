import { ApiError } from '../../http/errors.ts';
import { calculatePriceBreakdown } from '../items/pricing.ts';
import type { ItemRow } from '../items/queries.ts';
import type { Amounts } from '../orders/schemas.ts';
import { PARCEL_SIZES, type ParcelSize } from '../taxonomy/vocabulary.ts';

export interface BundleDiscount {
  minItemCount: number;
  percent: number;
}

interface PricedLine {
  item: ItemRow;
  priceMinor: number;
}

export interface PricedBundle extends Amounts {
  lines: PricedLine[];
  subtotalMinor: number;
  discountPercent: number;
  separateTotalMinor: number;
  savingMinor: number;
}

const ITEM_UNITS: Record<ParcelSize, number> = {
  small: 1,
  medium: 3,
  large: 6,
};

const PARCEL_CAPACITY_UNITS: Record<ParcelSize, number> = {
  small: 1,
  medium: 3,
  large: 9,
};

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getParcelSize(items: ItemRow[]): ParcelSize {
  const unitCount = sumValues(items.map(item => ITEM_UNITS[item.parcelSize]));
  const parcelSize = PARCEL_SIZES.find(
    size => unitCount <= PARCEL_CAPACITY_UNITS[size],
  );

  if (!parcelSize) {
    const message =
      "These won't fit in one parcel. Take something out, and buy it separately.";
    throw new ApiError(400, 'bundle_too_large', message);
  }

  return parcelSize;
}

function applyDiscount(
  lines: PricedLine[],
  discountPercent: number,
): Pick<
  PricedBundle,
  'lines' | 'subtotalMinor' | 'discountPercent' | 'discountMinor' | 'itemMinor'
> {
  const subtotalMinor = sumValues(lines.map(line => line.priceMinor));
  const discountMinor = Math.floor(
    (subtotalMinor * discountPercent + 50) / 100,
  );
  const itemMinor = subtotalMinor - discountMinor;

  return { lines, subtotalMinor, discountPercent, discountMinor, itemMinor };
}

/**
 * Prices one item or several as one parcel. Accepted offers and the seller's
 * discount never combine: the buyer gets whichever is cheaper.
 */
export function priceBundle(
  items: ItemRow[],
  offerPrices: Map<string, number>,
  discounts: BundleDiscount[],
): PricedBundle {
  const parcelSize = getParcelSize(items);
  const earnedPercents = discounts
    .filter(discount => items.length >= discount.minItemCount)
    .map(discount => discount.percent);

  const withDiscount = applyDiscount(
    items.map(item => ({ item, priceMinor: item.priceMinor })),
    Math.max(0, ...earnedPercents),
  );
  const withOffers = applyDiscount(
    items.map(item => ({
      item,
      priceMinor: Math.min(
        item.priceMinor,
        offerPrices.get(item.id) ?? Infinity,
      ),
    })),
    0,
  );

  const cheapest =
    withDiscount.itemMinor < withOffers.itemMinor ? withDiscount : withOffers;
  const breakdown = calculatePriceBreakdown(cheapest.itemMinor, parcelSize);
  const separateTotalMinor = sumValues(
    withOffers.lines.map(
      ({ item, priceMinor }) =>
        calculatePriceBreakdown(priceMinor, item.parcelSize).totalMinor,
    ),
  );

  return {
    ...cheapest,
    ...breakdown,
    parcelSize,
    separateTotalMinor,
    savingMinor: separateTotalMinor - breakdown.totalMinor,
  };
}
