import { useKeyboardState } from 'react-native-keyboard-controller';
import { useBottomPadding } from './useBottomPadding';

/** Returns the bottom padding of a list under a search field. The keyboard resizes no window. */
export function useListBottomPadding(): number {
  const keyboardHeight = useKeyboardState(state => state.height);
  return Math.max(useBottomPadding(), keyboardHeight);
}
