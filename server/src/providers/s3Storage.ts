import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { MediaStorage } from './MediaStorage.ts';

interface S3Options {
  bucket: string;
  region: string;
  /** Undefined selects Amazon S3. */
  endpoint: string | undefined;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createS3Storage({
  bucket,
  ...clientOptions
}: S3Options): MediaStorage {
  const client = new S3Client({
    ...clientOptions,
    // Self-hosted stores seldom have a host name for each bucket.
    forcePathStyle: clientOptions.endpoint !== undefined,
    requestHandler: { connectionTimeout: 3000, socketTimeout: 10_000 },
  });

  return {
    async writeFile(key, content) {
      await client.send(
        new PutObjectCommand({ Bucket: bucket, Key: key, Body: content }),
      );
    },

    async readFile(key) {
      try {
        const { Body } = await client.send(
          new GetObjectCommand({ Bucket: bucket, Key: key }),
        );

        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return undefined;
        }

        throw error;
      }
    },

    async deleteDirectory(prefix) {
      const pages = paginateListObjectsV2(
        { client },
        { Bucket: bucket, Prefix: `${prefix}/` },
      );

      // A directory has few files, and a batch delete reports failures without rejecting.
      for await (const { Contents = [] } of pages) {
        await Promise.all(
          Contents.map(({ Key }) =>
            client.send(new DeleteObjectCommand({ Bucket: bucket, Key })),
          ),
        );
      }
    },
  };
}
