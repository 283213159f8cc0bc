import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RailIllustration } from '../illustrations/RailIllustration';
import { SPACING } from '../tokens';
import { Button, type ButtonProps } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  /** Drawn on a swing tag. Without one, a T-shirt hangs on the rail. */
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap="sm" style={styles.container}>
      <RailIllustration icon={icon} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 358,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.sm },
  action: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
