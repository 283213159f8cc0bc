import {
  test as baseTest,
  expect,
  type Page,
  type Request,
} from '@playwright/test';
import { API_URL } from './apiUrl';
import { type DemoData, loadDemoData } from './demoData';

const IDLE_DURATION_MS = 250;

const IGNORED_MESSAGE_PREFIXES = [
  // Chromium logs each failed request, and the error and offline states fail them on purpose.
  'Failed to load resource',
  'WebSocket connection to',
  // From the browser-only code of @gorhom/bottom-sheet.
  'could not find scrollable ref',
];

function waitUntilDocumentIdle(page: Page) {
  return page.evaluate(
    durationMs =>
      new Promise<void>(resolve => {
        let timer = setTimeout(resolve, durationMs);

        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, durationMs);
        }).observe(document.body, { subtree: true, childList: true });
      }),
    IDLE_DURATION_MS,
  );
}

function createPhone(page: Page, demoData: DemoData) {
  const pendingRequests = new Set<Request>();
  const consoleProblems: string[] = [];

  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  page.on('pageerror', error => consoleProblems.push(error.message));
  page.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !IGNORED_MESSAGE_PREFIXES.some(prefix =>
        message.text().startsWith(prefix),
      )
    ) {
      consoleProblems.push(message.text());
    }
  });

  return {
    page,
    consoleProblems,

    /** Starts the app with nothing in storage but the user's session. */
    async launchApp(user: keyof DemoData['tokens'], path: string) {
      const initScript = await page.addInitScript(
        ({ apiUrl, token }) => {
          localStorage.clear();
          localStorage.setItem('rehang.preview.apiUrl', apiUrl);

          if (token) {
            localStorage.setItem('rehang.preview.token', token);
          }
        },
        { apiUrl: API_URL, token: demoData.tokens[user] },
      );

      await page.goto(demoData.resolvePath(path), { waitUntil: 'commit' });
      pendingRequests.clear();
      await page
        .locator(user === 'visitor' ? 'button' : '[role=tablist]')
        .first()
        .waitFor({ state: 'attached' });
      await initScript.dispose();
    },

    pressControl(name: string | RegExp) {
      return page
        .getByRole('button', { name })
        .or(page.getByRole('tab', { name }))
        .or(page.getByRole('link', { name }))
        .first()
        .click();
    },

    waitUntilRendered: () => waitUntilDocumentIdle(page),

    async waitUntilLoaded() {
      await expect
        .poll(
          async () => {
            await waitUntilDocumentIdle(page);
            return [...pendingRequests].map(request => request.url());
          },
          { intervals: [0] },
        )
        .toEqual([]);
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;

export const test = baseTest.extend<{ phone: Phone }, { sharedPhone: Phone }>({
  // One page serves every screen of a theme and size, since a new context has to compile the app again.
  sharedPhone: [
    async ({ browser }, provide, { project }) => {
      const {
        baseURL,
        colorScheme,
        viewport,
        locale,
        timezoneId,
        actionTimeout,
      } = project.use;
      const context = await browser.newContext({
        baseURL,
        colorScheme,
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

  phone: async ({ sharedPhone }, provide) => {
    await provide(sharedPhone);

    await sharedPhone.page.unrouteAll({ behavior: 'ignoreErrors' });
    await sharedPhone.page.context().setOffline(false);
    expect(sharedPhone.consoleProblems.splice(0)).toEqual([]);
  },
});
