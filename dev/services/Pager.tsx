import {
  useLayoutEffect,
  useRef,
  type ReactElement,
  type UIEvent,
} from 'react';
import { View } from 'react-native';
import type { PagerProps } from '../../src/services/Pager';
import './Pager.css';

export function Pager({
  children,
  initialIndex = 0,
  isScrollEnabled = true,
  onIndexChange,
  style,
}: PagerProps): ReactElement {
  const trackRef = useRef<HTMLDivElement>(null);
  const indexRef = useRef(initialIndex);

  useLayoutEffect(() => {
    const track = trackRef.current;
    if (!track) {
      return;
    }

    // The track has no width until its screen or modal is displayed.
    const observer = new ResizeObserver(() =>
      track.scrollTo({ left: indexRef.current * track.clientWidth }),
    );
    observer.observe(track);
    return () => observer.disconnect();
  }, []);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollLeft, clientWidth } = currentTarget;
    const index = Math.round(scrollLeft / clientWidth);

    if (clientWidth > 0 && index !== indexRef.current) {
      indexRef.current = index;
      onIndexChange(index);
    }
  }

  return (
    <View style={style}>
      <div
        ref={trackRef}
        className="pager-track"
        style={{ overflowX: isScrollEnabled ? 'auto' : 'hidden' }}
        tabIndex={0}
        onScroll={handleScroll}
      >
        {children.map(page => (
          <div key={page.key} className="pager-page">
            {page}
          </div>
        ))}
      </div>
    </View>
  );
}
