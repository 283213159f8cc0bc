import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  getBrandKey,
  getSizeKey,
  getSizeLabel,
} from '../../../src/modules/taxonomy/keys.ts';
import { BRANDS, SIZES } from '../../../src/modules/taxonomy/vocabulary.ts';

describe('getBrandKey', () => {
  test.each([
    ['Dr. Martens', 'doc martens'],
    ['Levi’s', 'levis'],
    ['H & M', 'h&m'],
    ['M&S', 'Marks and Spencer'],
    ['Sézane', 'SEZANE'],
    ['The North Face', 'northface'],
    ['Totême Studio', ' toteme  studio '],
  ])('%s and %s have the same key', (first, second) => {
    expect(getBrandKey(first)).toBe(getBrandKey(second));
  });

  test('each brand label has its value as its key', () => {
    expect(BRANDS.map(brand => getBrandKey(brand.label))).toEqual(
      BRANDS.map(brand => brand.value),
    );
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(getBrandKey(getBrandKey(text))).toBe(getBrandKey(text));
      }),
    );
  });
});

describe('getSizeKey', () => {
  test.each([
    ['UK 6', '6'],
    ['size 10', '10'],
    ['5½', '5.5'],
    ['UK 6 / EU 39', '6'],
    ['medium', 'M'],
    ['Extra Large', 'XL'],
    ['2XL', 'XXL'],
    ['w32 l34', 'W32'],
    ['32W', 'W32'],
    ['39 EU', 'EU39'],
    ['one size', 'ONE_SIZE'],
    ['Age 5-6', '5_6Y'],
    ['34dd', '34DD'],
  ])('%s has the key %s', (text, expectedKey) => {
    expect(getSizeKey(text)).toBe(expectedKey);
  });

  test('each size label has its value as its key', () => {
    expect(SIZES.map(size => getSizeKey(size.label))).toEqual(
      SIZES.map(size => size.value),
    );
  });

  test.each(['EU39', '5_6Y', '0_3M', 'ONE_SIZE'])(
    'the label of %s maps back to it',
    key => {
      expect(getSizeKey(getSizeLabel(key))).toBe(key);
    },
  );

  test('is idempotent', () => {
    const fragment = fc.constantFrom(
      'uk',
      'EU',
      'size',
      'w',
      'L',
      'm',
      'age',
      'years',
      '6',
      '32',
      '5.5',
      '½',
      ' ',
      '/',
      '-',
      '.',
      'tall',
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 6 }), text => {
        expect(getSizeKey(getSizeKey(text))).toBe(getSizeKey(text));
      }),
    );
  });
});
