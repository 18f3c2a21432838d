import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Copies a value that rarely changes from the UI thread into React state. Stacking needs this,
 * because `zIndex` reorders native views only in a React commit.
 */
export function useMirroredState<Value extends string | boolean>(
  sharedValue: DerivedValue<Value>,
  initialValue: Value,
): Value {
  const [state, setState] = useState(initialValue);
  useAnimatedReaction(
    () => sharedValue.get(),
    value => scheduleOnRN(setState, value),
  );
  return state;
}
