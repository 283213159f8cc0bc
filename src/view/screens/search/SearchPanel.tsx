import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SCREEN_MARGIN, SPACING } from '../../../design-system';
import { useBottomInset } from '../../../hooks/useBottomInset';

/** The scroll view under the search field while no results are shown. */
export function SearchPanel({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const paddingBottom = useBottomInset();

  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
