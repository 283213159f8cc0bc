import { test as baseTest, expect } from '@playwright/test';
import { collectConsoleProblems } from './checks';
import { loadDemoData } from './demoData';
import { createPhone, type Phone } from './phone';

export const test = baseTest.extend<
  { phone: Phone },
  { sharedPhone: Phone; consoleProblems: string[] }
>({
  // One page serves a worker's tests, since a new context has to compile the app again.
  sharedPhone: [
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

      await provide(createPhone(await context.newPage(), await loadDemoData()));
      await context.close();
    },
    { scope: 'worker' },
  ],

  consoleProblems: [
    ({ sharedPhone }, provide) =>
      provide(collectConsoleProblems(sharedPhone.page)),
    { scope: 'worker' },
  ],

  phone: async ({ sharedPhone, consoleProblems }, provide) => {
    await provide(sharedPhone);

    await sharedPhone.page.unrouteAll({ behavior: 'ignoreErrors' });
    await sharedPhone.page.context().setOffline(false);
    expect(consoleProblems.splice(0)).toEqual([]);
  },
});
