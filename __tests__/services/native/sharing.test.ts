import { expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import Share from 'react-native-share';
import { sharing } from '../../../src/services/native/sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(), shareSingle: jest.fn() },
  Social: { Sms: 'sms' },
}));

const link = {
  message: 'Watch this show',
  url: 'https://rehang.example/share/abc',
};
const label = {
  url: 'https://rehang.example/labels/1?signature=abc',
  fileName: 'label.pdf',
  mimeType: 'application/pdf',
};
const cachedLabelUri = new File(Paths.cache, 'label.pdf').uri;

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

test('shareLink opens a share sheet whose dismissal is not an error', async () => {
  await sharing.shareLink(link);

  expect(Share.open).toHaveBeenCalledWith({ ...link, failOnCancel: false });
});

test('sendLinkByMessage opens a new message with an empty recipient', async () => {
  await sharing.sendLinkByMessage(link);

  expect(Share.shareSingle).toHaveBeenCalledWith({
    ...link,
    social: 'sms',
    recipient: '',
  });
});

test('sendLinkByMessage rejects when the phone cannot send messages', async () => {
  jest
    .mocked(Share.shareSingle)
    .mockRejectedValueOnce(new Error('Sms services is not available.'));

  await expect(sharing.sendLinkByMessage(link)).rejects.toThrow(
    'not available',
  );
});

test('shareFile shares a downloaded copy instead of the signed URL', async () => {
  await sharing.shareFile(label);

  expect(Share.open).toHaveBeenCalledWith({
    url: cachedLabelUri,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shareFile rejects when the download fails', async () => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockRejectedValueOnce(new Error('status 403'));

  await expect(sharing.shareFile(label)).rejects.toThrow('status 403');
});

test('printFile prints a downloaded copy', async () => {
  await sharing.printFile(label);

  expect(printAsync).toHaveBeenCalledWith({ uri: cachedLabelUri });
});

test('printFile resolves when the user closes the print dialog', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(sharing.printFile(label)).resolves.toBeUndefined();
});

test('printFile rejects when the print job fails', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(sharing.printFile(label)).rejects.toThrow(
    'ERR_PRINTING_JOB_FAILED',
  );
});
