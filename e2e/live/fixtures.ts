import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { pressButton } from '../support/actions';
import { test as baseTest, expect } from '../support/fixtures';

function assertLoopbackOnly() {
  const interfaceNames = Object.keys(networkInterfaces());

  if (interfaceNames.join() !== 'lo') {
    throw new Error(
      `network interfaces are ${interfaceNames}, expected only lo: use e2e/live/run.sh`,
    );
  }
}

/** Returns the names of the MediaMTX paths that have a publisher. */
export async function listReadyPaths() {
  const response = await fetch(`${process.env.MEDIAMTX_API_URL}/v3/paths/list`);
  const { items } = await response.json();

  return items.filter(path => path.ready).map(path => path.name);
}

export const test = baseTest.extend<object, { mediaServer: undefined }>({
  openApp: ({ openApp }, provide) =>
    provide(async (member, path) => {
      const page = await openApp(member, path);
      // With loopback alone, Chromium always reports being offline.
      await page.addInitScript(() =>
        Object.defineProperty(navigator, 'onLine', {
          value: true,
          writable: true,
        }),
      );
      await page.reload();

      return page;
    }),

  mediaServer: [
    async ({ apiUrl }, provide) => {
      assertLoopbackOnly();
      const mediaMtx = spawn(
        'mediamtx',
        [join(__dirname, '../../server/mediamtx.yml')],
        {
          stdio: 'inherit',
          env: {
            ...process.env,
            MTX_AUTHHTTPADDRESS: `${apiUrl}/webhooks/streams`,
            MTX_WEBRTCADDITIONALHOSTS: '127.0.0.1',
          },
        },
      );
      const exit = once(mediaMtx, 'exit');

      await expect(listReadyPaths).toPass({ timeout: 30_000 });
      await provide();
      mediaMtx.kill();
      await exit;
    },
    { scope: 'worker', auto: true },
  ],
});

/** Blocks or restores the page's requests, and updates the `onLine` that `openApp` replaced. */
export async function setOnline(page: Page, isOnline: boolean) {
  await page.context().setOffline(!isOnline);
  await page.evaluate(onLine => {
    Object.assign(navigator, { onLine });
    dispatchEvent(new Event(onLine ? 'online' : 'offline'));
  }, isOnline);
}

/** Starts the show on its host's page, and waits until the relay serves it. */
export async function startBroadcast(hostPage: Page, showId: string) {
  await pressButton(hostPage, 'Go live now');
  await expect.poll(listReadyPaths).toContain(`live/${showId}`);
}

export { expect };
