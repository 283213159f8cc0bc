import { addSeconds } from 'date-fns';
import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { IdSchema } from '../../http/schemas.ts';
import { defineFrameHandler } from '../../realtime/frames.ts';
import { sendFrame } from '../../realtime/socketHub.ts';
import { getJoinableShow } from './access.ts';
import { selectLiveShows } from './queries.ts';
import { renewPresence, updateViewerCount } from './viewerQueries.ts';

/** About twice the longest interval between two runs of a recurring job. */
const PRESENCE_SECONDS = 10;

const ShowFrameSchema = Type.Object({ showId: IdSchema });

/** `show.joined` tells the client that it can read the show without missing a change. */
export const joinShowHandler = defineFrameHandler(
  'show.join',
  ShowFrameSchema,
  async (context, connection, { showId }) => {
    await getJoinableShow(context.pool, showId, connection.session.userId);
    context.sockets.subscribe(connection, `show:${showId}`);
    sendFrame(connection, { type: 'show.joined', data: { showId } });
  },
);

export const leaveShowHandler = defineFrameHandler(
  'show.leave',
  ShowFrameSchema,
  (context, connection, { showId }) =>
    context.sockets.unsubscribe(connection, `show:${showId}`),
);

/**
 * Records this process's viewers, and sends them the count of all processes.
 * Counting on each join instead would send n² frames as n viewers arrive.
 */
export async function refreshViewerCounts(context: Context): Promise<void> {
  for (const { id: showId, hostId } of await selectLiveShows(context.pool)) {
    const now = context.clock.now();
    const viewerIds = context.sockets
      .getConnections(`show:${showId}`)
      .map(connection => connection.session.userId)
      .filter(userId => userId !== hostId);

    const presentUntil = addSeconds(now, PRESENCE_SECONDS);
    await renewPresence(context.pool, showId, viewerIds, presentUntil);

    const viewerCount = await updateViewerCount(context.pool, showId, now);
    context.sockets.broadcast(`show:${showId}`, {
      type: 'show.viewers',
      data: { showId, viewerCount },
    });
  }
}
