import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../tokens';
import { Column } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** A small heading over a card or a group of controls. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.sm } });
