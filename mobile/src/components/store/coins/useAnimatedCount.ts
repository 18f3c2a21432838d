import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const COUNT_DURATION_MS = 700;

/** Returns an integer that counts to `targetCount` whenever that changes. */
export function useAnimatedCount(targetCount: number): number {
  const [count, setCount] = useState(targetCount);
  const animatedCount = useSharedValue(targetCount);

  useEffect(() => {
    animatedCount.set(withTiming(targetCount, { duration: COUNT_DURATION_MS }));
  }, [animatedCount, targetCount]);

  useAnimatedReaction(
    () => Math.round(animatedCount.get()),
    (nextCount, previousCount) => {
      if (nextCount !== previousCount) scheduleOnRN(setCount, nextCount);
    },
  );

  return count;
}
