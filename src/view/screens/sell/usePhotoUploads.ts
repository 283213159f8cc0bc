import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { toApiError } from '../../../shared/api/apiError';
import { uploadPhoto } from '../../../shared/api/uploadPhoto';
import { useAppDispatch } from '../../../shared/redux/hooks';
import type { ListingPhoto } from '../../../shared/utils/listingValues';
import { type ListingForm, setListingValue } from './listingForm';

export interface UploadState {
  progress: number;
  error?: string;
}

export interface PhotoUploads {
  statesById: Record<string, UploadState | undefined>;
  retryUpload(photo: ListingPhoto): void;
  /** Calls `send` with every photo's URL, and once more with fresh uploads if one has expired. */
  sendWithPhotoUrls<Result>(
    send: (photoUrls: string[]) => Promise<Result>,
  ): Promise<Result>;
}

/** Uploads each photo of the form in the background as soon as it is added. */
export function usePhotoUploads(form: ListingForm): PhotoUploads {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const photos = useWatch({ control: form.control, name: 'photos' });
  const [statesById, setStatesById] = useState<PhotoUploads['statesById']>({});
  const runningUploads = useRef(new Map<string, Promise<string>>()).current;

  function setUploadState(
    photoId: string,
    state: UploadState | undefined,
  ): void {
    setStatesById(states => ({ ...states, [photoId]: state }));
  }

  async function runUpload(photoId: string, fileName: string): Promise<string> {
    const onProgress = (progress: number): void =>
      setUploadState(photoId, { progress });
    onProgress(0);

    try {
      const url = await dispatch(
        uploadPhoto({ fileName, purpose: 'listing', onProgress }),
      );
      const currentPhotos = form.getValues('photos');
      setListingValue(
        form,
        'photos',
        currentPhotos.map(photo =>
          photo.id === photoId ? { ...photo, url } : photo,
        ),
      );
      setUploadState(photoId, undefined);
      return url;
    } catch (error) {
      setUploadState(photoId, {
        progress: 0,
        error: toApiError(error).message,
      });
      throw error;
    } finally {
      runningUploads.delete(photoId);
    }
  }

  async function getPhotoUrl({
    id,
    fileName = '',
    url,
  }: ListingPhoto): Promise<string> {
    if (url) {
      return url;
    }

    const upload = runningUploads.get(id) ?? runUpload(id, fileName);
    runningUploads.set(id, upload);
    return upload;
  }

  function startUpload(photo: ListingPhoto): void {
    // A failure shows on the photo's tile, through `statesById`.
    void Promise.allSettled([getPhotoUrl(photo)]);
  }

  const startNewUploads = useEffectEvent(() => {
    photos.filter(photo => !statesById[photo.id]).forEach(startUpload);
  });

  useEffect(() => {
    if (isOnline) {
      startNewUploads();
    }
  }, [photos, isOnline]);

  return {
    statesById,
    retryUpload: startUpload,

    async sendWithPhotoUrls(send) {
      const currentPhotos = form.getValues('photos');

      try {
        return await send(await Promise.all(currentPhotos.map(getPhotoUrl)));
      } catch (error) {
        if (toApiError(error).code !== 'photo_not_found') {
          throw error;
        }

        const expiredPhotos = currentPhotos.map(photo =>
          photo.fileName ? { ...photo, url: undefined } : photo,
        );
        return send(await Promise.all(expiredPhotos.map(getPhotoUrl)));
      }
    },
  };
}
