import { useKeyboardState } from 'react-native-keyboard-controller';
import { useBottomPadding } from './useBottomPadding';

/** Returns the bottom padding that keeps a list above the keyboard, which overlays the window. */
export function useListBottomPadding(): number {
  const keyboardHeight = useKeyboardState(state => state.height);
  return Math.max(useBottomPadding(), keyboardHeight);
}
