import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickerResult } from '../PhotoPicker';
import { permissions } from './permissions';

const MAX_DIMENSION_PIXELS = 2048;

const photoOptions: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION_PIXELS,
  maxHeight: MAX_DIMENSION_PIXELS,
  // A quality below 1 makes both platforms re-encode HEIC as JPEG.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function parseResponse(
  response: ImagePickerResponse,
  maxCount: number,
): PhotoPickerResult {
  switch (response.errorCode) {
    case 'permission':
      return { status: 'denied' };
    case 'camera_unavailable':
      return { status: 'unavailable' };
    case 'others':
      throw new Error(
        `image picker failed: ${response.errorMessage ?? 'no errorMessage'}`,
      );
  }

  // Android's document picker, used on older phones, ignores selectionLimit.
  const photos = (response.assets ?? [])
    .flatMap(({ uri }) => (uri ? [{ uri }] : []))
    .slice(0, maxCount);

  return photos.length > 0
    ? { status: 'picked', photos }
    : { status: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
  async takePhoto(): Promise<PhotoPickerResult> {
    // launchCamera does not report a denial: iOS shows a black viewfinder and
    // Android returns the `others` error code.
    if ((await permissions.requestPermission('camera')) !== 'granted') {
      return { status: 'denied' };
    }

    return parseResponse(await launchCamera(photoOptions), 1);
  },

  async pickPhotos(maxCount: number): Promise<PhotoPickerResult> {
    const response = await launchImageLibrary({
      ...photoOptions,
      selectionLimit: maxCount,
    });

    return parseResponse(response, maxCount);
  },
};
