import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PagerProps {
  /** One keyed element per page. */
  children: ReactElement[];
  initialIndex?: number;
  isScrollEnabled?: boolean;
  onIndexChange(index: number): void;
  style?: StyleProp<ViewStyle>;
}

export type Pager = ComponentType<PagerProps>;
