import { expect, test } from 'vitest';
import { correctSpelling } from '../../../src/modules/taxonomy/spelling.ts';

test.each([
  ['addidas', 'adidas'],
  ['nkie', 'nike'],
  ['drses', 'dress'],
  ['sandles', 'sandals'],
])('corrects %s to %s', (text, correction) => {
  expect(correctSpelling(text)).toBe(correction);
});

test('keeps the rest of the text', () => {
  expect(correctSpelling('Black addidas jaket, UK 10')).toBe(
    'Black adidas jacket, UK 10',
  );
});

test.each([
  'weather',
  'boats',
  'rome',
  'toteme',
  'nike dresses',
  'bnwt',
  'a:*',
])('does not correct %s', text => {
  expect(correctSpelling(text)).toBeUndefined();
});
