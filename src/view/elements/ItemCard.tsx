import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStylesHook,
  RADIUS,
  SPACING,
  Tag,
  Text,
  Touchable,
  type TouchableProps,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../design-system';
import { useAccount } from '../../hooks/useAccount';
import type { Item } from '../../shared/api/generatedApi';
import {
  formatItemDetails,
  ITEM_STATUS_LABELS,
} from '../../shared/utils/itemLabels';
import { FavouriteButton } from './FavouriteButton';
import { PhotoView } from './PhotoView';
import { PriceLine } from './PriceLine';

export const CARD_PHOTO_ASPECT_RATIO = 5 / 6;

interface ItemCardFrameProps extends TouchableProps {
  item: Item;
}

/** A card's photo and texts. `children` are drawn over them. */
export function ItemCardFrame({
  item,
  children,
  style,
  ...touchableProps
}: ItemCardFrameProps): ReactElement {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const lineCount = useIsLargeText() ? 2 : 1;

  return (
    <Touchable {...touchableProps} style={[styles.card, style]}>
      <PhotoView photo={item.photos[0]} size="card" style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={lineCount}>
          {item.title}
        </Text>
        <Text
          variant="footnote"
          color="textSecondary"
          numberOfLines={lineCount}
        >
          {formatItemDetails(item)}
        </Text>
        <PriceLine item={item} isStacked={isNarrowScreen} />
      </View>
      {children}
    </Touchable>
  );
}

export const ItemCard = memo(function ItemCard({
  item,
}: {
  item: Item;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwnItem = item.sellerId === useAccount().id;

  function openItem(): void {
    navigation.dispatch(
      StackActions.push('ItemDetail', { itemId: item.id, preview: item }),
    );
  }

  return (
    <View style={styles.container}>
      <ItemCardFrame item={item} role="link" onPress={openItem}>
        {(isOwnItem || item.displayStatus !== 'active') && (
          <View style={styles.photoOverlay}>
            <Tag label={ITEM_STATUS_LABELS[item.displayStatus]} tone="photo" />
          </View>
        )}
      </ItemCardFrame>
      <View style={styles.favourite}>
        <FavouriteButton item={item} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  container: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  photo: {
    aspectRatio: CARD_PHOTO_ASPECT_RATIO,
    backgroundColor: colors.skeleton,
  },
  texts: { gap: 2, padding: SPACING.md - 2, paddingTop: SPACING.sm },
  photoOverlay: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: CARD_PHOTO_ASPECT_RATIO,
    justifyContent: 'flex-end',
    padding: SPACING.sm,
  },
  favourite: { position: 'absolute', top: 2, right: SPACING.sm },
}));
