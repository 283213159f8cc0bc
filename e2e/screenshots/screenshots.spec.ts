import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type Route } from '@playwright/test';
import { type Phone, test } from './fixtures';
import {
  interceptRequests,
  sendEmptyResponse,
  sendServerError,
} from './responses';
import { SCREENS } from './screens';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // A phone detaches the inactive tabs. The preview only hides them from screen readers.
    .exclude('[aria-hidden="true"]')
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

for (const [name, contentKind, user, path, ...controlNames] of SCREENS) {
  /** `handleRoute` answers the requests of the last step alone, so that the earlier steps work. */
  async function openScreen(
    phone: Phone,
    handleRoute?: (route: Route) => unknown,
  ) {
    const steps = [
      () => phone.launchApp(user, path),
      ...controlNames.map(controlName => () => phone.pressControl(controlName)),
    ];

    for (const runStep of steps.slice(0, -1)) {
      await runStep();
      await phone.waitUntilLoaded();
    }

    if (handleRoute) {
      await interceptRequests(phone.page, handleRoute);
    }

    await steps.at(-1)();
  }

  function saveScreenshot({ page }: Phone, state: string) {
    return page.screenshot({
      path: join(
        OUTPUT_DIRECTORY,
        test.info().project.name,
        state,
        `${name}.png`,
      ),
    });
  }

  // Two states share a test when the second follows from the first, which saves a launch.
  test(name, { tag: ['@loaded', '@offline'] }, async ({ phone }) => {
    await openScreen(phone);
    await phone.waitUntilLoaded();
    await saveScreenshot(phone, 'loaded');
    const violations = await findSeriousViolations(phone.page);

    await phone.page.context().setOffline(true);
    await phone.waitUntilRendered();
    await saveScreenshot(phone, 'offline');

    expect(violations).toEqual([]);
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

        await openScreen(phone, route =>
          release.then(() => sendServerError(route)),
        );
        await phone.waitUntilRendered();
        await saveScreenshot(phone, 'loading');

        releaseRequests();
        await phone.waitUntilLoaded();
        await saveScreenshot(phone, 'error');
      },
    );
  }

  if (contentKind === 'list') {
    test(`${name} without records`, { tag: '@empty' }, async ({ phone }) => {
      await openScreen(phone, sendEmptyResponse);
      await phone.waitUntilLoaded();
      await saveScreenshot(phone, 'empty');
    });
  }
}
