import { addDays, addMinutes, addYears, set } from 'date-fns';
import type { Page } from '../../src/http/pagination.ts';
import type { Item } from '../../src/modules/items/schemas.ts';
import { refreshViewerCounts } from '../../src/modules/shows/presence.ts';
import type { LiveShow } from '../../src/modules/shows/schemas.ts';
import { renewPresence } from '../../src/modules/shows/viewerQueries.ts';
import { type Member, unwrapResponse } from '../apiClient.ts';
import { payForItems } from '../orderSteps.ts';
import { getPaymentDetails } from './demoTraders.ts';
import { type SeedContext, setHoursAgo } from './seedContext.ts';
import { publishCopy } from './seedOrders.ts';

/** The listing that the sample stream shows. Its seller hosts the live show. */
export const FEATURED_ITEM_INDEX = 4;

const SHOW_ITEM_COUNT = 6;
const SOLD_ITEM_COUNT = 1;

async function listShowItems(host: Member): Promise<Item[]> {
  const { items } = await unwrapResponse(
    host.get<Page<Item>>(`/users/${host.id}/items`),
  );

  return items
    .filter(item => item.status === 'active')
    .slice(0, SHOW_ITEM_COUNT);
}

async function createShow(
  host: Member,
  title: string,
  { items, scheduledAt }: { items?: Item[]; scheduledAt?: Date } = {},
): Promise<LiveShow> {
  const showItems = items ?? (await listShowItems(host));

  return unwrapResponse(
    host.post<LiveShow>('/shows', {
      title,
      itemIds: showItems.map(item => item.id),
      scheduledAt,
      isAdultConfirmed: true,
    }),
  );
}

/** The demo audience has no sockets, so its presence lasts until `presentUntil`. */
async function addAudience(
  { context, members }: SeedContext,
  showId: string,
  host: Member,
  presentUntil: Date,
): Promise<void> {
  const viewerIds = Object.values(members)
    .filter(member => member !== host && member !== members.sam_mod)
    .map(member => member.id);

  await renewPresence(context.pool, showId, viewerIds, presentUntil);
  await refreshViewerCounts(context);
}

export async function seedEndedShow(seed: SeedContext): Promise<void> {
  const { maya_k: host, hana_m: viewer } = seed.members;

  setHoursAgo(seed, 0.7);
  const listings = await listShowItems(host);
  const soldItems = await Promise.all(
    listings.slice(0, SOLD_ITEM_COUNT).map(item => publishCopy(host, item)),
  );
  const { id } = await createShow(host, 'Summer favourites, one by one', {
    items: [...soldItems, ...listings.slice(SOLD_ITEM_COUNT)],
  });
  await unwrapResponse(host.post(`/shows/${id}/start`));
  await unwrapResponse(
    viewer.post(`/shows/${id}/messages`, { text: 'So pretty!' }),
  );
  await addAudience(seed, id, host, addMinutes(seed.context.clock.now(), 1));

  setHoursAgo(seed, 0.5);
  await payForItems(
    viewer,
    soldItems.map(item => item.id),
    await getPaymentDetails(viewer),
  );

  setHoursAgo(seed, 0.25);
  await unwrapResponse(host.post(`/shows/${id}/end`));
}

async function seedLiveShow(seed: SeedContext): Promise<void> {
  const { context, members, items } = seed;
  const host =
    Object.values(members).find(
      member => member.id === items[FEATURED_ITEM_INDEX]?.sellerId,
    ) ?? members.tomas;
  const { id } = await createShow(host, 'Sunday wardrobe clear-out');
  await unwrapResponse(host.post(`/shows/${id}/start`));

  const messages: [Member, string][] = [
    [members.hana_m, 'Evening! Love that one'],
    [members.rosie_rails, 'Is it true to size?'],
    [members.finlay, 'Can we see the back?'],
    [host, 'True to size, 48 cm pit to pit'],
  ];

  for (const [sender, text] of messages) {
    await unwrapResponse(sender.post(`/shows/${id}/messages`, { text }));
  }

  await addAudience(seed, id, host, addYears(context.clock.now(), 100));
}

export async function seedShows(seed: SeedContext): Promise<void> {
  const { context, members } = seed;
  const now = context.clock.now();
  const evening = set(now, { hours: 19, minutes: 30, seconds: 0 });

  await seedLiveShow(seed);
  await createShow(members.maya_k, 'Ten years of dresses', {
    scheduledAt: addDays(evening, 1),
  });
  await createShow(members.vintage_nell, 'Market finds: coats and knits', {
    scheduledAt: addDays(evening, 4),
  });
}
