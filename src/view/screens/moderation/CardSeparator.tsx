import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../../design-system';

export function CardSeparator(): ReactElement {
  return <View style={{ height: SPACING.md }} />;
}
