import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../design-system';

/** The padding that keeps the end of scrolling content clear of the tab bar or home bar. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();

  return (tabBarHeight ?? bottom) + SPACING.lg;
}
