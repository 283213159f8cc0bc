import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import {
  createStylesHook,
  Icon,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  showToast,
  SPACING,
  Text,
  Touchable,
} from '../../design-system';
import { toApiError } from '../../shared/api/apiError';
import type { Item } from '../../shared/api/generatedApi';
import { setFavourite } from '../../shared/api/optimisticUpdates';
import {
  selectFavouriteCount,
  selectIsFavourite,
} from '../../shared/redux/feedCacheSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';

/** Selects only its own item's state, so a tap re-renders no other card. */
export function FavouriteButton({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => selectIsFavourite(state, item));
  const count = useAppSelector(state => selectFavouriteCount(state, item));

  function toggleFavourite(): void {
    dispatch(setFavourite(item, !isFavourite)).catch((error: unknown) =>
      showToast(toApiError(error).message),
    );
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavourite}
      aria-label={`Favourite ${item.title}`}
      onPress={toggleFavourite}
      style={styles.target}
    >
      <Row gap="xs" justify="center" style={styles.pill}>
        <Icon
          icon={Heart}
          size={17}
          color={isFavourite ? 'favourite' : 'onPhotoControl'}
          isFilled={isFavourite}
        />
        {count > 0 && (
          <Text
            variant="footnote"
            weight="bold"
            color="onPhotoControl"
            maxFontSizeMultiplier={1.4}
          >
            {count}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 32,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.photoControl,
  },
}));
