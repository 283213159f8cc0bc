import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createStylesHook,
  Icon,
  RADIUS,
  SPACING,
  Tag,
  Text,
  Touchable,
} from '../../../design-system';
import { useListingPhotoUri } from '../../../hooks/useListingPhotoUri';
import type { ListingPhoto } from '../../../shared/utils/listingValues';
import { joinDetails } from '../../../shared/utils/text';
import type { UploadState } from './usePhotoUploads';

export const TILE_SIZE = {
  width: 104,
  height: 130,
  borderRadius: RADIUS.control,
};

interface PhotoTileProps {
  photo: ListingPhoto;
  index: number;
  upload: UploadState | undefined;
  onPress(): void;
}

export function PhotoTile({
  photo,
  index,
  upload,
  onPress,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const uri = useListingPhotoUri(photo);
  const uploadStatus = upload && (upload.error ? 'upload failed' : 'uploading');

  return (
    <Touchable
      aria-label={joinDetails([`Photo ${index + 1}`, uploadStatus])}
      onPress={onPress}
      style={styles.tile}
    >
      <Image
        source={uri}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {index === 0 && <Tag label="Cover" tone="photo" style={styles.cover} />}
      {upload && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          {upload.error ? (
            <>
              <Icon icon={RotateCw} color="onHero" />
              <Text
                variant="footnote"
                weight="semibold"
                color="onHero"
                align="center"
              >
                Upload failed
              </Text>
            </>
          ) : (
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${Math.max(upload.progress, 0.1) * 100}%` },
                ]}
              />
            </View>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: { ...TILE_SIZE, overflow: 'hidden', backgroundColor: colors.skeleton },
  cover: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    backgroundColor: colors.scrim,
  },
  track: {
    alignSelf: 'stretch',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.heroFill,
  },
  bar: { height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
