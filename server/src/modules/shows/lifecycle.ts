import { randomBytes } from 'node:crypto';
import { addDays, addHours, addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { publishAfterCommit } from '../../realtime/events.ts';
import { countAttempt } from '../auth/attemptLimits.ts';
import { selectItems } from '../items/queries.ts';
import { lockUser } from '../users/queries.ts';
import { assertNotEnded, requireHostedShow } from './access.ts';
import { insertShow, markShowEnded, markShowLive } from './lifecycleQueries.ts';
import { lockShow, selectOpenShowsOfHost } from './queries.ts';
import type { EndReason, LiveShow, ShowBody } from './schemas.ts';
import { getShow } from './service.ts';
import { assertStreamingConfigured } from './streams.ts';

/** How long a live show outlasts its host's video. */
export const HOST_GRACE_MINUTES = 2;

const LATE_START_HOURS = 2;
const MAX_SCHEDULE_DAYS = 30;
const MAX_SCHEDULED_SHOWS = 10;
/** Each start notifies every follower. */
const MAX_STARTS_PER_WINDOW = 10;

function parseScheduledAt(text: string | undefined, now: Date): Date | null {
  if (text === undefined) {
    return null;
  }

  const scheduledAt = new Date(text);

  if (scheduledAt > now && scheduledAt <= addDays(now, MAX_SCHEDULE_DAYS)) {
    return scheduledAt;
  }

  throw createFieldError(
    'scheduledAt',
    `Choose a time in the next ${MAX_SCHEDULE_DAYS} days.`,
  );
}

async function assertItemsOnSale(
  transaction: Transaction,
  hostId: string,
  itemIds: string[],
): Promise<void> {
  const items = (await selectItems(transaction, itemIds)).filter(
    item => item.sellerId === hostId && item.status === 'active',
  );

  if (items.length !== itemIds.length) {
    throw createFieldError(
      'itemIds',
      'Choose only your own items that are still on sale.',
    );
  }
}

async function assertCanSchedule(
  transaction: Transaction,
  hostId: string,
): Promise<void> {
  await lockUser(transaction, hostId);
  const scheduledShows = (
    await selectOpenShowsOfHost(transaction, hostId)
  ).filter(show => show.status === 'scheduled' && show.scheduledAt);

  if (scheduledShows.length >= MAX_SCHEDULED_SHOWS) {
    throw new ApiError(
      409,
      'limit_reached',
      `You can schedule up to ${MAX_SCHEDULED_SHOWS} shows. Cancel one first.`,
    );
  }
}

export async function createShow(
  context: Context,
  hostId: string,
  body: ShowBody,
): Promise<LiveShow> {
  if (!body.isAdultConfirmed) {
    throw createFieldError(
      'isAdultConfirmed',
      'You must be 18 or over to host a show.',
    );
  }

  assertStreamingConfigured(context);
  const now = context.clock.now();
  const scheduledAt = parseScheduledAt(body.scheduledAt, now);
  const newShow = {
    ...body,
    hostId,
    scheduledAt,
    shareSlug: randomBytes(6).toString('hex'),
    expiresAt: addHours(scheduledAt ?? now, LATE_START_HOURS),
  };

  const { id } = await withTransaction(context.pool, async transaction => {
    if (scheduledAt) {
      await assertCanSchedule(transaction, hostId);
    }

    await assertItemsOnSale(transaction, hostId, body.itemIds);
    return insertShow(transaction, newShow, now);
  });

  return getShow(context, id, hostId);
}

/** Starting a live show again changes nothing. */
export async function startShow(
  context: Context,
  hostId: string,
  showId: string,
): Promise<LiveShow> {
  assertStreamingConfigured(context);
  await countAttempt(context, `start_show:${hostId}`, MAX_STARTS_PER_WINDOW);

  await withTransaction(context.pool, async transaction => {
    // The user lock serialises the starts of two shows of one host.
    await lockUser(transaction, hostId);
    const show = requireHostedShow(await lockShow(transaction, showId), hostId);
    assertNotEnded(show);

    if (show.status === 'live') {
      return;
    }

    const openShows = await selectOpenShowsOfHost(transaction, hostId);

    if (openShows.some(({ status }) => status === 'live')) {
      const message = "You're already live. End that show first.";
      throw new ApiError(409, 'already_live', message);
    }

    const now = context.clock.now();
    const expiresAt = addMinutes(now, HOST_GRACE_MINUTES);
    await markShowLive(transaction, showId, now, expiresAt);
    await enqueueJob(transaction, 'notify_show_followers', { showId });
    publishAfterCommit(context, transaction, 'show_started', { showId });
  });

  return getShow(context, showId, hostId);
}

/** Ends a live or scheduled show and cuts its stream. An ended show is left as it is. */
export async function terminateShow(
  context: Context,
  transaction: Transaction,
  showId: string,
  reason: EndReason,
): Promise<void> {
  if (await markShowEnded(transaction, showId, reason, context.clock.now())) {
    await enqueueJob(transaction, 'stop_show_stream', { showId });
    publishAfterCommit(context, transaction, 'show_ended', { showId });
  }
}

/** For an account that is suspended or deleted. */
export async function terminateHostShows(
  context: Context,
  transaction: Transaction,
  hostId: string,
  reason: EndReason,
): Promise<void> {
  for (const show of await selectOpenShowsOfHost(transaction, hostId)) {
    await terminateShow(context, transaction, show.id, reason);
  }
}

export async function endShow(
  context: Context,
  hostId: string,
  showId: string,
): Promise<LiveShow> {
  await withTransaction(context.pool, async transaction => {
    requireHostedShow(await lockShow(transaction, showId), hostId);
    await terminateShow(context, transaction, showId, 'host');
  });

  return getShow(context, showId, hostId);
}
