import { join } from 'node:path';
import { expect, type Route } from '@playwright/test';
import { findSeriousViolations } from './checks';
import { test } from './fixtures';
import type { Phone } from './phone';
import {
  interceptRequests,
  sendEmptyResponse,
  sendServerError,
} from './responses';
import type { ScreenRow } from './screenRow';
import { SCREENS_BY_AREA } from './screens';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** `handleRoute` answers the requests of the last step alone, so that the earlier steps work. */
async function openScreen(
  phone: Phone,
  [, , user, path, ...steps]: ScreenRow,
  handleRoute?: (route: Route) => unknown,
) {
  const actions = [
    () => phone.launchApp(user, path),
    ...steps.map(step => () => phone.runStep(step)),
  ];

  for (const runAction of actions.slice(0, -1)) {
    await runAction();
    await phone.waitUntilLoaded();
  }

  if (handleRoute) {
    await interceptRequests(phone.page, handleRoute);
  }

  await actions.at(-1)();
}

/** The app follows the system's theme, so one launch serves both. */
async function captureState(phone: Phone, name: string, state: string) {
  const { page } = phone;

  for (const colorScheme of COLOR_SCHEMES) {
    const variant = `${colorScheme}-${test.info().project.name}`;

    await page.emulateMedia({ colorScheme });
    await phone.waitUntilRendered();
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, variant, state, `${name}.png`),
    });

    if (state === 'loaded') {
      expect.soft(await findSeriousViolations(page), variant).toEqual([]);
    }
  }
}

// States share a test when one follows from another, which saves a launch.
function defineTests(row: ScreenRow) {
  const [name, contentKind] = row;

  test(name, { tag: ['@loaded', '@offline'] }, async ({ phone }) => {
    await openScreen(phone, row);
    await phone.waitUntilLoaded();
    await expect(
      phone.page.getByRole('progressbar', { name: 'Loading', exact: true }),
    ).toHaveCount(0);
    await captureState(phone, name, 'loaded');

    await phone.page.context().setOffline(true);
    await captureState(phone, name, 'offline');
    await phone.page.context().setOffline(false);

    if (await phone.scrollToEnd()) {
      await phone.waitUntilLoaded();
      await captureState(phone, name, 'scrolled');
    }
  });

  if (contentKind !== 'static') {
    test(
      `${name} without a response`,
      { tag: ['@loading', '@error'] },
      async ({ phone }) => {
        let releaseRequests: () => void;
        const release = new Promise<void>(
          resolve => (releaseRequests = resolve),
        );

        await openScreen(phone, row, route =>
          release.then(() => sendServerError(route)),
        );
        await captureState(phone, name, 'loading');

        releaseRequests();
        await phone.waitUntilLoaded();
        await captureState(phone, name, 'error');
      },
    );
  }

  if (contentKind === 'list') {
    test(`${name} without records`, { tag: '@empty' }, async ({ phone }) => {
      await openScreen(phone, row, sendEmptyResponse);
      await phone.waitUntilLoaded();
      await captureState(phone, name, 'empty');
    });
  }
}

for (const [area, rows] of Object.entries(SCREENS_BY_AREA)) {
  test.describe(area, () => rows.forEach(defineTests));
}
