import type { Config } from '../config.ts';
import { createDiskStorage } from './diskStorage.ts';
import type { MediaStorage } from './MediaStorage.ts';

export async function createMediaStorage(
  config: Config,
): Promise<MediaStorage> {
  const {
    MEDIA_DIRECTORY: directory,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = config;

  if (Boolean(directory) === Boolean(bucket)) {
    throw new Error('exactly one of MEDIA_DIRECTORY and S3_BUCKET must be set');
  }

  if (!bucket) {
    return createDiskStorage(directory);
  }

  if (!accessKeyId || !secretAccessKey) {
    throw new Error(
      'S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
    );
  }

  // A server that stores on disk does not spend memory on the SDK.
  const { createS3Storage } = await import('./s3Storage.ts');

  return createS3Storage({
    bucket,
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    credentials: { accessKeyId, secretAccessKey },
  });
}
