import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ActionBar,
  createStylesHook,
  IconButton,
  RADIUS,
  SCREEN_MARGIN,
  Skeleton,
  SkeletonBlock,
  SkeletonCards,
  SPACING,
} from '../../../design-system';
import { PANEL_OVERLAP, useCarouselHeight } from './PhotoCarousel';

/** The layout of Item detail, for a link that opens it without a list's item. */
export function ItemSkeleton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const height = useCarouselHeight() - PANEL_OVERLAP;

  return (
    <View style={styles.screen}>
      <View style={[styles.photo, { height, paddingTop: top + SPACING.sm }]}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Back"
          variant="photo"
          onPress={navigation.goBack}
        />
      </View>
      <View style={styles.panel}>
        <Skeleton>
          <SkeletonBlock width="70%" height={28} />
          <SkeletonBlock width="50%" height={16} />
          <SkeletonBlock width="60%" height={32} />
          <SkeletonBlock height={46} />
        </Skeleton>
      </View>
      <ActionBar>
        <SkeletonCards heights={[52]} />
      </ActionBar>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.skeleton },
  photo: { paddingHorizontal: SCREEN_MARGIN },
  panel: {
    flex: 1,
    overflow: 'hidden',
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.card,
  },
}));
