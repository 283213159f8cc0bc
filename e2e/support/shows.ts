import { expect, type Page } from '@playwright/test';
import { createItem, type Member } from './api';

export async function createShow(
  host: Member,
  itemTitles = ['Leaf print sundress'],
) {
  const itemIds = [];

  for (const title of itemTitles) {
    itemIds.push((await createItem(host, { title })).id);
  }

  return host.post('/shows', {
    title: 'Sunday wardrobe clear-out',
    itemIds,
    isAdultConfirmed: true,
  });
}

export async function startShow(host: Member, itemTitles?: string[]) {
  const { id } = await createShow(host, itemTitles);
  return host.post(`/shows/${id}/start`);
}

export function getReconnectingNotice(page: Page) {
  return page.getByText('Reconnecting…');
}

/** Sums the ranges that have played, so a seek or a reload does not count as playback. */
function getPlayedSeconds(page: Page) {
  return page
    .locator('video')
    .evaluate(({ played }: HTMLVideoElement) =>
      Array.from(
        { length: played.length },
        (_, index) => played.end(index) - played.start(index),
      ).reduce((sum, seconds) => sum + seconds, 0),
    );
}

export async function expectPlaybackToAdvance(page: Page) {
  await expect(page.locator('video')).toBeAttached();
  await expect(page.getByText(/^(Joining|Reconnecting)…$/)).toBeHidden();

  let lowestSeconds = Infinity;

  await expect
    .poll(async () => {
      const playedSeconds = await getPlayedSeconds(page);
      lowestSeconds = Math.min(lowestSeconds, playedSeconds);
      return playedSeconds - lowestSeconds;
    })
    .toBeGreaterThan(1);
}
