import { useEffect, useState } from 'react';

/**
 * Returns `value` from the frame after it changes. A render of `useDeferredValue` starts again
 * after every update of the store, which on a slow phone can outlast a clip.
 */
export function useValueAfterFrame<Value>(value: Value, initialValue: Value): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return delayedValue;
}
