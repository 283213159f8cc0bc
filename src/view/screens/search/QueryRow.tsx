import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, SPACING, Text, Touchable } from '../../../design-system';

interface QueryRowProps {
  icon: LucideIcon;
  text: string;
  onPress(): void;
}

/** A suggested, recent or example search. */
export function QueryRow({ icon, text, onPress }: QueryRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon icon={icon} size={18} color="textTertiary" />
      <Text numberOfLines={2}>{text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
