import { expect, type Page, type Request } from '@playwright/test';
import { API_URL } from './apiUrl';
import type { DemoData, DemoUser } from './demoData';
import type { Step } from './screenRow';

const IDLE_DURATION_MS = 200;
const CONTROL_ROLES = [
  'button',
  'tab',
  'link',
  'radio',
  'checkbox',
  'switch',
] as const;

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

export function createAppDriver(page: Page, demoData: DemoData) {
  const pendingRequests = new Set<Request>();

  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  return {
    page,

    /** Starts the app with nothing in storage but the user's session. */
    async launchApp(user: DemoUser, path: string) {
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

    runStep(step: Step) {
      if (typeof step === 'object' && 'field' in step) {
        return page
          .getByRole('textbox', { name: step.field, exact: true })
          .fill(step.text);
      }

      return CONTROL_ROLES.map(role => page.getByRole(role, { name: step }))
        .reduce((controls, roleControls) => controls.or(roleControls))
        .first()
        .click();
    },

    /** Resolves with whether the view had more content below. A view behind a sheet does not count. */
    scrollToEnd: () =>
      page.evaluate(() => {
        const elements = document.elementsFromPoint(
          innerWidth / 2,
          innerHeight * 0.6,
        );
        const scrollView = elements.find(
          element =>
            element.contains(elements[0]) &&
            getComputedStyle(element).overflowY === 'auto',
        );

        if (!scrollView) {
          return false;
        }

        const initialOffset = scrollView.scrollTop;
        scrollView.scrollTop = scrollView.scrollHeight;

        return scrollView.scrollTop > initialOffset;
      }),

    waitUntilVideosPlay: () =>
      page.waitForFunction(() =>
        [...document.querySelectorAll('video')].every(
          video => video.readyState >= video.HAVE_CURRENT_DATA,
        ),
      ),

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

export type AppDriver = ReturnType<typeof createAppDriver>;
