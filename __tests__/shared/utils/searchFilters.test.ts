import { expect, test } from '@jest/globals';
import {
  hasFilters,
  listAppliedFilters,
  removeFilter,
} from '../../../src/shared/utils/searchFilters';
import { LISTING_OPTIONS } from '../../support/fixtures';

test.each([
  [{ size: ['M'] }, 'Size M'],
  [{ size: ['One size'] }, 'One size'],
  [{ minPriceMinor: 0 }, 'Min £0'],
  [{ maxPriceMinor: 1250 }, 'Max £12.50'],
  [{ itemType: ['dress'] }, 'Dresses'],
  [{ itemType: ['ankle_boots'] }, 'Ankle boots'],
  [{ condition: ['new_with_tags'] }, 'New with tags'],
  [{ excludedMaterial: ['leather'] }, 'No leather'],
  [{ excludedBrand: ['H&M'] }, 'No H&M'],
  [{ query: '501' }, '“501”'],
])('%j is labelled %s', (filters, label) => {
  expect(listAppliedFilters(filters, LISTING_OPTIONS)).toMatchObject([
    { label },
  ]);
});

test('removing one value keeps the others', () => {
  const filters = { colour: ['red', 'black'] };

  expect(removeFilter(filters, listAppliedFilters(filters)[0])).toEqual({
    colour: ['black'],
  });
});

test('removing the last value leaves no filter', () => {
  const filters = { colour: ['red'] };

  expect(
    hasFilters(removeFilter(filters, listAppliedFilters(filters)[0])),
  ).toBe(false);
});
