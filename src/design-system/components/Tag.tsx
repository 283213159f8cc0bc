import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A status that cannot be pressed. */
export function Tag({ label, tone = 'info', style }: TagProps): ReactElement {
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={[styles.tag, { backgroundColor: useColors()[background] }, style]}
    >
      <Text variant="footnote" weight="bold" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
