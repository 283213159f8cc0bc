import { expect, test } from '@jest/globals';
import { formatShortPrice, parsePrice } from '../../../src/shared/utils/price';

const PRICE_RANGE = { minPriceMinor: 100, maxPriceMinor: 500_000 };

test.each([
  ['12', 1200],
  ['£12', 1200],
  ['12.5', 1250],
  ['12,50', 1250],
  ['12.', 1200],
  [' 19.99 ', 1999],
  ['1,200', 120_000],
  ['£1,200.50', 120_050],
])('"%s" is %i pence', (text, expected) => {
  expect(parsePrice(text, PRICE_RANGE)).toEqual({ amountMinor: expected });
});

test.each([
  ['12.345', 'Use no more than two digits for the pence.'],
  ['1e3', 'Enter an amount in pounds, like 12 or 12.50.'],
  ['', 'Enter an amount in pounds, like 12 or 12.50.'],
  ['-5', "An amount can't be negative."],
  ['0.99', 'The minimum is £1.'],
  ['5000.01', 'The maximum is £5,000.'],
])('"%s" is refused with its cause', (text, expected) => {
  expect(parsePrice(text, PRICE_RANGE)).toEqual({ error: expected });
});

test.each([
  [1200, '£12'],
  [1250, '£12.50'],
  [525_619, '£5,256.19'],
])('%i pence is shown as %s', (amountMinor, expected) => {
  expect(formatShortPrice(amountMinor)).toBe(expected);
});
