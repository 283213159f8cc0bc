import { createHmac, timingSafeEqual } from 'node:crypto';
import { getUnixTime } from 'date-fns';
import type { Context } from '../../context.ts';
import type {
  Photo,
  PhotoPurpose,
  SignatureQuery,
  StoredPhoto,
} from './schemas.ts';

/** A signed URL is constant for one period, so it can be cached, and lasts one more. */
const SIGNATURE_PERIOD_SECONDS = 15 * 60;

export function isPublicKey(key: string): boolean {
  return key.startsWith('listing/') || key.startsWith('avatar/');
}

function createSignature(
  context: Context,
  key: string,
  expires: number,
): string {
  return createHmac('sha256', context.config.URL_SIGNING_SECRET)
    .update(`${key}:${expires}`)
    .digest('hex');
}

/** `key` has the form `<directory>/<id>/<file name>`. A private key's URL is signed. */
export function createMediaUrl(context: Context, key: string): string {
  const url = `${context.config.PUBLIC_URL}/media/${key}`;

  if (isPublicKey(key)) {
    return url;
  }

  const period = Math.floor(
    getUnixTime(context.clock.now()) / SIGNATURE_PERIOD_SECONDS,
  );
  const expires = (period + 2) * SIGNATURE_PERIOD_SECONDS;

  return `${url}?expires=${expires}&signature=${createSignature(context, key, expires)}`;
}

export function hasValidSignature(
  context: Context,
  key: string,
  { expires = 0, signature = '' }: SignatureQuery,
): boolean {
  const expected = Buffer.from(createSignature(context, key, expires));
  const actual = Buffer.from(signature);

  return (
    expires > getUnixTime(context.clock.now()) &&
    actual.length === expected.length &&
    timingSafeEqual(actual, expected)
  );
}

export function toPhoto(
  context: Context,
  purpose: PhotoPurpose,
  { id, blurhash }: StoredPhoto,
): Photo {
  return {
    id,
    blurhash,
    cardUrl: createMediaUrl(context, `${purpose}/${id}/card.webp`),
    detailUrl: createMediaUrl(context, `${purpose}/${id}/detail.webp`),
    zoomUrl: createMediaUrl(context, `${purpose}/${id}/zoom.webp`),
  };
}

/** Ignores the host and the signature, so a URL in an old draft still resolves. */
export function parsePhotoId(url: string): string | undefined {
  return /\/media\/[a-z]+\/([a-f0-9]{32})\//.exec(url)?.[1];
}
