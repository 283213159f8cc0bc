import { beforeAll, expect, test } from 'vitest';
import { loadDevConfig } from '../../dev/devConfig.ts';
import { createMediaStorage } from '../../src/providers/createMediaStorage.ts';
import { testMediaStorage } from '../providers/mediaStorageContract.ts';
import { useSeaweedFs } from './seaweedFs.ts';

const environment = useSeaweedFs();
let storage;

beforeAll(async () => {
  storage = await createMediaStorage(loadDevConfig(environment));
});

testMediaStorage(() => storage);

test('a wrong secret is an error, and not a missing file', async () => {
  const misconfiguredStorage = await createMediaStorage(
    loadDevConfig({ ...environment, S3_SECRET_ACCESS_KEY: 'wrong' }),
  );

  await expect(
    misconfiguredStorage.readFile('listing/1/card.webp'),
  ).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });
});
