import { describe, expect, test } from 'vitest';
import { getFilters } from '../../support/interpreter.ts';

describe('sizes', () => {
  test.each([
    ['dress size 10-14', ['10', '12', '14']],
    ['boots size six and a half', ['6.5']],
    ['size 10 max £20', ['10']],
    ['heels in a 4', ['4']],
    ['playsuit s/m', ['S', 'M']],
    ['chinos 34 waist 32 leg', ['W34']],
    ['trousers 32R', ['W32']],
    ['shirt for the office 12', ['12']],
    ['shoes 8 no heels', ['8']],
    ['fleece mens med', ['M']],
    ['hoodie medium xx', ['M']],
    ['dms 5', ['5']],
    ['coat for my 4 year old', ['4 years']],
    ["pyjamas for my son, he's 7", ['7 years']],
    ['trainers for my 6 year old', undefined],
    ['dress for june 12', undefined],
    ['jordan 5', undefined],
    ['a small bag', undefined],
  ])('%s asks for %j', (text, sizes) => {
    expect(getFilters(text).size).toEqual(sizes);
  });
});

describe('size limits', () => {
  test.each([
    ['jeans 24 or above', ['24', '26', '28']],
    ['tops size 26+', ['26', '28']],
    ['shirt xxl and up', ['XXL', '3XL', '4XL']],
    ['jeans w40 and up', ['W40', 'W42', 'W44']],
    ['heels no bigger than a 3', ['2', '2.5', '3']],
    ['dress size 6 or under', ['4', '6']],
    ['boots 6ish', ['6']],
    ['hoodie age 10+', ['10 years']],
  ])('%s asks for %j', (text, sizes) => {
    expect(getFilters(text).size).toEqual(sizes);
  });

  test('a size limit is not a price', () => {
    expect(getFilters('jeans 10 or above').minPriceMinor).toBeUndefined();
  });

  test("a number outside the category's sizes is a price", () => {
    expect(getFilters('bag 20 or above').minPriceMinor).toBe(2000);
  });

  test('a comparison before an amount belongs to the price', () => {
    expect(getFilters('dress size 10 and under £20')).toMatchObject({
      size: ['10'],
      maxPriceMinor: 2000,
    });
  });
});
