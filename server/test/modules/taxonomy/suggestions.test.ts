import { expect, test } from 'vitest';
import { getCompletions } from '../../../src/modules/taxonomy/suggestions.ts';

test.each([
  ['dre', 'dress'],
  ['black jum', 'black jumper'],
  ['north f', 'The North Face'],
  ['seza', 'Sézane'],
])('completes %s to %s', (prefix, completion) => {
  expect(getCompletions(prefix, 5)[0]).toBe(completion);
});

test('follows a brand with an item type', () => {
  expect(getCompletions('converse ', 5)).toContain('converse trainers');
});

test('returns at most the limit', () => {
  expect(getCompletions('s', 3)).toHaveLength(3);
});

test.each(['', '  ', 'zzzz', '"'])('has no completion for %j', prefix => {
  expect(getCompletions(prefix, 5)).toEqual([]);
});
