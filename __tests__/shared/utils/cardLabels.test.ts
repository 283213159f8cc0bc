import { expect, test } from '@jest/globals';
import { formatCardExpiry } from '../../../src/shared/utils/cardLabels';

test.each([
  ['2030-08-31T23:00', 'Expires 08/30'],
  ['2030-09-01T00:00', 'Expired 08/30'],
])('on %s the label is "%s"', (now, label) => {
  expect(
    formatCardExpiry({ expiryMonth: 8, expiryYear: 2030 }, new Date(now)),
  ).toBe(label);
});
