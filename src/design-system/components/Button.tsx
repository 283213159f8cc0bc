import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../theme';
import { type ColorRole, MIN_TARGET_SIZE, RADIUS, SPACING } from '../tokens';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'accent' | 'hero' | 'danger' | 'plain';

interface ButtonColors {
  content: ColorRole;
  fill?: ColorRole;
  border?: ColorRole;
}

const VARIANTS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'link', fill: 'card', border: 'borderStrong' },
  accent: { content: 'onAccent', fill: 'accent' },
  hero: { content: 'onHero', fill: 'heroFill' },
  danger: { content: 'onDanger', fill: 'danger' },
  plain: { content: 'link' },
};

/** For `primary` and `danger`, which are not dimmed because their label may give the reason. */
const DISABLED_COLORS: ButtonColors = {
  content: 'textSecondary',
  fill: 'skeleton',
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows progress and ignores further presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a row's width with its siblings. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const hasDisabledColors =
    isDisabled && (variant === 'primary' || variant === 'danger');
  const { content, fill, border } = hasDisabledColors
    ? DISABLED_COLORS
    : VARIANTS[variant];
  // Two regular labels side by side would wrap.
  const isCompact = useIsNarrowScreen() && isFlexible;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && !hasDisabledColors && styles.disabled,
        isFlexible && styles.flexible,
        isCompact && styles.compact,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={content} />}
      <Text
        variant={size === 'small' || isCompact ? 'label' : 'body'}
        weight="semibold"
        color={content}
        align="center"
        maxFontSizeMultiplier={isCompact ? 1.8 : 2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  regular: {
    minWidth: 88,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  small: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.thumbnail,
  },
  disabled: { opacity: 0.45 },
  flexible: { flex: 1, alignSelf: 'stretch' },
  compact: { paddingHorizontal: SPACING.xs },
});
