import type { ReactElement } from 'react';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '../Pager';

export function Pager({
  children,
  initialIndex = 0,
  isScrollEnabled = true,
  onIndexChange,
  style,
}: PagerProps): ReactElement {
  return (
    <PagerView
      initialPage={initialIndex}
      scrollEnabled={isScrollEnabled}
      onPageSelected={event => onIndexChange(event.nativeEvent.position)}
      style={style}
    >
      {children}
    </PagerView>
  );
}
