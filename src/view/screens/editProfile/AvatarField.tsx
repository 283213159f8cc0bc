import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import {
  Avatar,
  Button,
  Card,
  Notice,
  Row,
  SPACING,
  Text,
} from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import { getErrorMessage } from '../../../shared/api/apiError';
import type { Account } from '../../../shared/api/generatedApi';
import { uploadPhoto } from '../../../shared/api/uploadPhoto';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { usePhotoSource } from '../../elements/usePhotoSource';

interface AvatarFieldProps {
  control: Control<Pick<Account, 'avatarUrl' | 'bio'>>;
  username: string;
  isUploading: boolean;
  onUploadingChange(isUploading: boolean): void;
}

export function AvatarField({
  control,
  username,
  isUploading,
  onUploadingChange,
}: AvatarFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const { photoStorage } = useServices();
  const { field } = useController({ control, name: 'avatarUrl' });
  const [error, setError] = useState<string>();

  async function uploadAvatar(fileName: string): Promise<void> {
    setError(undefined);
    onUploadingChange(true);

    try {
      field.onChange(
        await dispatch(uploadPhoto({ fileName, purpose: 'avatar' })),
      );
    } catch (cause) {
      setError(getErrorMessage(cause));
    }

    onUploadingChange(false);
    await photoStorage.deletePhoto(fileName);
  }

  const photoSource = usePhotoSource({
    maxCount: 1,
    onPhotosSaved: fileNames => fileNames.forEach(uploadAvatar),
  });

  return (
    <>
      <Card style={{ alignItems: 'center', paddingVertical: SPACING.xl }}>
        <Avatar name={username} imageUrl={field.value} size={112} />
        <Text variant="heading">{username}</Text>
        <Row gap="sm" isWrapping justify="center">
          <Button
            label={field.value ? 'Change photo' : 'Add a photo'}
            icon={Camera}
            variant="secondary"
            size="small"
            isLoading={isUploading}
            onPress={photoSource.open}
          />
          {field.value !== null && !isUploading && (
            <Button
              label="Remove"
              accessibilityLabel="Remove photo"
              variant="plain"
              size="small"
              onPress={() => field.onChange(null)}
            />
          )}
        </Row>
      </Card>
      {error !== undefined && <Notice tone="danger" message={error} />}
      {photoSource.sheet}
    </>
  );
}
