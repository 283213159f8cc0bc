import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PHRASES } from '../../../src/modules/taxonomy/phrases.ts';
import {
  getDocumentTerms,
  getQueryTerms,
} from '../../../src/modules/taxonomy/terms.ts';

function matchesDocument(query, document) {
  const documentTerms = getDocumentTerms(document);
  return getQueryTerms(query).every(term => documentTerms.includes(term));
}

test.each([
  ['Levi’s', "Levi's"],
  ['levis', "Levi's"],
  ['H & M', 'h&m'],
  ['M&S', 'marks and spencer'],
  ['t-shirt', 'tshirt'],
  ['tee', 'tshirt'],
  ['sneakers', 'trainers'],
  ['dresses', 'dress'],
])('the queries %s and %s have the same terms', (first, second) => {
  expect(getQueryTerms(first)).toEqual(getQueryTerms(second));
});

test.each([
  ['sezane', 'Sézane blouse'],
  ['CHLOE', 'Chloé bag'],
  ['boots', 'Black ankle boots'],
  ['ankle boots', 'Ankle suede boots'],
  ['martens', 'Dr. Martens 1460'],
  ['trousers', 'Beige chinos'],
  ['shoes', 'Nike trainers'],
  ['gray sweater', 'Grey jumper'],
  ['hoop earrings', 'Gold earrings, large hoops'],
  ['сукня', 'Червона сукня'],
])('the query %s matches %s', (query, document) => {
  expect(matchesDocument(query, document)).toBe(true);
});

test.each([
  ['chinos', 'Black trousers'],
  ['boots', 'Boot cut jeans'],
  ['shorts', 'Short sleeve top'],
  ['shirt', 'White T-shirt'],
  ['dress S', 'M&S dress'],
  ['only jeans', 'Zara jeans'],
])('the query %s does not match %s', (query, document) => {
  expect(matchesDocument(query, document)).toBe(false);
});

test.each(['&', '100%', '"', 'a:*', "'); --", '\u0000', '👗'])(
  'the terms of %j contain no query syntax',
  query => {
    expect(getQueryTerms(query).join('')).toMatch(/^[a-z0-9_]*$/);
  },
);

test('any text of vocabulary words matches itself', () => {
  const phrase = fc.constantFrom(...PHRASES.map(({ text }) => text));

  fc.assert(
    fc.property(fc.array(phrase, { maxLength: 5 }), texts => {
      expect(matchesDocument(texts.join(' '), texts.join(' '))).toBe(true);
    }),
  );
});
