import { openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

function closeNextSheetOnMount() {
  const observer = new MutationObserver(() => {
    const button = document.querySelector('[role=dialog] [aria-label=Close]');

    if (button) {
      observer.disconnect();
      button.click();
      window.isSheetCloseRequested = true;
    }
  });

  observer.observe(document.body, { childList: true, subtree: true });
}

test('a sheet that is closed before its opening animation is removed', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember('maya_k'));
  await openTab(page, 'Sell');
  await page.evaluate(closeNextSheetOnMount);

  await pressButton(page, 'Add photos');
  await page.waitForFunction(() => window.isSheetCloseRequested);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
