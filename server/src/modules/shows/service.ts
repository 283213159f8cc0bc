import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { publishAfterCommit } from '../../realtime/events.ts';
import { loadUsers } from '../users/service.ts';
import { assertNotEnded, requireHostedShow, requireShow } from './access.ts';
import { updatePinnedItems } from './lifecycleQueries.ts';
import { loadLiveShow, toShowPreview } from './presenter.ts';
import {
  lockShow,
  selectShow,
  selectShowBySlug,
  selectShowPage,
  selectShowSummary,
} from './queries.ts';
import type {
  LiveShow,
  ShowListQuery,
  ShowPreview,
  ShowSummary,
} from './schemas.ts';

export async function getShow(
  context: Context,
  showId: string,
  viewerId: string | undefined,
): Promise<LiveShow> {
  const show = requireShow(await selectShow(context.pool, showId));
  return loadLiveShow(context, show, viewerId);
}

export async function findShowBySlug(
  context: Context,
  shareSlug: string,
  viewerId: string | undefined,
): Promise<LiveShow | undefined> {
  const show = await selectShowBySlug(context.pool, shareSlug);
  return show && loadLiveShow(context, show, viewerId);
}

export async function getShowBySlug(
  context: Context,
  shareSlug: string,
  viewerId: string | undefined,
): Promise<LiveShow> {
  const show = requireShow(await selectShowBySlug(context.pool, shareSlug));
  return loadLiveShow(context, show, viewerId);
}

export async function listShows(
  context: Context,
  viewerId: string | undefined,
  query: ShowListQuery,
): Promise<Page<ShowPreview>> {
  const rows = await selectShowPage(context.pool, viewerId, query);
  const getHost = await loadUsers(
    context,
    rows.map(row => row.hostId),
  );

  return createPage(rows, query, row =>
    toShowPreview(context, row, getHost(row.hostId)),
  );
}

export async function getShowSummary(
  context: Context,
  hostId: string,
  showId: string,
): Promise<ShowSummary> {
  requireHostedShow(await selectShow(context.pool, showId), hostId);
  return selectShowSummary(context.pool, showId, context.clock.now());
}

/** Pinning puts the item first, also when it is already pinned. */
export async function setItemPinned(
  context: Context,
  hostId: string,
  { id: showId, itemId }: { id: string; itemId: string },
  isPinned: boolean,
): Promise<LiveShow> {
  await withTransaction(context.pool, async transaction => {
    const show = requireHostedShow(await lockShow(transaction, showId), hostId);
    assertNotEnded(show);

    if (!show.itemIds.includes(itemId)) {
      throw createNotFoundError('item');
    }

    const otherItemIds = show.pinnedItemIds.filter(id => id !== itemId);
    await updatePinnedItems(
      transaction,
      showId,
      isPinned ? [itemId, ...otherItemIds] : otherItemIds,
    );
    publishAfterCommit(context, transaction, 'show_pins_changed', { showId });
  });

  return getShow(context, showId, hostId);
}
