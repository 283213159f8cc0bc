import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  Row,
  SCREEN_MARGIN,
  SPACING,
  Text,
} from '../../design-system';

export interface ScreenHeaderProps {
  /** A string becomes the screen's heading. */
  title?: ReactNode;
  /** A tab has no navigation button and a larger title. */
  variant?: 'stack' | 'modal' | 'tab';
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'stack',
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Row gap="md" style={styles.header}>
      {variant !== 'tab' && (
        <IconButton
          icon={variant === 'modal' ? X : ChevronLeft}
          accessibilityLabel={variant === 'modal' ? 'Close' : 'Back'}
          onPress={navigation.goBack}
        />
      )}
      <Row isFlexible>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={variant === 'tab' ? 'title' : 'heading'}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </Row>
      <Row gap="sm">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
});
