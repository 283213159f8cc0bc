import { expect, test } from 'vitest';
import { getFilters } from '../../support/interpreter.ts';

test.each([
  [
    'black leather ankle boots size 6 under £40',
    {
      category: ['shoes'],
      itemType: ['ankle_boots'],
      colour: ['black'],
      material: ['leather'],
      size: ['6'],
      maxPriceMinor: 4000,
    },
  ],
  [
    'zara midi dress uk 10, twenty quid max',
    {
      query: 'midi',
      category: ['clothing'],
      itemType: ['dress'],
      brand: ['Zara'],
      size: ['10'],
      maxPriceMinor: 2000,
    },
  ],
  [
    'bnwt nike trainers 5.5 between £25 and £60',
    {
      category: ['shoes'],
      itemType: ['trainers'],
      brand: ['Nike'],
      size: ['5.5'],
      condition: ['new_with_tags'],
      minPriceMinor: 2500,
      maxPriceMinor: 6000,
    },
  ],
  [
    'levis 501 w32 l34',
    {
      query: '501',
      category: ['clothing'],
      itemType: ['jeans'],
      brand: ["Levi's"],
      size: ['W32'],
    },
  ],
  [
    "a jumper that isn't wool, medium",
    {
      category: ['clothing'],
      itemType: ['jumper'],
      size: ['M'],
      excludedMaterial: ['wool'],
    },
  ],
  [
    '90s denim jacket around £30',
    {
      category: ['clothing'],
      itemType: ['jacket'],
      material: ['denim'],
      style: ['90s'],
      minPriceMinor: 2400,
      maxPriceMinor: 3600,
    },
  ],
  ['shoes for the office next week', { category: ['shoes'] }],
  ['something warm for a winter hike', {}],
])('parses %s', (text, expectedFilters) => {
  expect(getFilters(text)).toEqual(expectedFilters);
});

test.each([
  ['boot cut jeans', 'clothing'],
  ['dress shoes', 'shoes'],
  ['bag charm', 'accessories'],
])('the category of %s is %s', (text, category) => {
  expect(getFilters(text).category).toEqual([category]);
});
