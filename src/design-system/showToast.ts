import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-root-toast';
import { DARK_COLORS, RADIUS, SPACING, TYPOGRAPHY } from './tokens';

/** A negative position is measured from the bottom. This clears the tab bar. */
const TOAST_POSITION = -120;

export function showToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show(message, {
    position: TOAST_POSITION,
    duration: Toast.durations.LONG,
    opacity: 1,
    shadow: false,
    backgroundColor: DARK_COLORS.skeleton,
    textColor: DARK_COLORS.text,
    textStyle: TYPOGRAPHY.label,
    containerStyle: {
      borderRadius: RADIUS.control,
      // The fill alone does not stand out from a card in the dark theme.
      borderWidth: 1,
      borderColor: DARK_COLORS.borderStrong,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
  });
}
