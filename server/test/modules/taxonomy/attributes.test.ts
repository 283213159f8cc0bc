import { expect, test } from 'vitest';
import { deriveAttributes } from '../../../src/modules/taxonomy/attributes.ts';

test('derives every attribute that a title states', () => {
  expect(
    deriveAttributes(
      "Vintage women's doc martens black leather ankle boots UK 6",
    ),
  ).toEqual({
    category: 'shoes',
    itemType: 'ankle_boots',
    brand: 'Dr. Martens',
    size: '6',
    colour: 'black',
    material: 'leather',
    styles: ['vintage'],
    department: 'women',
    parcelSize: 'medium',
  });
});

test.each([
  ['Shirt dress', 'dress'],
  ['Dress shirt', 'shirt'],
  ['Dress with belt', 'dress'],
  ['Boot cut jeans', 'jeans'],
  ['Loafers shoes', 'loafers'],
  ['Boots chunky heel', 'boots'],
  ['Nike Air Max 90', 'trainers'],
  ['Converse size 5', 'trainers'],
  ['Gray sweatpants', 'joggers'],
])('the item type of %s is %s', (title, itemType) => {
  expect(deriveAttributes(title).itemType).toBe(itemType);
});

test.each([
  ['Zara skirt M', 'M'],
  ["Levi's 501 W32 L30", 'W32'],
  ['Shirt size 2XL', 'XXL'],
  ['Booties 7.5', '7.5'],
  ['Birkenstock Arizona 38', 'EU 38'],
  ['Sleepsuits 0-3 months', '0-3 months'],
])('the size of %s is %s', (title, size) => {
  expect(deriveAttributes(title).size).toBe(size);
});

test.each([
  'M&S dress',
  'Jordan 4 retro',
  'Large tote bag',
  'Medium wash jeans',
])('%s states no size', title => {
  expect(deriveAttributes(title).size).toBeUndefined();
});

test('an ordinary word at the start of a title is a brand', () => {
  expect(deriveAttributes('Only skinny jeans').brand).toBe('Only');
});

test('an ordinary word elsewhere in a title is not a brand', () => {
  expect(
    deriveAttributes('Skinny jeans, only worn once').brand,
  ).toBeUndefined();
});

test('a title without vocabulary has no attributes', () => {
  expect(deriveAttributes('Mystery bundle 🎁')).toEqual({ styles: [] });
});
