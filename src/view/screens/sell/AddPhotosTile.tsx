import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import {
  createStylesHook,
  Icon,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import { TILE_SIZE } from './PhotoTile';

interface AddPhotosTileProps {
  photoCount: number;
  maxCount: number;
  onPress(): void;
}

/** Fills its row until there is a photo. */
export function AddPhotosTile({
  photoCount,
  maxCount,
  onPress,
}: AddPhotosTileProps): ReactElement {
  const styles = useStyles();
  const isFirst = photoCount === 0;

  return (
    <Touchable
      aria-label="Add photos"
      onPress={() => onPress()}
      style={[styles.tile, isFirst && styles.emphasized]}
    >
      <Icon icon={Camera} size={isFirst ? 28 : 24} color="link" />
      <Text
        variant={isFirst ? 'body' : 'caption'}
        weight="semibold"
        color="link"
        align="center"
      >
        Add photos
      </Text>
      <Text variant="footnote" color="textSecondary" align="center">
        {isFirst
          ? `Up to ${maxCount}. Daylight works best.`
          : `${photoCount} of ${maxCount}`}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    minWidth: TILE_SIZE.width,
    minHeight: TILE_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: TILE_SIZE.borderRadius,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  emphasized: { backgroundColor: colors.tint },
}));
