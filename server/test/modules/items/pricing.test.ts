import { expect, test } from 'vitest';
import {
  calculatePriceBreakdown,
  calculateProtectionMinor,
} from '../../../src/modules/items/pricing.ts';

test.each([
  [130, 77],
  [1200, 130],
  [1210, 131],
  [500_000, 25_070],
])('the protection fee on %i is %i', (itemMinor, expected) => {
  expect(calculateProtectionMinor(itemMinor)).toBe(expected);
});

test.each([
  ['small', 1629],
  ['medium', 1729],
  ['large', 1879],
])('£12 in a %s parcel totals %i', (parcelSize, expected) => {
  expect(calculatePriceBreakdown(1200, parcelSize).totalMinor).toBe(expected);
});
