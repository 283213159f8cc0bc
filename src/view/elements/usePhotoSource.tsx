import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  ListRow,
  Notice,
  Sheet,
  showToast,
  useSheet,
} from '../../design-system';
import type { PhotoPickerResult } from '../../services/PhotoPicker';
import { useServices } from '../../services/ServicesContext';

interface PhotoSourceOptions {
  maxCount: number;
  /** Receives the names of the photos, already copied into `PhotoStorage`. */
  onPhotosSaved(fileNames: string[]): void;
}

/** Render `sheet`, and call `open` to offer the camera and the gallery. */
export function usePhotoSource({
  maxCount,
  onPhotosSaved,
}: PhotoSourceOptions): {
  open(): void;
  sheet: ReactElement;
} {
  const { photoPicker, photoStorage, permissions } = useServices();
  const sheetState = useSheet();
  const [cameraFailure, setCameraFailure] = useState<
    'denied' | 'unavailable'
  >();

  async function savePhotos(result: PhotoPickerResult): Promise<void> {
    if (result.status === 'picked') {
      sheetState.onClose();
      // Some Android galleries ignore the selection limit.
      const photos = result.photos.slice(0, maxCount);
      onPhotosSaved(
        await Promise.all(photos.map(photo => photoStorage.savePhoto(photo))),
      );
    }
  }

  async function takePhoto(): Promise<void> {
    const result = await photoPicker.takePhoto();

    if (result.status === 'denied' || result.status === 'unavailable') {
      setCameraFailure(result.status);
    }

    await savePhotos(result);
  }

  function reportFailure(): void {
    showToast("We couldn't open that photo. Please try another.");
  }

  const sheet = (
    <Sheet
      {...sheetState}
      title={maxCount === 1 ? 'Add a photo' : 'Add photos'}
    >
      {cameraFailure && (
        <Notice
          tone="warning"
          message={
            cameraFailure === 'denied'
              ? "Rehang isn't allowed to use your camera. Choose from your gallery instead."
              : "The camera isn't available. Choose from your gallery instead."
          }
        />
      )}
      <View>
        {!cameraFailure && (
          <ListRow
            icon={Camera}
            title="Take a photo"
            onPress={() => takePhoto().catch(reportFailure)}
          />
        )}
        <ListRow
          icon={Images}
          title="Choose from gallery"
          onPress={() =>
            photoPicker
              .pickPhotos(maxCount)
              .then(savePhotos)
              .catch(reportFailure)
          }
        />
      </View>
      {cameraFailure === 'denied' && (
        <Button
          label="Allow the camera in Settings"
          variant="plain"
          onPress={permissions.openSettings}
        />
      )}
    </Sheet>
  );

  return {
    sheet,
    open() {
      setCameraFailure(undefined);
      sheetState.open();
    },
  };
}
