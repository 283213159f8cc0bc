import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createStylesHook,
  RADIUS,
  SPACING,
  Text,
} from '../../../design-system';

export const BUBBLE_STYLES = StyleSheet.create({
  frame: { maxWidth: '82%' },
  photo: { width: 180, height: 180, borderRadius: RADIUS.card },
});

interface BubbleProps {
  text: string;
  isOwn: boolean;
}

/** Plain text: a link from another user is never tappable. */
export function Bubble({ text, isOwn }: BubbleProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      <Text color={isOwn ? 'onPrimary' : 'text'}>{text}</Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  own: {
    borderBottomRightRadius: SPACING.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  received: {
    borderBottomLeftRadius: SPACING.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
