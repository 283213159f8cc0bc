import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';

const FEED_INTERVAL_MS = 50;

function toMultipartBody(content: Buffer) {
  return Buffer.concat([
    Buffer.from(
      '--photo-boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n',
    ),
    content,
    Buffer.from('\r\n--photo-boundary--\r\n'),
  ]);
}

/** A 48-megapixel JPEG whose noise brings it close to the 20 MB limit. */
export async function createLargePhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const tile = await sharp({
    create: { width: 1000, height: 1000, channels: 3, noise },
  })
    .png()
    .toBuffer();
  const content = await sharp(tile)
    .extend({ right: 7000, bottom: 5000, extendWith: 'repeat' })
    .jpeg({ quality: 72, optimiseCoding: false })
    .toBuffer();

  return toMultipartBody(content);
}

/** A JPEG of a few hundred bytes whose header declares 3,600 megapixels. */
export async function createDecompressionBomb() {
  const content = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();
  const frameOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(60_000, frameOffset + 5);
  content.writeUInt16BE(60_000, frameOffset + 7);

  return toMultipartBody(content);
}

/** Unlike fetch, node:http sends `body` without copies, which would stall this client. */
export async function timeRequest(url: string, token: string, body?: Buffer) {
  const startMs = performance.now();
  const outgoing = request(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=photo-boundary',
    },
  });
  const [response] = await once(outgoing.end(body), 'response');
  await buffer(response);

  return {
    status: response.statusCode,
    durationMs: Math.round(performance.now() - startMs),
  };
}

/** Requests the feed, one request at a time, until `work` settles. */
export async function sampleFeed(url: string, token: string, work) {
  const samples = [];
  let isWorking = true;
  void Promise.allSettled([work]).then(() => (isWorking = false));

  while (isWorking) {
    samples.push(await timeRequest(`${url}/items`, token));
    await setTimeout(FEED_INTERVAL_MS);
  }

  const durations = samples
    .map(({ durationMs }) => durationMs)
    .sort((first, second) => first - second);

  return {
    statuses: [...new Set(samples.map(({ status }) => status))],
    medianMs: durations[Math.floor(durations.length * 0.5)],
    p95Ms: durations[Math.floor(durations.length * 0.95)],
    maximumMs: durations.at(-1),
  };
}

/** Linux only. */
export async function readPeakMemoryMegabytes(processId: number) {
  const status = await readFile(`/proc/${processId}/status`, 'utf8');
  return Math.round((/VmHWM:\s+(\d+)/.exec(status)[1] * 1024) / 1e6);
}
