import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        {
          gap: gap && SPACING[gap],
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      align="center"
      {...props}
      style={[
        { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' },
        style,
      ]}
    />
  );
}
