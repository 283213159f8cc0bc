import { expect, test } from '@jest/globals';
import { resolveApiUrl } from '../../../src/services/native/resolveApiUrl';

test('a debug build defaults to the local server', () => {
  expect(resolveApiUrl(undefined, true)).toBe('http://localhost:4000');
});

test('a debug build accepts an HTTP URL', () => {
  expect(resolveApiUrl('http://laptop.local:4000', true)).toBe(
    'http://laptop.local:4000',
  );
});

test('a release build accepts an HTTPS URL', () => {
  expect(resolveApiUrl('https://rehang.example', false)).toBe(
    'https://rehang.example',
  );
});

test.each([undefined, '', 'http://rehang.example'])(
  'a release build rejects %p',
  configuredUrl => {
    expect(() => resolveApiUrl(configuredUrl, false)).toThrow(
      'EXPO_PUBLIC_API_URL',
    );
  },
);
