import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

/** Returns the milliseconds during which `isRunning` was true, updated on every frame. */
export function useClock(isRunning: boolean): SharedValue<number> {
  const clock = useSharedValue(0);
  const advanceClock = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      clock.set(clock.get() + (timeSincePreviousFrame ?? 0));
    },
    [clock],
  );
  const frameCallback = useFrameCallback(advanceClock, false);

  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);
  return clock;
}
