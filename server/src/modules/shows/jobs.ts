import { addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { JobPayloads } from '../../jobs/jobTypes.ts';
import { createNotification } from '../notifications/service.ts';
import { HOST_GRACE_MINUTES, terminateShow } from './lifecycle.ts';
import { lockExpiredShows, updateShowExpiry } from './lifecycleQueries.ts';
import { selectFollowerIds, selectLiveShows, selectShow } from './queries.ts';

declare module '../../jobs/jobTypes.ts' {
  interface JobPayloads {
    notify_show_followers: { showId: string; afterFollowerId?: string };
    stop_show_stream: { showId: string };
  }
}

const FOLLOWER_BATCH_SIZE = 200;

/** Notifies one batch, and enqueues the next, so a popular host holds up no other job. */
export async function notifyShowFollowers(
  context: Context,
  { showId, afterFollowerId = '0' }: JobPayloads['notify_show_followers'],
): Promise<void> {
  await withTransaction(context.pool, async transaction => {
    const show = await selectShow(transaction, showId);

    if (show?.status !== 'live') {
      return;
    }

    const followers = await selectFollowerIds(transaction, show.hostId, {
      afterId: afterFollowerId,
      limit: FOLLOWER_BATCH_SIZE,
    });

    for (const { followerId } of followers) {
      await createNotification(context, transaction, {
        userId: followerId,
        type: 'show_started',
        title: 'A seller you follow is live',
        body: show.title,
        path: `/shows/${showId}`,
        listingPhoto: show.coverPhoto ?? undefined,
        topic: 'shows',
        shouldEmail: false,
      });
    }

    if (followers.length === FOLLOWER_BATCH_SIZE) {
      await enqueueJob(transaction, 'notify_show_followers', {
        showId,
        afterFollowerId: followers.at(-1)?.followerId,
      });
    }
  });
}

/** Refusing the stream key does not stop a publisher that is already connected. */
export async function stopShowStream(
  context: Context,
  { showId }: JobPayloads['stop_show_stream'],
): Promise<void> {
  await context.streamProvider?.stopStream(showId);
}

async function extendPublishingShows(context: Context): Promise<void> {
  const showIds = (await selectLiveShows(context.pool)).map(show => show.id);

  if (context.streamProvider && showIds.length > 0) {
    await updateShowExpiry(
      context.pool,
      await context.streamProvider.filterPublishingShows(showIds),
      addMinutes(context.clock.now(), HOST_GRACE_MINUTES),
    );
  }
}

/** Ends the shows that never started, and those whose host's grace period is over. */
export async function endExpiredShows(context: Context): Promise<void> {
  const now = context.clock.now();

  // An unreachable media server carries no video, so its shows expire too.
  await extendPublishingShows(context).catch((error: unknown) => {
    context.logger.error(error, 'reading the publishing shows failed');
  });

  await withTransaction(context.pool, async transaction => {
    for (const show of await lockExpiredShows(transaction, now)) {
      await terminateShow(context, transaction, show.id, 'timeout');
    }
  });
}
