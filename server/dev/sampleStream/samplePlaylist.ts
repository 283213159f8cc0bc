export const SEGMENT_COUNT = 8;
/** As in mediamtx.yml, which the players are tuned for. */
export const SEGMENT_SECONDS = 1;

const WINDOW_SEGMENT_COUNT = 6;

/** Returns the live HLS playlist of a stream that has looped the sample since 1970. */
export function createSamplePlaylist(nowMs: number): string {
  const firstSequence =
    Math.floor(nowMs / 1000 / SEGMENT_SECONDS) - WINDOW_SEGMENT_COUNT;
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstSequence / SEGMENT_COUNT)}`,
  ];

  for (let offset = 0; offset < WINDOW_SEGMENT_COUNT; offset += 1) {
    const segmentIndex = (firstSequence + offset) % SEGMENT_COUNT;

    // The timestamps restart with each loop.
    if (segmentIndex === 0 && offset > 0) {
      lines.push('#EXT-X-DISCONTINUITY');
    }

    lines.push(`#EXTINF:${SEGMENT_SECONDS},`, `segments/${segmentIndex}.m2ts`);
  }

  return `${lines.join('\n')}\n`;
}
