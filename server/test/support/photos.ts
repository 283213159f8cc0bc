import sharp from 'sharp';
import { type Member, postPhoto, unwrapResponse } from '../../dev/apiClient.ts';
import type { TestServer } from './testServer.ts';

export function createImage({
  width = 30,
  height = 40,
  background = '#cc2200',
} = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function createPhotoUrl(owner: Member, purpose = 'listing') {
  const content = await createImage().jpeg().toBuffer();
  return (await unwrapResponse(postPhoto(owner, content, purpose))).url;
}

/** Requests a media URL without a session token, as an image view does. */
export function downloadMedia(server: TestServer, url: string) {
  return server.guest.get(url.replace(server.context.config.PUBLIC_URL, ''));
}
