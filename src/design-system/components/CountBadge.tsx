import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStylesHook } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const styles = useStyles();

  if (count === 0) {
    return null;
  }

  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="counter"
        color="onHero"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.live,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
