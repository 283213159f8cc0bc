import { describe, expect, test } from 'vitest';
import { getFilters } from '../../support/interpreter.ts';

describe('keywords', () => {
  test('filler words are not keywords', () => {
    expect(
      getFilters('hiya, looking for a really gorgeous comfy hoodie pls').query,
    ).toBeUndefined();
  });

  test("an item type's function words are not keywords", () => {
    expect(getFilters('over the knee boots').query).toBeUndefined();
  });

  test('"lbd" is a black dress, not a keyword', () => {
    expect(getFilters('lbd')).toEqual(getFilters('black dress'));
  });

  test.each(['coat by rouje', 'black Rouje coat', 'rouje'])(
    'an unknown word that its context marks as a name is a keyword: %s',
    text => {
      expect(getFilters(text).query).toBe('rouje');
    },
  );

  test('an unknown word between a brand and its product is a keyword', () => {
    expect(getFilters('nike zoomx trainers').query).toBe('zoomx');
  });

  test.each(['snazzeh blazer', 'blazer size 10 kthx', 'zara kthx'])(
    'any other unknown word is not a keyword: %s',
    text => {
      expect(getFilters(text).query).toBeUndefined();
    },
  );

  test('slang that is also an uncommon English word is not a keyword', () => {
    expect(getFilters('bonkers shirt').query).toBeUndefined();
  });

  test('a misspelt brand is a brand', () => {
    expect(getFilters('addidas joggers').brand).toEqual(['Adidas']);
  });
});
