import { encode } from 'blurhash';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../http/errors.ts';

const MAX_MEGAPIXELS = 64;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

const VARIANTS = [
  { fileName: 'card.webp', width: 400, height: 540, quality: 62 },
  { fileName: 'detail.webp', width: 1000, height: 1350, quality: 76 },
  { fileName: 'zoom.webp', width: 2000, height: 2000, quality: 78 },
] as const;

export interface ProcessedPhoto {
  blurhash: string;
  files: { fileName: string; content: Buffer }[];
}

function throwUnreadablePhoto(): never {
  const message =
    "We couldn't read that photo. Please choose a complete JPEG, PNG or WebP.";
  throw new ApiError(415, 'unsupported_photo', message);
}

/** Returns upright sRGB pixels, no larger than the largest variant and without metadata. */
async function decodePhoto(content: Buffer): Promise<Sharp> {
  const { format, width, height } = await sharp(content, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwUnreadablePhoto);

  if (!ACCEPTED_FORMATS.includes(format)) {
    throwUnreadablePhoto();
  }

  if (width * height > MAX_MEGAPIXELS * 1e6) {
    const message = `That photo is too big. The limit is ${MAX_MEGAPIXELS} megapixels.`;
    throw new ApiError(413, 'photo_too_large', message);
  }

  const { data, info } = await sharp(content, { failOn: 'truncated' })
    .autoOrient()
    .resize(2000, 2000, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadablePhoto);

  return sharp(data, { raw: info });
}

async function createBlurhash(image: Sharp): Promise<string> {
  const [width, height] = [18, 24];
  const pixels = await image
    .clone()
    .resize(width, height, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();

  return encode(new Uint8ClampedArray(pixels), width, height, 3, 4);
}

export async function processPhoto(content: Buffer): Promise<ProcessedPhoto> {
  const image = await decodePhoto(content);
  const files: ProcessedPhoto['files'] = [];

  for (const { fileName, width, height, quality } of VARIANTS) {
    const variant = await image
      .clone()
      .resize(width, height, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality, effort: 2 })
      .toBuffer();

    files.push({ fileName, content: variant });
  }

  return { blurhash: await createBlurhash(image), files };
}
