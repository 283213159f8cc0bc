import type { HostedPages } from '../../src/services/HostedPages';
import { showSheet } from './showSheet';

/** A frame cannot redirect to `rehang://return`, so its page posts this. */
const RETURN_MESSAGE = 'rehang:return';

export const hostedPages: HostedPages = {
  async openPage(url: string): Promise<void> {
    const frame = document.createElement('iframe');
    frame.title = 'Secure page';
    frame.src = url;

    const controller = new AbortController();

    function handleMessage({ source, data }: MessageEvent): void {
      if (source === frame.contentWindow && data === RETURN_MESSAGE) {
        controller.abort();
      }
    }

    window.addEventListener('message', handleMessage);
    await showSheet({
      title: 'In-app browser',
      content: [frame],
      signal: controller.signal,
    });
    window.removeEventListener('message', handleMessage);
  },
};
