import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { encode } from 'blurhash';
import pLimit from 'p-limit';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { ApiError } from '../../http/errors.ts';

const MAX_MEGAPIXELS = 64;
/** A progressive, interlaced or WebP image is decoded whole, at up to 8 bytes a pixel. */
const MAX_BUFFERED_MEGAPIXELS = 25;
/** The first bytes of a JPEG, PNG or WebP. */
const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

interface Variant {
  fileName: string;
  width: number;
  height: number;
  quality: number;
  maxBytes?: number;
}

const VARIANTS: Variant[] = [
  {
    fileName: 'card.webp',
    width: 400,
    height: 540,
    quality: 62,
    maxBytes: 30_000,
  },
  { fileName: 'detail.webp', width: 1000, height: 1350, quality: 76 },
  { fileName: 'zoom.webp', width: 2000, height: 2000, quality: 78 },
];

const QUALITY_STEP = 12;
const MIN_QUALITY = 14;

/** Leaves half of libuv's four threads to file reads, DNS and password hashing. */
const limitProcessing = pLimit(2);

// No upload is read twice, so the cache would only hold memory and deleted files.
sharp.cache(false);
// With one thread a photo, uploads occupy two cores at most.
sharp.concurrency(1);

interface DecodedPhoto {
  data: Buffer;
  info: OutputInfo;
}

export interface ProcessedPhoto {
  blurhash: string;
  files: { fileName: string; content: Buffer }[];
}

function throwUnreadablePhoto(): never {
  const message =
    "We couldn't read that photo. Please choose a complete JPEG, PNG or WebP.";
  throw new ApiError(415, 'unsupported_photo', message);
}

/** Reads the header alone, so a refusal costs no decoding and waits in no queue. */
async function assertAcceptablePhoto(path: string): Promise<void> {
  // sharp would parse the whole of an SVG to read its size.
  const signature = await buffer(createReadStream(path, { end: 11 }));

  if (!ACCEPTED_SIGNATURE.test(signature.toString('latin1'))) {
    throwUnreadablePhoto();
  }

  const { format, isProgressive, width, height } = await sharp(path, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwUnreadablePhoto);
  const maxMegapixels =
    isProgressive || format === 'webp'
      ? MAX_BUFFERED_MEGAPIXELS
      : MAX_MEGAPIXELS;

  if (width * height > maxMegapixels * 1e6) {
    const message = `That photo is too big. The limit is ${maxMegapixels} megapixels.`;
    throw new ApiError(413, 'photo_too_large', message);
  }
}

/** Returns upright sRGB pixels, no larger than the largest variant and without metadata. */
function decodePhoto(path: string): Promise<DecodedPhoto> {
  return sharp(path, { failOn: 'truncated' })
    .autoOrient()
    .resize(2000, 2000, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadablePhoto);
}

/** Shares the pixels between pipelines, where sharp's `clone` would copy them. */
function createPipeline({ data, info }: DecodedPhoto): Sharp {
  return sharp(data, { raw: info });
}

async function createBlurhash(image: DecodedPhoto): Promise<string> {
  const [width, height] = [18, 24];
  const pixels = await createPipeline(image)
    .resize(width, height, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();

  return encode(new Uint8ClampedArray(pixels), width, height, 3, 4);
}

/** A busy pattern that exceeds `maxBytes` is encoded again at a lower quality. */
async function encodeVariant(
  image: DecodedPhoto,
  variant: Variant,
): Promise<Buffer> {
  const { width, height, quality, maxBytes = Infinity } = variant;
  const content = await createPipeline(image)
    .resize(width, height, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality, effort: 2 })
    .toBuffer();

  return content.length < maxBytes || quality <= MIN_QUALITY
    ? content
    : encodeVariant(image, { ...variant, quality: quality - QUALITY_STEP });
}

async function createVariants(path: string): Promise<ProcessedPhoto> {
  const image = await decodePhoto(path);
  const files: ProcessedPhoto['files'] = [];

  for (const variant of VARIANTS) {
    const content = await encodeVariant(image, variant);
    files.push({ fileName: variant.fileName, content });
  }

  return { blurhash: await createBlurhash(image), files };
}

export async function processPhoto(path: string): Promise<ProcessedPhoto> {
  await assertAcceptablePhoto(path);
  return limitProcessing(createVariants, path);
}
