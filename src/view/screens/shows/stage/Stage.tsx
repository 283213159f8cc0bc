import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ColorSchemeContext,
  createStylesHook,
  SCREEN_MARGIN,
  SPACING,
  useColors,
} from '../../../../design-system';
import { LightStatusBar } from '../../../elements/LightStatusBar';

const FADE_HEIGHT = 88;

interface StageProps {
  video: ReactNode;
  header: ReactNode;
  /** Centred over the video. */
  notice?: ReactNode;
  /** At the bottom, above the keyboard. */
  children: ReactNode;
  isOverlayHidden?: boolean;
}

/** Full-screen video under controls, with gradients that keep white text readable. */
export function Stage({
  video,
  header,
  notice,
  children,
  isOverlayHidden,
}: StageProps): ReactElement {
  const styles = useStyles();
  const { scrim, mediaCanvas } = useColors();
  const translucent = `${mediaCanvas}2E`;
  const transparent = `${mediaCanvas}00`;
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.stage}>
      <LightStatusBar />
      {video}
      <View style={[styles.overlay, isOverlayHidden && styles.hidden]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={Keyboard.dismiss}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[scrim, scrim, translucent, transparent]}
          locations={[0, 0.4, 0.75, 1]}
          style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
        >
          <ColorSchemeContext value="dark">{header}</ColorSchemeContext>
        </LinearGradient>
        <View style={styles.middle}>{notice}</View>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <LinearGradient
            colors={[transparent, translucent, scrim, mediaCanvas]}
            locations={[0, 0.06, 0.18, 0.75]}
            style={[
              styles.footer,
              { paddingBottom: insets.bottom + SPACING.md },
            ]}
          >
            {children}
          </LinearGradient>
        </KeyboardStickyView>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaCanvas },
  overlay: { flex: 1 },
  hidden: { display: 'none' },
  header: {
    pointerEvents: 'box-none',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: FADE_HEIGHT,
  },
  middle: {
    flex: 1,
    zIndex: 1,
    // The keyboard lifts the footer under this view.
    pointerEvents: 'none',
    // The fades may overlap on a small phone, so they take no room from the notice.
    marginVertical: -FADE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  footer: {
    gap: SPACING.md,
    paddingTop: FADE_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
  },
}));
