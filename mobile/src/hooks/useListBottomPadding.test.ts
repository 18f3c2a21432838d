import { renderHook } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useListBottomPadding } from './useListBottomPadding';

it.each([
  { keyboardHeight: 0, expected: 24 },
  { keyboardHeight: 336, expected: 336 },
])('returns $expected for a keyboard height of $keyboardHeight', ({ keyboardHeight, expected }) => {
  useKeyboardState.mockImplementation(selector => selector({ height: keyboardHeight }));

  const { result } = renderHook(useListBottomPadding);

  expect(result.current).toBe(expected);
});
