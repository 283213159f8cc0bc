import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { MediaStorage } from '../../src/providers/MediaStorage.ts';

const CONTENT = Buffer.from([0, 255, 13, 10, 128]);

const createPrefix = () => `listing/${randomUUID()}`;

/** Defines the tests that every storage adapter must pass. */
export function testMediaStorage(getStorage: () => MediaStorage) {
  test('a file reads back byte for byte', async () => {
    const key = `${createPrefix()}/card.webp`;

    await getStorage().writeFile(key, CONTENT);

    expect(await getStorage().readFile(key)).toEqual(CONTENT);
  });

  test('a second write replaces the file', async () => {
    const key = `${createPrefix()}/label.pdf`;
    await getStorage().writeFile(key, Buffer.from('an earlier, longer file'));

    await getStorage().writeFile(key, CONTENT);

    expect(await getStorage().readFile(key)).toEqual(CONTENT);
  });

  test('a missing file reads as undefined', async () => {
    expect(
      await getStorage().readFile(`${createPrefix()}/card.webp`),
    ).toBeUndefined();
  });

  test('deleting a directory deletes all of its files', async () => {
    const storage = getStorage();
    const prefix = createPrefix();
    const keys = [`${prefix}/card.webp`, `${prefix}/zoom.webp`];
    await Promise.all(keys.map(key => storage.writeFile(key, CONTENT)));

    await storage.deleteDirectory(prefix);

    expect(await Promise.all(keys.map(key => storage.readFile(key)))).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('deleting a directory keeps one whose name starts the same', async () => {
    const prefix = createPrefix();
    const key = `${prefix}0/card.webp`;
    await getStorage().writeFile(key, CONTENT);

    await getStorage().deleteDirectory(prefix);

    expect(await getStorage().readFile(key)).toEqual(CONTENT);
  });

  test('deleting a missing directory succeeds', async () => {
    await expect(
      getStorage().deleteDirectory(createPrefix()),
    ).resolves.toBeUndefined();
  });
}
