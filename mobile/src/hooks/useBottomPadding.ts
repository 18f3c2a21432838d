import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

/** Returns the bottom padding that keeps content above the home indicator and the tab bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return insets.bottom + spacing.xl + (isInsideTabs ? sizes.tabBar : 0);
}
