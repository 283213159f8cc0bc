import { expect, jest, test } from '@jest/globals';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { hostedPages } from '../../../src/services/native/hostedPages';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const pageUrl = 'https://payments.example/setup/1';

test('openPage opens an ephemeral session that ends at rehang://return', async () => {
  await hostedPages.openPage(pageUrl);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    pageUrl,
    'rehang://return',
    { preferEphemeralSession: true },
  );
});

test('openPage resolves when the user closes the page', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValueOnce({ type: WebBrowserResultType.CANCEL });

  await expect(hostedPages.openPage(pageUrl)).resolves.toBeUndefined();
});

test('openPage rejects when the phone has no browser', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockRejectedValueOnce(new Error('No matching browser activity found'));

  await expect(hostedPages.openPage(pageUrl)).rejects.toThrow(
    'No matching browser',
  );
});
