import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { postPhoto } from '../../../dev/apiClient.ts';
import { parsePhotoId } from '../../../src/modules/media/urls.ts';
import { createItem } from '../../support/items.ts';
import {
  createImage,
  createPhotoUrl,
  downloadMedia,
} from '../../support/photos.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function uploadContent(content, purpose = 'listing') {
  return postPhoto(await createUser(server), await content, purpose);
}

async function uploadAndReadVariants(image, purpose = 'listing') {
  const { body } = await uploadContent(image.toBuffer(), purpose);
  const directory = join(
    server.context.config.MEDIA_DIRECTORY,
    purpose,
    parsePhotoId(body.url),
  );
  const fileNames = await readdir(directory);

  return Promise.all(
    fileNames.map(async name => sharp(await readFile(join(directory, name)))),
  );
}

async function readFirstPixel(image) {
  return [...(await image.raw().toBuffer()).subarray(0, 3)];
}

describe('processing', () => {
  test('the card of a busy pattern is under 30 KB', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 20 };
    const image = sharp({
      create: {
        width: 400,
        height: 540,
        channels: 3,
        background: 'grey',
        noise,
      },
    });

    const [card] = await uploadAndReadVariants(image.jpeg({ quality: 95 }));

    expect((await card.metadata()).size).toBeLessThan(30_000);
  });

  test('EXIF orientation 6 is applied to every size', async () => {
    const image = createImage({ width: 40, height: 30 })
      .jpeg()
      .withMetadata({ orientation: 6 });

    const variants = await uploadAndReadVariants(image);

    expect(
      await Promise.all(variants.map(variant => variant.metadata())),
    ).toMatchObject(Array(3).fill({ width: 30, height: 40 }));
  });

  test.each(['listing', 'avatar', 'message', 'claim'])(
    'no stored copy of a %s photo keeps its GPS tags',
    async purpose => {
      const image = createImage()
        .jpeg()
        .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

      const variants = await uploadAndReadVariants(image, purpose);
      const metadata = await Promise.all(
        variants.map(variant => variant.metadata()),
      );

      expect(metadata.map(({ exif }) => exif)).toEqual([
        undefined,
        undefined,
        undefined,
      ]);
    },
  );

  test.each([
    [
      'transparent PNG',
      createImage({ background: '#00000000' }).png(),
      [255, 255, 255],
    ],
    [
      'CMYK JPEG',
      createImage({ background: '#b45040' })
        .withIccProfile('cmyk')
        .toColourspace('cmyk')
        .jpeg(),
      [180, 80, 64],
    ],
    ['WebP named .jpg', createImage().webp(), [204, 34, 0]],
  ])('a %s keeps its colours', async (_, image, expectedPixel) => {
    const [variant] = await uploadAndReadVariants(image);

    const pixel = await readFirstPixel(variant);
    const differences = pixel.map((channel, index) =>
      Math.abs(channel - expectedPixel[index]),
    );

    expect(Math.max(...differences)).toBeLessThan(16);
  });
});

describe('refusals', () => {
  const largeJpeg = createImage({ width: 800, height: 800 }).jpeg().toBuffer();

  test.each([
    ['HEIF', createImage().heif({ compression: 'av1' }).toBuffer()],
    [
      'SVG',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ],
    [
      'truncated',
      largeJpeg.then(content => content.subarray(0, content.length / 2)),
    ],
    ['text', Buffer.from('not a photo')],
  ])('a %s file is unsupported', async (_, content) => {
    expect(await uploadContent(content)).toMatchObject({
      status: 415,
      body: { code: 'unsupported_photo' },
    });
  });

  test('a file over 20 MB names the limit', async () => {
    const { body } = await uploadContent(Buffer.alloc(21 * 1024 * 1024));

    expect(body.message).toContain('20 MB');
  });

  test('a small file over 64 megapixels names the limit', async () => {
    const content = createImage({ width: 8100, height: 8100 }).png().toBuffer();

    expect((await uploadContent(content)).body.message).toContain(
      '64 megapixels',
    );
  });

  test('a progressive JPEG over 25 megapixels names the limit', async () => {
    const content = createImage({ width: 5100, height: 5000 })
      .jpeg({ progressive: true })
      .toBuffer();

    expect((await uploadContent(content)).body.message).toContain(
      '25 megapixels',
    );
  });
});

describe('access', () => {
  test('a listing photo is public', async () => {
    const url = await createPhotoUrl(await createUser(server));

    expect((await downloadMedia(server, url)).status).toBe(200);
  });

  test('a chat photo is served through its signed URL', async () => {
    const url = await createPhotoUrl(await createUser(server), 'message');

    expect((await downloadMedia(server, url)).status).toBe(200);
  });

  test('a chat photo is not served without the signature', async () => {
    const url = await createPhotoUrl(await createUser(server), 'message');

    expect((await downloadMedia(server, url.split('?')[0])).status).toBe(404);
  });

  test('a signed URL expires within 30 minutes', async () => {
    const url = await createPhotoUrl(await createUser(server), 'message');

    await server.advanceClock({ minutes: 30 });

    expect((await downloadMedia(server, url)).status).toBe(404);
  });
});

describe('expiry', () => {
  test('an unattached upload is deleted after 7 days', async () => {
    const url = await createPhotoUrl(await createUser(server));

    await server.advanceClock({ days: 7, minutes: 1 });

    expect((await downloadMedia(server, url)).status).toBe(404);
  });

  test('an attached upload is kept', async () => {
    const item = await createItem(await createUser(server));

    await server.advanceClock({ days: 8 });

    expect((await downloadMedia(server, item.photoUrls[0])).status).toBe(200);
  });
});
