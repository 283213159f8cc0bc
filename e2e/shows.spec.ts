import {
  fillField,
  getVisibleText,
  pressButton,
  signIn,
} from './support/actions';
import { createItem } from './support/api';
import { expect, test } from './support/fixtures';
import { addPaymentDetails } from './support/orders';
import {
  expectPlaybackToAdvance,
  getReconnectingNotice,
  startShow,
} from './support/shows';

async function watchShow({ createMember, openApp }) {
  const host = await createMember('maya_k');
  const viewer = await createMember('jo_22');
  const show = await startShow(host, ['Leaf print sundress', 'Breton top']);
  const page = await openApp(viewer);
  await pressButton(page, /Sunday wardrobe/);
  await expectPlaybackToAdvance(page);

  return { host, viewer, show, page };
}

test('acceptance 12: a show resumes with its current pins after 10 seconds offline', async ({
  createMember,
  openApp,
}) => {
  const { host, show, page } = await watchShow({ createMember, openApp });

  await page.context().setOffline(true);
  await expect(getReconnectingNotice(page)).toBeVisible();
  await host.delete(`/shows/${show.id}/pins/${show.pinnedItemIds[0]}`);
  // The duration of the outage is the scenario.
  await page.waitForTimeout(10_000);
  await expect(getReconnectingNotice(page)).toBeVisible();
  await page.context().setOffline(false);

  await expectPlaybackToAdvance(page);
  await expect(page.getByText('Pinned · 1 of 1')).toBeVisible();
});

test('a show resumes after its stream stops while the phone stays online', async ({
  api,
  createMember,
  openApp,
}) => {
  const { show, page } = await watchShow({ createMember, openApp });

  await api.put(`/dev/streams/${show.id}`, { isInterrupted: true });
  await expect(getReconnectingNotice(page)).toBeVisible();
  await api.put(`/dev/streams/${show.id}`, { isInterrupted: false });

  await expectPlaybackToAdvance(page);
});

test('an item bought over the playing video turns Sold for another viewer', async ({
  createMember,
  openApp,
}) => {
  const { viewer, show, page } = await watchShow({ createMember, openApp });
  await addPaymentDetails(viewer);
  const otherPage = await openApp(
    await createMember('tomas'),
    `/shows/${show.id}`,
  );

  await pressButton(page, 'Buy Leaf print sundress');
  await expectPlaybackToAdvance(page);
  await pressButton(page, 'Pay £16.29');

  await expect(page.getByText("It's yours!")).toBeVisible();
  await expect(getVisibleText(otherPage, /^Sold$/)).toBeVisible();
});

test("the copied link opens the show's share page", async ({
  createMember,
  openApp,
}) => {
  const { show, page } = await watchShow({ createMember, openApp });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await pressButton(page, 'Share');
  await pressButton(page, 'Copy link');
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));

  await expect(page.getByRole('link', { name: 'Open in app' })).toHaveAttribute(
    'href',
    `rehang://share/${show.shareSlug}`,
  );
});

test('a shared link opens its show after signing in', async ({
  createMember,
  openApp,
}) => {
  const show = await startShow(await createMember('maya_k'));
  const viewer = await createMember('jo_22');
  const page = await openApp(undefined, `/share/${show.shareSlug}`);

  await signIn(page, viewer);

  await expectPlaybackToAdvance(page);
});

test("a seller goes live, reads a viewer's message and ends with a summary", async ({
  createMember,
  openApp,
}) => {
  const host = await createMember('maya_k');
  const viewer = await createMember('jo_22');
  await createItem(host);
  const page = await openApp(host, '/go-live');

  await fillField(page, 'Title', 'Summer dresses');
  await page.getByRole('checkbox', { name: 'Leaf print sundress' }).click();
  await page.getByRole('checkbox', { name: "I'm 18 or over" }).click();
  await pressButton(page, 'Set up camera');
  await pressButton(page, 'Go live now');
  await expect(page.getByText('LIVE · 0')).toBeVisible();

  const [show] = (await viewer.get('/shows')).items;
  await viewer.post(`/shows/${show.id}/messages`, { text: 'Is it lined?' });
  await expect(page.getByText('Is it lined?')).toBeVisible();

  await pressButton(page, 'End');
  await pressButton(page, 'End show');
  await expect(page.getByText('Your show has ended')).toBeVisible();
});
