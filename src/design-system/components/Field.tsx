import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../tokens';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  /** Shown opposite the label, such as a character count. */
  note?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label above a control and the message under it. */
export function Field({
  label,
  note,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const message = error ?? hint;

  return (
    <Column style={styles.field}>
      {label !== undefined && (
        <Row justify="space-between" isWrapping style={styles.labels}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="caption" color="textTertiary">
            {note}
          </Text>
        </Row>
      )}
      {children}
      {message !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textTertiary'}
        >
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { columnGap: SPACING.sm },
});
