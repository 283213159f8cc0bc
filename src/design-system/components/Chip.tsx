import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { type ColorRole, MIN_TARGET_SIZE, RADIUS, SPACING } from '../tokens';
import { useIsLargeText } from '../useIsLargeText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  outlined: 'text',
  tinted: 'link',
  selected: 'onPrimary',
} satisfies Record<string, ColorRole>;

interface ChipProps {
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'tinted';
  /** Makes the chip a toggle. */
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

/** The pill is 36 points high inside a 44-point target, so rows need no vertical gap. */
export function Chip({
  label,
  onPress,
  variant = 'outlined',
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const lineCount = useIsLargeText() ? 2 : 1;
  const appearance = isSelected ? 'selected' : variant;
  const color = CONTENT_COLORS[appearance];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, styles[appearance]]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={lineCount}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  outlined: { backgroundColor: colors.card, borderColor: colors.border },
  tinted: { backgroundColor: colors.tint, borderColor: colors.tint },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
