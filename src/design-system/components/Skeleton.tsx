import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { Column, Row } from './Stack';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the `SkeletonBlock`s inside it. */
export function Skeleton({ children, style }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: SPACING.md }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: keyof typeof RADIUS;
}

export function SkeletonBlock({
  radius = 'badge',
  ...size
}: SkeletonBlockProps): ReactElement {
  return (
    <View
      style={{
        ...size,
        borderRadius: RADIUS[radius],
        backgroundColor: useColors().skeleton,
      }}
    />
  );
}

export function SkeletonRows({
  rowCount = 6,
  imageRadius = 'thumbnail',
}: {
  rowCount?: number;
  imageRadius?: SkeletonBlockProps['radius'];
}): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={{ paddingVertical: SPACING.xs }}>
          <SkeletonBlock width={56} height={56} radius={imageRadius} />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="65%" height={14} />
            <SkeletonBlock width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

/** One card for each of `heights`. */
export function SkeletonCards({
  heights,
}: {
  heights: number[];
}): ReactElement {
  return (
    <Skeleton>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} radius="card" />
      ))}
    </Skeleton>
  );
}
