import { Image, type ImageProps, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { RADIUS, useColors } from '../../design-system';
import type { Photo } from '../../shared/api/generatedApi';

interface PhotoViewProps extends Pick<
  ImageProps,
  'style' | 'contentFit' | 'accessibilityLabel' | 'onError'
> {
  photo: Photo | null | undefined;
  size: 'card' | 'detail' | 'zoom';
}

/** The cache key outlasts a signed URL. */
function getSource(photo: Photo, size: PhotoViewProps['size']): ImageSource {
  return { uri: photo[`${size}Url`], cacheKey: `${photo.id}-${size}` };
}

export function PhotoView({
  photo,
  size,
  accessibilityLabel = '',
  ...props
}: PhotoViewProps): ReactElement {
  // The card size is already cached when the user comes from a list.
  const placeholder =
    size === 'card'
      ? { blurhash: photo?.blurhash }
      : photo && getSource(photo, 'card');

  return (
    <Image
      source={photo && getSource(photo, size)}
      recyclingKey={photo?.id}
      placeholder={photo && placeholder}
      placeholderContentFit={props.contentFit ?? 'cover'}
      transition={120}
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      {...props}
    />
  );
}

export function Thumbnail({
  photo,
  size = 56,
}: {
  photo: Photo | null | undefined;
  size?: number;
}): ReactElement {
  const { skeleton } = useColors();

  return (
    <PhotoView
      photo={photo}
      size="card"
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.thumbnail,
        backgroundColor: skeleton,
      }}
    />
  );
}
