import { useKeyboardState } from 'react-native-keyboard-controller';
import { useBottomClearance } from './useBottomClearance';

/** Returns the bottom padding of a list under a search field. The keyboard resizes no window. */
export function useListClearance(): number {
  const keyboardHeight = useKeyboardState(state => state.height);
  return Math.max(useBottomClearance(), keyboardHeight);
}
