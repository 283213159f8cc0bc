import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import {
  ChipRow,
  Field,
  type MenuAction,
  MenuSheet,
  useSheet,
} from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import type { ListingPhoto } from '../../../shared/utils/listingValues';
import { usePhotoSource } from '../../elements/usePhotoSource';
import { AddPhotosTile } from './AddPhotosTile';
import type { ListingForm } from './listingForm';
import { PhotoTile } from './PhotoTile';
import type { PhotoUploads } from './usePhotoUploads';

interface PhotosFieldProps {
  form: ListingForm;
  uploads: PhotoUploads;
  maxCount: number;
}

export function PhotosField({
  form,
  uploads,
  maxCount,
}: PhotosFieldProps): ReactElement {
  const { photoStorage } = useServices();
  const menu = useSheet();
  const [menuIndex, setMenuIndex] = useState(0);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'photos',
    rules: { required: 'Add at least one photo.' },
  });
  const photos = field.value;
  const menuPhoto = photos[menuIndex];
  const uploadError = photos
    .map(photo => uploads.statesById[photo.id]?.error)
    .find(Boolean);

  const photoSource = usePhotoSource({
    maxCount: maxCount - photos.length,
    onPhotosSaved: fileNames =>
      field.onChange([
        ...form.getValues('photos'),
        ...fileNames.map(fileName => ({ id: fileName, fileName })),
      ]),
  });

  function getMenuActions(photo: ListingPhoto): MenuAction[] {
    const otherPhotos = photos.filter(({ id }) => id !== photo.id);

    function movePhoto(index: number): void {
      field.onChange([
        ...otherPhotos.slice(0, index),
        photo,
        ...otherPhotos.slice(index),
      ]);
    }

    async function removePhoto(): Promise<void> {
      field.onChange(otherPhotos);

      if (photo.fileName) {
        await photoStorage.deletePhoto(photo.fileName);
      }
    }

    return [
      uploads.statesById[photo.id]?.error !== undefined && {
        title: 'Retry the upload',
        icon: RotateCw,
        onPress: () => uploads.retryUpload(photo),
      },
      menuIndex > 0 && {
        title: 'Make it the cover',
        icon: Star,
        onPress: () => movePhoto(0),
      },
      menuIndex > 1 && {
        title: 'Move left',
        icon: ArrowLeft,
        onPress: () => movePhoto(menuIndex - 1),
      },
      menuIndex < photos.length - 1 && {
        title: 'Move right',
        icon: ArrowRight,
        onPress: () => movePhoto(menuIndex + 1),
      },
      {
        title: 'Remove',
        icon: Trash,
        isDestructive: true,
        onPress: removePhoto,
      },
    ].filter(action => action !== false);
  }

  const addButton = (
    <AddPhotosTile
      photoCount={photos.length}
      maxCount={maxCount}
      onPress={photoSource.open}
    />
  );

  return (
    <Field
      error={fieldState.error?.message ?? uploadError}
      hint={photos.length > 1 ? 'Tap a photo to move or remove it.' : undefined}
    >
      {photos.length === 0 ? (
        addButton
      ) : (
        <ChipRow>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              index={index}
              upload={uploads.statesById[photo.id]}
              onPress={() => {
                setMenuIndex(index);
                menu.open();
              }}
            />
          ))}
          {photos.length < maxCount && addButton}
        </ChipRow>
      )}
      {photoSource.sheet}
      <MenuSheet
        {...menu}
        title={`Photo ${menuIndex + 1}`}
        actions={menuPhoto ? getMenuActions(menuPhoto) : []}
      />
    </Field>
  );
}
