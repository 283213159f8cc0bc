import { describe, expect, test } from 'vitest';
import { getFilters } from '../../support/interpreter.ts';

describe('negation', () => {
  test('covers a whole list', () => {
    expect(getFilters('dress, not red, pink or orange').excludedColour).toEqual(
      ['red', 'pink', 'orange'],
    );
  });

  test('covers a list of words outside the vocabulary', () => {
    expect(getFilters('no rips or stains jeans').query).toBeUndefined();
  });

  test.each(["coat, doesn't have to be wool", 'coat not fussed if its wool'])(
    'is not indifference: %s',
    text => {
      expect(getFilters(text)).toEqual({
        category: ['clothing'],
        itemType: ['coat'],
      });
    },
  );

  test('ends at a comma', () => {
    expect(getFilters('not black, blue jeans')).toMatchObject({
      excludedColour: ['black'],
      colour: ['blue'],
    });
  });

  test('of a narrower term does not exclude its item type', () => {
    expect(
      getFilters('shoes but not cowboy boots').excludedItemType,
    ).toBeUndefined();
  });
});
