import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Modal, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStylesHook,
  IconButton,
  Row,
  SCREEN_MARGIN,
  SPACING,
  Tag,
} from '../../design-system';
import { useServices } from '../../services/ServicesContext';
import type { Photo } from '../../shared/api/generatedApi';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoGalleryProps {
  photos: Photo[];
  /** The photo to show first, or undefined while the gallery is closed. */
  openIndex: number | undefined;
  onClose(): void;
}

function GalleryPages({
  photos,
  openIndex = 0,
  onClose,
}: PhotoGalleryProps): ReactElement {
  const styles = useStyles();
  const { Pager } = useServices();
  const { top } = useSafeAreaInsets();
  const [index, setIndex] = useState(openIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    // On Android, a modal is outside the app's gesture root.
    <GestureHandlerRootView style={styles.gallery}>
      <StatusBar barStyle="light-content" />
      <Pager
        initialIndex={openIndex}
        isScrollEnabled={!isZoomed}
        onIndexChange={setIndex}
        style={styles.gallery}
      >
        {photos.map((photo, photoIndex) => (
          <ZoomablePhoto
            key={photo.id}
            photo={photo}
            accessibilityLabel={`Photo ${photoIndex + 1} of ${photos.length}`}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        ))}
      </Pager>
      <Row
        justify="space-between"
        style={[styles.toolbar, { top: top + SPACING.sm }]}
      >
        <IconButton
          icon={X}
          accessibilityLabel="Close photos"
          variant="photo"
          onPress={onClose}
        />
        {photos.length > 1 && (
          <Tag
            label={`${index + 1} of ${photos.length}`}
            tone="photo"
            style={styles.counter}
          />
        )}
      </Row>
    </GestureHandlerRootView>
  );
}

/** Shows photos full screen, with zoom. */
export function PhotoGallery(props: PhotoGalleryProps): ReactElement | null {
  if (props.openIndex === undefined) {
    return null;
  }

  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <GalleryPages {...props} />
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  gallery: { flex: 1, backgroundColor: colors.mediaCanvas },
  toolbar: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  counter: { alignSelf: 'center' },
}));
