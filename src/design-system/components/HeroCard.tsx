import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens';

/** Its text uses the `onHero` colours. */
export function HeroCard({ style, ...props }: ViewProps): ReactElement {
  const { heroStart, heroEnd } = useColors();

  return (
    <LinearGradient
      {...props}
      colors={[heroStart, heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg + SPACING.xs,
    gap: SPACING.sm,
    borderRadius: RADIUS.hero,
  },
});
