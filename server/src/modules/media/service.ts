import { randomBytes } from 'node:crypto';
import { subDays } from 'date-fns';
import type { Context } from '../../context.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { ApiError } from '../../http/errors.ts';
import { processPhoto } from './photoProcessing.ts';
import {
  deleteUnattachedPhotos,
  insertPhoto,
  markPhotosAttached,
} from './queries.ts';
import type { Photo, PhotoPurpose, StoredPhoto } from './schemas.ts';
import { parsePhotoId, toPhoto } from './urls.ts';

const UNATTACHED_RETENTION_DAYS = 7;

/** `path` names the uploaded file, which the caller deletes. */
export async function uploadPhoto(
  context: Context,
  ownerId: string,
  purpose: PhotoPurpose,
  path: string,
): Promise<Photo> {
  const { blurhash, files } = await processPhoto(path);
  const id = randomBytes(16).toString('hex');

  // The row comes first, so that deleteExpiredUploads finds the files of an interrupted upload.
  await insertPhoto(
    context.pool,
    { id, ownerId, purpose, blurhash },
    context.clock.now(),
  );
  await Promise.all(
    files.map(file =>
      context.mediaStorage.writeFile(
        `${purpose}/${id}/${file.fileName}`,
        file.content,
      ),
    ),
  );

  return toPhoto(context, purpose, { id, blurhash });
}

/** Resolves the owner's upload URLs, in order, and exempts the photos from expiry. */
export async function attachPhotos(
  transaction: Transaction,
  ownerId: string,
  purpose: PhotoPurpose,
  urls: string[],
): Promise<StoredPhoto[]> {
  const photoIds = urls.map(url => parsePhotoId(url) ?? '');
  const photos = await markPhotosAttached(
    transaction,
    ownerId,
    purpose,
    photoIds,
  );

  return photoIds.map(photoId => {
    const photo = photos.find(({ id }) => id === photoId);

    if (!photo) {
      const message =
        'One of your photos is no longer uploaded. Please add it again.';
      throw new ApiError(400, 'photo_not_found', message);
    }

    return photo;
  });
}

export async function deleteExpiredUploads(context: Context): Promise<void> {
  const createdBefore = subDays(context.clock.now(), UNATTACHED_RETENTION_DAYS);

  // A storage failure rolls the rows back, so the next run retries their files.
  await withTransaction(context.pool, async transaction => {
    const photos = await deleteUnattachedPhotos(transaction, createdBefore);

    await Promise.all(
      photos.map(({ id, purpose }) =>
        context.mediaStorage.deleteDirectory(`${purpose}/${id}`),
      ),
    );
  });
}
