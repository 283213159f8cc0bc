import { join } from 'node:path';
import { expect, type Route } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { findSeriousViolations } from './checks';
import { test } from './fixtures';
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
  driver: AppDriver,
  [, , user, path, ...steps]: ScreenRow,
  handleRoute?: (route: Route) => unknown,
) {
  const actions = [
    () => driver.launchApp(user, path),
    ...steps.map(step => () => driver.runStep(step)),
  ];

  for (const runAction of actions.slice(0, -1)) {
    await runAction();
    await driver.waitUntilLoaded();
  }

  if (handleRoute) {
    await interceptRequests(driver.page, handleRoute);
  }

  await actions.at(-1)();
}

/** The app follows the system's theme, so one launch serves both. */
async function captureState(driver: AppDriver, name: string, state: string) {
  const { page } = driver;

  for (const colorScheme of COLOR_SCHEMES) {
    const variant = `${colorScheme}-${test.info().project.name}`;

    await page.emulateMedia({ colorScheme });
    await driver.waitUntilRendered();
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

  test(name, { tag: ['@loaded', '@offline'] }, async ({ driver }) => {
    await openScreen(driver, row);
    await driver.waitUntilLoaded();
    await expect(
      driver.page.getByRole('progressbar', { name: 'Loading', exact: true }),
    ).toHaveCount(0);
    await driver.waitUntilVideosPlay();
    await captureState(driver, name, 'loaded');

    await driver.page.context().setOffline(true);
    await captureState(driver, name, 'offline');
    await driver.page.context().setOffline(false);

    if (await driver.scrollToEnd()) {
      await driver.waitUntilLoaded();
      await captureState(driver, name, 'scrolled');
    }
  });

  if (contentKind !== 'static') {
    test(
      `${name} without a response`,
      { tag: ['@loading', '@error'] },
      async ({ driver }) => {
        let releaseRequests: () => void;
        const release = new Promise<void>(
          resolve => (releaseRequests = resolve),
        );

        await openScreen(driver, row, route =>
          release.then(() => sendServerError(route)),
        );
        await captureState(driver, name, 'loading');

        releaseRequests();
        await driver.waitUntilLoaded();
        await captureState(driver, name, 'error');
      },
    );
  }

  if (contentKind === 'list') {
    test(`${name} without records`, { tag: '@empty' }, async ({ driver }) => {
      await openScreen(driver, row, sendEmptyResponse);
      await driver.waitUntilLoaded();
      await captureState(driver, name, 'empty');
    });
  }
}

for (const [area, rows] of Object.entries(SCREENS_BY_AREA)) {
  test.describe(area, () => rows.forEach(defineTests));
}
