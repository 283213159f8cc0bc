import { UPLOAD_TIMEOUT_MS } from '../../config';
import type { AppThunk, Environment } from '../redux/store';
import { type ApiError, isTransientError, toApiError } from './apiError';
import {
  api,
  type PhotoPurpose,
  type UploadPhotoApiResponse,
} from './generatedApi';

const RETRY_DELAYS_MS = [1000, 3000];

const MISSING_FILE_ERROR: ApiError = {
  status: 400,
  code: 'photo_missing',
  message: 'That photo is no longer on this phone. Please add it again.',
};

interface PhotoUpload {
  /** A file in `PhotoStorage`. */
  fileName: string;
  purpose: PhotoPurpose;
  onProgress?(fraction: number): void;
}

// The generated endpoint builds no multipart body.
const uploadApi = api.injectEndpoints({
  endpoints: build => ({
    uploadStoredPhoto: build.mutation<UploadPhotoApiResponse, PhotoUpload>({
      async queryFn(
        { fileName, purpose, onProgress },
        { extra },
        _,
        sendRequest,
      ) {
        const { photoStorage } = (extra as Environment).services;
        const body = await photoStorage
          .createUploadBody(fileName)
          .catch(() => undefined);

        if (!body) {
          return { error: MISSING_FILE_ERROR };
        }

        const { data, error } = await sendRequest({
          url: '/media',
          method: 'POST',
          params: { purpose },
          body,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: event => onProgress?.(event.progress ?? 0),
        });

        return error ? { error } : { data: data as UploadPhotoApiResponse };
      },
    }),
  }),
});

/** Resolves with the photo's URL. Retries a transient failure twice, then rejects with an `ApiError`. */
export function uploadPhoto(upload: PhotoUpload): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const { token } = getState().session;

    function sendPhoto(): Promise<string> {
      return dispatch(
        uploadApi.endpoints.uploadStoredPhoto.initiate(upload, {
          track: false,
        }),
      )
        .unwrap()
        .then(({ url }) => url);
    }

    for (let retryCount = 0; ; retryCount += 1) {
      try {
        return await sendPhoto();
      } catch (error) {
        const delayMs = RETRY_DELAYS_MS[retryCount];

        if (delayMs === undefined || !isTransientError(toApiError(error))) {
          throw error;
        }

        await new Promise<void>(resolve => setTimeout(resolve, delayMs));

        if (getState().session.token !== token) {
          throw error;
        }
      }
    }
  };
}
