import { useEffect, useState, type ReactNode } from 'react';
import { MOUNT_DELAY_MS } from './mountDelay';

/**
 * Mounts `children` shortly after the rest of the screen, for content that the user waits for. An
 * interruptible render would restart after each urgent update, and would block the updates from
 * timers and layout events until its commit.
 */
export function DelayedMount({ children }: { children: ReactNode }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsMounted(true), MOUNT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isMounted ? children : null;
}
