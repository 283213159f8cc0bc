import { expect, test } from '@jest/globals';
import { parseLength } from '../../../src/shared/utils/measurements';

test.each([
  ['48', 480],
  ['48cm', 480],
  [' 48 CM ', 480],
  ['48,5', 485],
  ['19"', 483],
  ['19”', 483],
  ['19.5 in', 495],
  ['19 inches', 483],
  ['19 1/2"', 495],
  ['19¾ in', 502],
])('parseLength reads %s as %i mm', (text, valueMm) => {
  expect(parseLength(text, 'cm')).toEqual({ valueMm });
});

test('parseLength reads a bare number in the default unit', () => {
  expect(parseLength('19', 'in')).toEqual({ valueMm: 483 });
});

test('parseLength accepts a blank text', () => {
  expect(parseLength(' ', 'cm')).toEqual({});
});

test.each([
  ['wide', 'Enter one number'],
  ['48-50', 'Enter one number'],
  ['48/50', 'Enter one number'],
  ['-48', 'Enter one number'],
  ['2 ft', "We don't know “ft”"],
  ['4', 'The least is 5 cm'],
  ['480', 'The most is 250 cm'],
])('parseLength names what is wrong with %s', (text, expectedMessage) => {
  expect(parseLength(text, 'cm').error).toContain(expectedMessage);
});
