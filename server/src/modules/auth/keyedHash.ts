import { createHmac } from 'node:crypto';
import type { Context } from '../../context.ts';

/** For guessable `text`, whose plain hash is reversed by trying every candidate. */
export function createKeyedHash(context: Context, text: string): Buffer {
  return createHmac('sha256', context.config.URL_SIGNING_SECRET)
    .update(text)
    .digest();
}
