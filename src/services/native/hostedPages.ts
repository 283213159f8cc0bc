import { openAuthSessionAsync } from 'expo-web-browser';
import type { HostedPages } from '../HostedPages';

const RETURN_URL = 'rehang://return';

export const hostedPages: HostedPages = {
  async openPage(url: string): Promise<void> {
    // An ephemeral session skips the iOS prompt that asks to "sign in".
    await openAuthSessionAsync(url, RETURN_URL, {
      preferEphemeralSession: true,
    });
  },
};
