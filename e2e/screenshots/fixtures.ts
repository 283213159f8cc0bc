import { test as baseTest, expect } from '@playwright/test';
import { type AppDriver, createAppDriver } from './appDriver';
import { collectConsoleProblems } from './checks';
import { loadDemoData } from './demoData';

export const test = baseTest.extend<
  { driver: AppDriver },
  { sharedDriver: AppDriver; consoleProblems: string[] }
>({
  // One page serves a worker's tests, since a new context has to compile the app again.
  sharedDriver: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, viewport, locale, timezoneId, actionTimeout } =
        project.use;
      const context = await browser.newContext({
        baseURL,
        viewport,
        locale,
        timezoneId,
        reducedMotion: 'reduce',
      });
      context.setDefaultTimeout(actionTimeout);

      await provide(
        createAppDriver(await context.newPage(), await loadDemoData()),
      );
      await context.close();
    },
    { scope: 'worker' },
  ],

  consoleProblems: [
    ({ sharedDriver }, provide) =>
      provide(collectConsoleProblems(sharedDriver.page)),
    { scope: 'worker' },
  ],

  driver: async ({ sharedDriver, consoleProblems }, provide) => {
    await provide(sharedDriver);

    await sharedDriver.page.unrouteAll({ behavior: 'ignoreErrors' });
    await sharedDriver.page.context().setOffline(false);
    expect(consoleProblems.splice(0)).toEqual([]);
  },
});
