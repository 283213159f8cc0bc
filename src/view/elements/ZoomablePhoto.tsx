import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Photo } from '../../shared/api/generatedApi';
import { PhotoView } from './PhotoView';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

interface ZoomablePhotoProps {
  photo: Photo;
  accessibilityLabel: string;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** Pinch or double-tap to zoom. A drag pans only while zoomed, and otherwise reaches the pager. */
export function ZoomablePhoto({
  photo,
  accessibilityLabel,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, length: number): number {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch()
    .onChange(event =>
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(event => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(event => {
      const shouldZoomIn = scale.get() === 1;

      if (shouldZoomIn) {
        offsetX.set((width / 2 - event.x) * (DOUBLE_TAP_SCALE - 1));
        offsetY.set((height / 2 - event.y) * (DOUBLE_TAP_SCALE - 1));
      }

      scale.set(withTiming(shouldZoomIn ? DOUBLE_TAP_SCALE : 1));
      scheduleOnRN(onZoomChange, shouldZoomIn);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <PhotoView
            photo={photo}
            size="zoom"
            contentFit="contain"
            accessibilityLabel={accessibilityLabel}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
