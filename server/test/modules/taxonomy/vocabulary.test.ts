import { expect, test } from 'vitest';
import brands from '../../../src/modules/taxonomy/data/brands.json' with { type: 'json' };
import { PHRASES } from '../../../src/modules/taxonomy/phrases.ts';
import { getStems } from '../../../src/modules/taxonomy/tokens.ts';
import {
  expandItemTypes,
  findItemType,
  ITEM_TYPES,
} from '../../../src/modules/taxonomy/vocabulary.ts';

test('expandItemTypes adds children and grandchildren', () => {
  expect(expandItemTypes(['boots'])).toEqual(
    expect.arrayContaining(['boots', 'ankle_boots', 'chelsea_boots']),
  );
});

test('expandItemTypes does not add a parent', () => {
  expect(expandItemTypes(['chelsea_boots'])).toEqual(['chelsea_boots']);
});

test('each parent is an item type of the same category', () => {
  const invalidItemTypes = ITEM_TYPES.filter(
    ({ parent, category }) =>
      parent && findItemType(parent)?.category !== category,
  );

  expect(invalidItemTypes).toEqual([]);
});

test("each brand's default item type exists", () => {
  expect(
    brands.filter(({ itemType }) => itemType && !findItemType(itemType)),
  ).toEqual([]);
});

test('no phrase names two values of one kind', () => {
  const getKey = phrase => `${phrase.kind} ${getStems(phrase.text).join(' ')}`;
  const valuesByKey = new Map(
    PHRASES.map(phrase => [getKey(phrase), phrase.value]),
  );

  expect(
    PHRASES.filter(phrase => valuesByKey.get(getKey(phrase)) !== phrase.value),
  ).toEqual([]);
});
