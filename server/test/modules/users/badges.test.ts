import { expect, test } from 'vitest';
import { getBadges } from '../../../src/modules/users/badges.ts';

const NEW_USER = {
  verified: false,
  saleCount: 0,
  fastShipmentCount: 0,
  ratingCount: 0,
  ratingSum: 0,
};

test.each([
  [{}, []],
  [{ verified: true }, ['verified']],
  [{ saleCount: 4, fastShipmentCount: 4 }, []],
  [{ saleCount: 5, fastShipmentCount: 5 }, ['fast_shipper']],
  [{ saleCount: 10, fastShipmentCount: 9 }, ['fast_shipper']],
  [{ saleCount: 100, fastShipmentCount: 89 }, []],
  [{ ratingCount: 9, ratingSum: 45 }, []],
  [{ ratingCount: 10, ratingSum: 48 }, ['top_rated']],
  [{ ratingCount: 100, ratingSum: 479 }, []],
])('a user with %j has the badges %j', (fields, expectedBadges) => {
  expect(getBadges({ ...NEW_USER, ...fields })).toEqual(expectedBadges);
});
