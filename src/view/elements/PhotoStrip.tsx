import { type ReactElement, useState } from 'react';
import { Row, Touchable } from '../../design-system';
import type { Photo } from '../../shared/api/generatedApi';
import { PhotoGallery } from './PhotoGallery';
import { Thumbnail } from './PhotoView';

interface PhotoStripProps {
  photos: Photo[];
  /** Names each photo, before its number. */
  label: string;
}

/** Thumbnails that open the full-screen gallery. */
export function PhotoStrip({
  photos,
  label,
}: PhotoStripProps): ReactElement | null {
  const [openIndex, setOpenIndex] = useState<number>();

  if (photos.length === 0) {
    return null;
  }

  return (
    <Row gap="sm" isWrapping>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`${label} ${index + 1}`}
          onPress={() => setOpenIndex(index)}
        >
          <Thumbnail photo={photo} size={photos.length > 2 ? 75 : 112} />
        </Touchable>
      ))}
      <PhotoGallery
        photos={photos}
        openIndex={openIndex}
        onClose={() => setOpenIndex(undefined)}
      />
    </Row>
  );
}
