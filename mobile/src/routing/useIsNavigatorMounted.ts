import { useEffect, useState } from 'react';

/**
 * A navigator that mounts with its first screen stores its initial state after the screen's first
 * effects have run, which discards any navigation from those effects.
 */
export function useIsNavigatorMounted(): boolean {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => setIsMounted(true), []);
  return isMounted;
}
