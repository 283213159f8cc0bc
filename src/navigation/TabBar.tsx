import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import {
  CountBadge,
  createStylesHook,
  ELEVATION,
  Icon,
  MOTION,
  RADIUS,
  SPACING,
  Text,
  Touchable,
} from '../design-system';
import { useOrderActionCount } from '../hooks/useOrderActionCount';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';

/** Sell is a stack screen, so that it opens over the whole screen. */
const TABS = [
  { name: 'Home', label: 'Home', icon: House },
  { name: 'Search', label: 'Search', icon: Search },
  { name: 'Sell', label: 'Sell', icon: CirclePlus },
  { name: 'Inbox', label: 'Inbox', icon: MessageCircle },
  { name: 'Account', label: 'Profile', icon: UserRound },
];

const BAR_MARGIN = SPACING.md;
const BAR_PADDING = 6;
const BAR_BORDER_WIDTH = 1;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const badgeCounts: Record<string, number> = {
    Inbox: useUnreadMessageCount(),
    Account: useOrderActionCount(),
  };

  const bottom = Math.max(insets.bottom, BAR_MARGIN);
  const barInset = BAR_MARGIN + BAR_BORDER_WIDTH + BAR_PADDING;
  const tabWidth = (useWindowDimensions().width - 2 * barInset) / TABS.length;
  const selectedIndex = TABS.findIndex(
    tab => tab.name === state.routeNames[state.index],
  );
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(selectedIndex * tabWidth, MOTION.spring) },
    ],
  }));

  function openTab(name: string): void {
    // The event lets the selected tab scroll back to its top.
    const target = state.routes.find(route => route.name === name)?.key;

    if (target) {
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    }

    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { bottom }]}
      onLayout={event =>
        reportHeight?.(event.nativeEvent.layout.height + bottom)
      }
    >
      <Animated.View
        style={[styles.indicator, { width: tabWidth }, indicatorStyle]}
      />
      {TABS.map(({ name, label, icon }, index) => {
        const color = index === selectedIndex ? 'onPrimary' : 'textSecondary';
        const badgeCount = badgeCounts[name] ?? 0;

        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
            aria-selected={index === selectedIndex}
            onPress={() => openTab(name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} />
            <Text
              variant="counter"
              color={color}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
            >
              {label}
            </Text>
            <CountBadge count={badgeCount} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    position: 'absolute',
    left: BAR_MARGIN,
    right: BAR_MARGIN,
    flexDirection: 'row',
    padding: BAR_PADDING,
    borderRadius: RADIUS.hero + BAR_PADDING,
    borderWidth: BAR_BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: ELEVATION.floating,
  },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: RADIUS.hero - 2,
    backgroundColor: colors.primary,
  },
  tab: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: { position: 'absolute', top: 1, left: '54%' },
}));
