import { expect, test } from '@jest/globals';
import { compareMeasurement } from '../../../../src/view/elements/fit/compareMeasurement';

const REFERENCES = {
  top: { pitToPitMm: 480, lengthMm: 620 },
  trousers: { waistMm: 380, insideLegMm: 760 },
};

test.each([
  ['pitToPitMm', 500, 'cm', '2 cm wider than your top'],
  ['pitToPitMm', 480, 'cm', 'Same as your top'],
  ['waistMm', 365, 'cm', '1.5 cm narrower than your trousers'],
  ['insideLegMm', 811, 'in', '2 in longer than your trousers'],
])('%s of %i in %s reads "%s"', (name, valueMm, unit, expectedText) => {
  const comparison = compareMeasurement(
    name,
    { [name]: valueMm },
    REFERENCES,
    unit,
  );

  expect(comparison.text).toBe(expectedText);
});

test("a skirt's length is not compared with a top's", () => {
  const skirt = { waistMm: 380, lengthMm: 700 };

  expect(
    compareMeasurement('lengthMm', skirt, REFERENCES, 'cm'),
  ).toBeUndefined();
});

test("a dress's length is not compared with a top's", () => {
  const dress = { pitToPitMm: 480, lengthMm: 1020 };

  expect(
    compareMeasurement('lengthMm', dress, REFERENCES, 'cm'),
  ).toBeUndefined();
});
