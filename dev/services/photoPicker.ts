import type {
  PhotoPicker,
  PhotoPickerResult,
} from '../../src/services/PhotoPicker';
import { permissions } from './permissions';

function pickPhotos(maxCount: number): Promise<PhotoPickerResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png,image/webp';
  input.multiple = maxCount > 1;
  input.hidden = true;
  document.body.append(input);

  return new Promise(resolve => {
    input.addEventListener('change', () => {
      const photos = Array.from(input.files ?? [])
        .slice(0, maxCount)
        .map(file => ({ uri: URL.createObjectURL(file) }));

      input.remove();
      resolve(
        photos.length > 0
          ? { status: 'picked', photos }
          : { status: 'cancelled' },
      );
    });

    input.addEventListener('cancel', () => {
      input.remove();
      resolve({ status: 'cancelled' });
    });

    input.click();
  });
}

async function takePhoto(): Promise<PhotoPickerResult> {
  const status = await permissions.requestPermission('camera');
  return status === 'granted' ? pickPhotos(1) : { status: 'denied' };
}

export const photoPicker: PhotoPicker = { takePhoto, pickPhotos };
