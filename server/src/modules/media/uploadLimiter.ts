import { ApiError } from '../../http/errors.ts';

export const MAX_UPLOADS = 64;
/** More than a listing's ten photos, and too few for one account to exclude the others. */
export const MAX_UPLOADS_PER_USER = 16;

type UploadLimiter = <Result>(
  userId: string,
  runUpload: () => Promise<Result>,
) => Promise<Result>;

/** Bounds the uploads that one process is receiving, queueing or processing. */
export function createUploadLimiter(): UploadLimiter {
  const uploads = new Set<{ userId: string }>();

  return async (userId, runUpload) => {
    const ownUploads = [...uploads].filter(upload => upload.userId === userId);

    if (ownUploads.length >= MAX_UPLOADS_PER_USER) {
      const message = `You can upload ${MAX_UPLOADS_PER_USER} photos at a time. Please try again in a moment.`;
      throw new ApiError(429, 'too_many_uploads', message);
    }

    if (uploads.size >= MAX_UPLOADS) {
      const message = `We're already working on ${MAX_UPLOADS} photos. Please try again in a moment.`;
      throw new ApiError(503, 'upload_queue_full', message);
    }

    const upload = { userId };
    uploads.add(upload);

    try {
      return await runUpload();
    } finally {
      uploads.delete(upload);
    }
  };
}
