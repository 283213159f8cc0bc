import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme';
import { SCREEN_MARGIN, SPACING } from '../tokens';

/** Stays at the bottom of the screen, above the home bar and the keyboard. */
export function ActionBar({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        {...props}
        style={[styles.bar, { paddingBottom: bottom + SPACING.md }, style]}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
