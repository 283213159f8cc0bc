import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import Share, { Social } from 'react-native-share';
import type { RemoteFile, SharedLink, Sharing } from '../Sharing';

/** Downloads to the cache, which react-native-share's FileProvider exposes. */
async function downloadFile({ url, fileName }: RemoteFile): Promise<string> {
  const file = await File.downloadFileAsync(
    url,
    new File(Paths.cache, fileName),
    { idempotent: true },
  );
  return file.uri;
}

/** iOS rejects with this code when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_PRINT_INCOMPLETE'
  );
}

export const sharing: Sharing = {
  async shareLink({ message, url }: SharedLink): Promise<void> {
    await Share.open({ message, url, failOnCancel: false });
  },

  async sendLinkByMessage({ message, url }: SharedLink): Promise<void> {
    // The Android module throws a NullPointerException without `recipient`.
    await Share.shareSingle({
      social: Social.Sms,
      recipient: '',
      message,
      url,
    });
  },

  async shareFile(file: RemoteFile): Promise<void> {
    await Share.open({
      url: await downloadFile(file),
      type: file.mimeType,
      failOnCancel: false,
    });
  },

  async printFile(file: RemoteFile): Promise<void> {
    const uri = await downloadFile(file);

    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isPrintCancellation(error)) {
        throw error;
      }
    }
  },
};
