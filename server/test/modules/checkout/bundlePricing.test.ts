import { expect, test } from 'vitest';
import { priceBundle } from '../../../src/modules/checkout/bundlePricing.ts';

const NO_OFFERS = new Map();
const DISCOUNTS = [
  { minItemCount: 2, percent: 10 },
  { minItemCount: 3, percent: 15 },
  { minItemCount: 5, percent: 20 },
];

function buildItems(parcelSizes, priceMinor = 500) {
  return parcelSizes.map((parcelSize, index) => ({
    id: String(index + 1),
    parcelSize,
    priceMinor,
  }));
}

test('three small £5 tops cost £20.44, against £26.82 apart', () => {
  const items = buildItems(['small', 'small', 'small']);

  expect(priceBundle(items, NO_OFFERS, [])).toMatchObject({
    totalMinor: 2044,
    separateTotalMinor: 2682,
    savingMinor: 638,
  });
});

test.each([
  [['small'], 'small'],
  [['small', 'small'], 'medium'],
  [['medium'], 'medium'],
  [['medium', 'small'], 'large'],
  [['large', 'medium'], 'large'],
])('%j makes a %s parcel', (parcelSizes, expected) => {
  const bundle = priceBundle(buildItems(parcelSizes), NO_OFFERS, []);

  expect(bundle.parcelSize).toBe(expected);
});

test('more than 9 units are refused', () => {
  const items = buildItems(['large', 'medium', 'small']);

  expect(() => priceBundle(items, NO_OFFERS, [])).toThrow('one parcel');
});

test.each([
  [1, 0],
  [2, 10],
  [4, 15],
  [9, 20],
])('%i items earn a discount of %i%%', (itemCount, expected) => {
  const items = buildItems(Array(itemCount).fill('small'));

  expect(priceBundle(items, NO_OFFERS, DISCOUNTS).discountPercent).toBe(
    expected,
  );
});

test('the discount rounds half up and lowers the protection fee', () => {
  const items = buildItems(['small', 'small', 'small'], 1010);

  expect(priceBundle(items, NO_OFFERS, DISCOUNTS)).toMatchObject({
    discountMinor: 455,
    itemMinor: 2575,
    protectionMinor: 199,
  });
});

test('an offer that beats the discount replaces it', () => {
  const items = buildItems(['small', 'small']);

  expect(priceBundle(items, new Map([['1', 300]]), DISCOUNTS)).toMatchObject({
    discountMinor: 0,
    itemMinor: 800,
  });
});

test('a discount that beats the offer applies to the listed prices', () => {
  const items = buildItems(['small', 'small']);

  expect(priceBundle(items, new Map([['1', 450]]), DISCOUNTS)).toMatchObject({
    subtotalMinor: 1000,
    itemMinor: 900,
  });
});
