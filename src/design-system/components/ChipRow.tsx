import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../tokens';
import { Row } from './Stack';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto further lines instead of scrolling to the screen's edges. */
  isWrapping?: boolean;
}

export function ChipRow({ children, isWrapping }: ChipRowProps): ReactElement {
  if (isWrapping) {
    return (
      <Row isWrapping style={styles.chips}>
        {children}
      </Row>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.chips, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { paddingHorizontal: SCREEN_MARGIN, alignItems: 'center' },
});
