import { createHmac, hash, timingSafeEqual } from 'node:crypto';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import type { StreamProvider } from '../../providers/StreamProvider.ts';
import { assertLive, requireHostedShow } from './access.ts';
import { selectShow, type ShowRow } from './queries.ts';
import type { ShowIngest } from './schemas.ts';

export function assertStreamingConfigured(
  context: Context,
): asserts context is Context & { streamProvider: StreamProvider } {
  if (!context.streamProvider) {
    const message = "Live shows aren't available yet.";
    throw new ApiError(503, 'provider_not_configured', message);
  }
}

/** The key is derived, so no table holds it. It works only while its show is live. */
function deriveStreamKey(context: Context, show: ShowRow): string {
  return createHmac('sha256', context.config.URL_SIGNING_SECRET)
    .update(`stream_key:${show.id}:${show.shareSlug}`)
    .digest('base64url');
}

function isStreamKeyValid(
  context: Context,
  show: ShowRow,
  streamKey: string,
): boolean {
  // Hashing gives timingSafeEqual the equal lengths that it requires.
  return timingSafeEqual(
    hash('sha256', streamKey, 'buffer'),
    hash('sha256', deriveStreamKey(context, show), 'buffer'),
  );
}

export async function getShowIngest(
  context: Context,
  hostId: string,
  showId: string,
): Promise<ShowIngest> {
  assertStreamingConfigured(context);
  const show = requireHostedShow(
    await selectShow(context.pool, showId),
    hostId,
  );
  assertLive(show);

  return {
    url: context.streamProvider.getIngestUrl(showId),
    streamKey: deriveStreamKey(context, show),
  };
}

export async function authorizeStreamAccess(
  context: Context,
  body: unknown,
): Promise<void> {
  assertStreamingConfigured(context);
  const request = context.streamProvider.parseAccessRequest(body);
  const show = request && (await selectShow(context.pool, request.showId));
  const isAllowed =
    request &&
    show?.status === 'live' &&
    (request.role === 'relay' ||
      isStreamKeyValid(context, show, request.streamKey));

  if (!isAllowed) {
    throw new ApiError(401, 'stream_refused', "That stream isn't allowed.");
  }
}
