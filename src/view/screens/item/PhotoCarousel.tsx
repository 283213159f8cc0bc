import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  createStylesHook,
  RADIUS,
  Row,
  SCREEN_MARGIN,
  SPACING,
} from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import type { Item } from '../../../shared/api/generatedApi';
import { FavouriteButton } from '../../elements/FavouriteButton';
import { PhotoGallery } from '../../elements/PhotoGallery';
import { PhotoView } from '../../elements/PhotoView';

/** How far the details panel covers the bottom of the photo. */
export const PANEL_OVERLAP = RADIUS.hero;

export function useCarouselHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width * 1.25, height * 0.58));
}

export function PhotoCarousel({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const { Pager } = useServices();
  const [index, setIndex] = useState(0);
  const [galleryIndex, setGalleryIndex] = useState<number>();
  const { photos } = item;

  return (
    <View style={[styles.carousel, { height: useCarouselHeight() }]}>
      <Pager onIndexChange={setIndex} style={styles.fill}>
        {photos.map((photo, photoIndex) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={`Zoom photo ${photoIndex + 1} of ${photos.length}`}
            onPress={() => setGalleryIndex(photoIndex)}
            style={styles.fill}
          >
            <PhotoView
              photo={photo}
              size="detail"
              style={StyleSheet.absoluteFill}
            />
          </Pressable>
        ))}
      </Pager>
      {photos.length > 1 && (
        <Row aria-hidden gap="xs" style={styles.dots}>
          {photos.map((photo, photoIndex) => (
            <View
              key={photo.id}
              style={[styles.dot, photoIndex === index && styles.currentDot]}
            />
          ))}
        </Row>
      )}
      <View style={styles.favourite}>
        <FavouriteButton item={item} />
      </View>
      <PhotoGallery
        photos={photos}
        openIndex={galleryIndex}
        onClose={() => setGalleryIndex(undefined)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  carousel: { backgroundColor: colors.skeleton },
  fill: { flex: 1 },
  dots: {
    position: 'absolute',
    bottom: PANEL_OVERLAP + SPACING.lg,
    alignSelf: 'center',
    padding: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onHero,
    opacity: 0.6,
  },
  currentDot: { width: 16, opacity: 1 },
  favourite: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: PANEL_OVERLAP + SPACING.xs,
  },
}));
