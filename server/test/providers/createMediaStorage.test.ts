import { expect, test } from 'vitest';
import { loadDevConfig } from '../../dev/devConfig.ts';
import { createMediaStorage } from '../../src/providers/createMediaStorage.ts';

test.for([
  ['no storage', { MEDIA_DIRECTORY: '' }, 'exactly one'],
  ['both kinds of storage', { S3_BUCKET: 'media' }, 'exactly one'],
  [
    'a bucket without credentials',
    { MEDIA_DIRECTORY: '', S3_BUCKET: 'media' },
    'S3_ACCESS_KEY_ID',
  ],
])('a configuration with %s is refused', async ([, environment, message]) => {
  await expect(createMediaStorage(loadDevConfig(environment))).rejects.toThrow(
    message,
  );
});
