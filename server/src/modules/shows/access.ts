import type { Database } from '../../database/query.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { selectShow, type ShowRow } from './queries.ts';
import { isViewerExcluded } from './viewerQueries.ts';

export function requireShow(show: ShowRow | undefined): ShowRow {
  if (!show) {
    throw createNotFoundError('show');
  }

  return show;
}

export function requireHostedShow(
  show: ShowRow | undefined,
  hostId: string,
): ShowRow {
  return requireShow(show?.hostId === hostId ? show : undefined);
}

/** Refuses a user whom the host removed, or who has a block with the host. */
export async function getJoinableShow(
  database: Database,
  showId: string,
  userId: string,
): Promise<ShowRow> {
  const show = requireShow(await selectShow(database, showId));

  if (await isViewerExcluded(database, show, userId)) {
    throw new ApiError(403, 'viewer_excluded', "You can't join this show.");
  }

  return show;
}

export function assertNotEnded(show: ShowRow): void {
  if (show.status === 'ended') {
    throw new ApiError(409, 'show_ended', 'This show has ended.');
  }
}

export function assertLive(show: ShowRow): void {
  assertNotEnded(show);

  if (show.status !== 'live') {
    throw new ApiError(409, 'show_not_live', "This show hasn't started yet.");
  }
}
