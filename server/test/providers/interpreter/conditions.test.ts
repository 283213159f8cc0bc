import { describe, expect, test } from 'vitest';
import { getFilters } from '../../support/interpreter.ts';

describe('conditions', () => {
  test('a condition includes every better one', () => {
    expect(getFilters('coat in good condition').condition).toEqual([
      'new_with_tags',
      'like_new',
      'good',
    ]);
  });

  test('"a new coat" sets no condition', () => {
    expect(getFilters('I need a new coat').condition).toBeUndefined();
  });
});
