// Regenerates segments/ with ffmpeg: npx tsx dev/sampleStream/renderSampleStream.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { renderIllustration } from '../illustrations/renderIllustration.ts';
import { DEMO_LISTINGS } from '../seed/catalogue/index.ts';
import { FEATURED_ITEM_INDEX } from '../seed/seedShows.ts';
import { SEGMENT_COUNT, SEGMENT_SECONDS } from './samplePlaylist.ts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('segments', import.meta.url));
const FRAME_RATE = 25;
const DURATION_SECONDS = SEGMENT_COUNT * SEGMENT_SECONDS;
const FRAME_COUNT = DURATION_SECONDS * FRAME_RATE;

/** One full period over the clip, so that the loop has no jump. */
const PHASE = `2*PI*on/${FRAME_COUNT}`;

/** A hand-held camera that moves in and out. Upscaling first avoids whole-pixel steps. */
const VIDEO_FILTER = [
  'scale=2880:3840',
  'crop=2160:3840',
  `zoompan=z='1.08-0.06*cos(${PHASE})':x='(iw-iw/zoom)*(0.5+0.3*sin(${PHASE}))':y='(ih-ih/zoom)*0.35':d=${FRAME_COUNT}:s=540x960:fps=${FRAME_RATE}`,
  'format=yuv420p',
].join(',');

const listing = DEMO_LISTINGS[FEATURED_ITEM_INDEX];

if (!listing) {
  throw new Error(`DEMO_LISTINGS has no index ${FEATURED_ITEM_INDEX}`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
execFileSync(
  'ffmpeg',
  [
    ['-y', '-loglevel', 'error'],
    ['-f', 'image2pipe', '-i', '-'],
    ['-vf', VIDEO_FILTER],
    ['-c:v', 'libx264', '-preset', 'slow', '-crf', '31', '-bf', '0'],
    ['-g', String(SEGMENT_SECONDS * FRAME_RATE), '-sc_threshold', '0'],
    ['-f', 'segment', '-segment_format', 'mpegts'],
    ['-segment_time', String(SEGMENT_SECONDS)],
    // A .ts file would be mistaken for TypeScript, but .m2ts selects Blu-ray packets.
    ['-segment_format_options', 'mpegts_m2ts_mode=0'],
    [`${OUTPUT_DIRECTORY}/%d.m2ts`],
  ].flat(),
  { input: await renderIllustration(listing.illustration, 'front') },
);
