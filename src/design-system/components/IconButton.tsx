import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createStylesHook } from '../theme';
import { type ColorRole, MIN_TARGET_SIZE, RADIUS } from '../tokens';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'text',
  plain: 'textSecondary',
  primary: 'onPrimary',
  photo: 'onPhotoControl',
  scrim: 'onHero',
} satisfies Record<string, ColorRole>;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={
        badgeCount > 0
          ? `${accessibilityLabel}, ${badgeCount} new`
          : accessibilityLabel
      }
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  plain: {},
  primary: { backgroundColor: colors.primary },
  photo: { backgroundColor: colors.photoControl },
  scrim: { backgroundColor: colors.scrim },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
