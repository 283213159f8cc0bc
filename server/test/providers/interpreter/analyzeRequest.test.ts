import { describe, expect, test } from 'vitest';
import { getFilters } from '../../support/interpreter.ts';

describe('context', () => {
  test('an item that the buyer already owns sets no filter', () => {
    expect(getFilters('a bag to go with my red dress')).toEqual({
      category: ['bags'],
    });
  });

  test('an item that the request is layered over sets no filter', () => {
    expect(getFilters('something to throw over a black dress')).toEqual({});
  });

  test('an item named before the need sets no filter', () => {
    expect(getFilters('got a red dress need shoes')).toEqual({
      category: ['shoes'],
    });
  });

  test('"anyone got" names the requested item', () => {
    expect(getFilters('anyone got a red dress, need it soon').colour).toEqual([
      'red',
    ]);
  });

  test('"ones" asks for the item type that the buyer owns', () => {
    expect(getFilters('I have black boots, want brown ones')).toEqual({
      category: ['shoes'],
      itemType: ['boots'],
      colour: ['brown'],
    });
  });

  test('"one" does not ask for the item that it must match', () => {
    expect(getFilters('need one to go with my jeans')).toEqual({});
  });

  test('an ordinary word after "from" is a brand', () => {
    expect(getFilters('boots from office').brand).toEqual(['Office']);
  });

  test('the wearer sets the department', () => {
    expect(getFilters('a belt for my husband').department).toEqual(['men']);
  });

  test.each([
    ['a coat for my fella', 'men'],
    ['a coat for the missus', 'women'],
  ])('an informal wearer sets the department: %s', (text, department) => {
    expect(getFilters(text).department).toEqual([department]);
  });

  test("a relative's event sets no department", () => {
    expect(
      getFilters("a suit for my sister's wedding").department,
    ).toBeUndefined();
  });
});
