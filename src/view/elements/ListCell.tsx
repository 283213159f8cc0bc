import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that passes a layout event only to its current handler.
 * FlashList throws on a late event whose index has since left the data.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;

    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}
