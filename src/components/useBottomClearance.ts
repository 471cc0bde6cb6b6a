import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../config/theme';

const ACTIVITY_PILL_CLEARANCE = 32;

/** The distance from the screen's bottom edge to a footer or the tab bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The bottom padding that keeps scrolled content clear of the home bar and the tab bar. */
export function useBottomClearance(): number {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + spacing.lg + (isInsideTab ? sizes.tabBar + ACTIVITY_PILL_CLEARANCE : 0);
}
