import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getFilters } from '../../support/interpreter.ts';

describe('prices', () => {
  test.each([
    ['under a tenner', undefined, 1000],
    ["don't want to spend more than 15", undefined, 1500],
    ['two hundred and fifty pounds or less', undefined, 25000],
    ['under £1,200.50', undefined, 120050],
    ['no less than £50', 5000, undefined],
    ['£10-20', 1000, 2000],
    ['boots £50ish max', undefined, 5000],
    ['coat max 50ish', undefined, 5000],
    ['jeans about 35 tops', undefined, 3500],
    ['trainers under a ton', undefined, 10000],
    ['shorts sub 10', undefined, 1000],
    ['blazer, happy to pay 30', undefined, 3000],
    ['got 30 to spend on boots', undefined, 3000],
    ['sub zero coat', undefined, undefined],
    ['air max 90', undefined, undefined],
    ['heels under 3 inches', undefined, undefined],
  ])('%s ranges from %s to %s', (text, minimum, maximum) => {
    const { minPriceMinor, maxPriceMinor } = getFilters(text);

    expect([minPriceMinor, maxPriceMinor]).toEqual([minimum, maximum]);
  });
});

test('any text has a valid price range', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.nat().map(String),
    fc.constantFrom('£', 'under ', 'over ', ' to ', 'size ', 'not '),
  );

  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const { minPriceMinor = 0, maxPriceMinor = 500_000 } = getFilters(
        fragments.join(''),
      );

      expect(minPriceMinor).toBeLessThanOrEqual(maxPriceMinor);
      expect(maxPriceMinor).toBeLessThanOrEqual(500_000);
    }),
  );
});
