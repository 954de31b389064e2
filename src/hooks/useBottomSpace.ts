import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../config/theme';

/** The room to leave for the home bar and, on a root screen, for the tab bar. */
export function useBottomSpace(): number {
  const underTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const edge = Math.max(useSafeAreaInsets().bottom, space.md) + space.xs;
  return underTabBar ? edge + size.tabBar + space.md : edge;
}
