import type { Clipboard } from '../../src/services/Clipboard';

export const clipboard: Clipboard = {
  copyText(text: string): void {
    navigator.clipboard.writeText(text).catch(console.error);
  },
};
