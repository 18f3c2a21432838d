import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import type { StackRoutes } from './routes';
import { useAppNavigation } from './useAppNavigation';

/** Returns true while another screen hides the calling tab. */
export function useIsTabCovered(): boolean {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  // The back swipe of iOS reveals the tab before it gets the focus.
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => {
    const stack = navigation.getParent<NativeStackNavigationProp<StackRoutes>>();
    return stack.addListener('transitionStart', ({ data }) => setIsRevealed(!data.closing));
  }, [navigation]);

  return !isFocused && !isRevealed;
}
