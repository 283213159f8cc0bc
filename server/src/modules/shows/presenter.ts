import type { Context } from '../../context.ts';
import { toItem } from '../items/presenter.ts';
import { selectItems } from '../items/queries.ts';
import { toPhoto } from '../media/urls.ts';
import type { User } from '../users/schemas.ts';
import { getUser } from '../users/service.ts';
import type { ShowMessageRow } from './chatQueries.ts';
import type { ShowRow } from './queries.ts';
import type { LiveShow, ShowMessage, ShowPreview } from './schemas.ts';
import { isViewerExcluded } from './viewerQueries.ts';

export function toShowPreview(
  context: Context,
  row: ShowRow,
  host: User,
): ShowPreview {
  return {
    ...row,
    host,
    coverPhoto: row.coverPhoto && toPhoto(context, 'listing', row.coverPhoto),
  };
}

/** Returns the items in the host's order, without those removed from sale. */
export async function loadShowItems(
  context: Context,
  show: ShowRow,
): Promise<Pick<LiveShow, 'items' | 'pinnedItemIds'>> {
  const rows = await selectItems(context.pool, show.itemIds);
  const rowsById = new Map(
    rows.filter(row => row.status !== 'removed').map(row => [row.id, row]),
  );

  return {
    items: show.itemIds
      .flatMap(itemId => rowsById.get(itemId) ?? [])
      .map(row => toItem(context, row)),
    pinnedItemIds: show.pinnedItemIds.filter(itemId => rowsById.has(itemId)),
  };
}

export async function loadLiveShow(
  context: Context,
  row: ShowRow,
  viewerId: string | undefined,
): Promise<LiveShow> {
  return {
    ...toShowPreview(context, row, await getUser(context, row.hostId)),
    ...(await loadShowItems(context, row)),
    playbackUrl: context.streamProvider?.getPlaybackUrl(row.id) ?? '',
    shareSlug: row.shareSlug,
    shareUrl: `${context.config.PUBLIC_URL}/share/${row.shareSlug}`,
    endedAt: row.endedAt,
    endReason: row.endReason,
    isViewerExcluded: await isViewerExcluded(context.pool, row, viewerId),
  };
}

export function toShowMessage(row: ShowMessageRow, sender: User): ShowMessage {
  const { id, showId, text, createdAt } = row;
  return { id, showId, sender, text, createdAt };
}
