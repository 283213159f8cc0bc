import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  createStylesHook,
  ELEVATION,
  IconButton,
  IconTile,
  MOTION,
  RADIUS,
  SPACING,
  Text,
  Touchable,
} from '../../design-system';
import type { PushMessage } from '../../services/PushService';

const VISIBLE_DURATION_MS = 5000;

interface PushBannerProps {
  message: PushMessage;
  onPress(): void;
  onHide(): void;
}

export function PushBanner({
  message,
  onPress,
  onHide,
}: PushBannerProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hideBanner = useEffectEvent(onHide);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.title);
    const timer = setTimeout(() => hideBanner(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <Animated.View
      role="status"
      aria-label="New notification"
      entering={FadeInUp.duration(MOTION.transitionMs)}
      style={[styles.banner, { top: top + SPACING.sm }]}
    >
      <Touchable
        style={styles.content}
        onPress={() => {
          onHide();
          onPress();
        }}
      >
        <IconTile icon={BellRing} />
        <Column isFlexible>
          <Text variant="label" weight="bold" numberOfLines={1}>
            {message.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {message.body}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={X}
        accessibilityLabel="Dismiss"
        variant="plain"
        onPress={onHide}
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: ELEVATION.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
}));
