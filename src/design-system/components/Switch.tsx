import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { MIN_TARGET_SIZE, MOTION, RADIUS } from '../tokens';
import { Touchable } from './Touchable';

const THUMB_OFFSET = 18;

interface SwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({
  accessibilityLabel,
  isOn,
  onChange,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_OFFSET : 0, {
          duration: MOTION.transitionMs,
        }),
      },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: {
    width: 46,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onHero,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
