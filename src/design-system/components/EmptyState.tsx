import type { LucideIcon } from 'lucide-react-native';
import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { RailIllustration } from '../illustrations/RailIllustration';
import { SPACING } from '../tokens';
import { Button, type ButtonProps } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

/** Below this window height, the full size would push the action out of view. */
const MIN_REGULAR_HEIGHT = 700;

/** True below a header that leaves a short screen no room for the illustration. */
export const TallHeaderContext = createContext(false);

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
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const hasTallHeader = useContext(TallHeaderContext);

  return (
    <Column
      align="center"
      justify="center"
      gap="sm"
      style={[styles.container, isCompact && styles.compact]}
    >
      {!(isCompact && hasTallHeader) && (
        <RailIllustration icon={icon} scale={isCompact ? 0.55 : 1} />
      )}
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center"
        style={!isCompact && styles.title}
      >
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
  compact: { paddingVertical: SPACING.xs },
  title: { marginTop: SPACING.sm },
  action: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
