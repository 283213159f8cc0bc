import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStylesHook,
  IconButton,
  Row,
  SCREEN_MARGIN,
  SPACING,
  useColors,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { Item } from '../../../shared/api/generatedApi';
import { useReportSheet } from '../../elements/useReportSheet';
import { useCarouselHeight } from './PhotoCarousel';

interface ItemToolbarProps {
  item: Item;
  scrollOffset: SharedValue<number>;
  /** Further buttons. */
  children: ReactNode;
}

/** Floats over the photo, and turns solid once the details scroll under it. */
export function ItemToolbar({
  item,
  scrollOffset,
  children,
}: ItemToolbarProps): ReactElement {
  const styles = useStyles();
  const { canvas } = useColors();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const report = useReportSheet();
  const isOwnItem = item.sellerId === useAccount().id;
  const solidOffset = useCarouselHeight() - top - 100;
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [solidOffset - 60, solidOffset],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <Row
      justify="space-between"
      style={[styles.toolbar, { paddingTop: top + SPACING.sm }]}
    >
      {/* Keeps the status bar legible over any photo. */}
      <LinearGradient
        colors={[`${canvas}B3`, `${canvas}00`]}
        style={[styles.statusBarScrim, { height: top }]}
      />
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]}
      />
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel="Back"
        variant="photo"
        onPress={navigation.goBack}
      />
      <Row gap="sm">
        {children}
        {!isOwnItem && (
          <IconButton
            icon={Flag}
            accessibilityLabel="Report this listing"
            variant="photo"
            onPress={() => report.open({ type: 'item', id: item.id })}
          />
        )}
      </Row>
      {report.sheet}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  background: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
    pointerEvents: 'none',
  },
}));
