import { useDeferredValue, type ReactNode } from 'react';

/** Updates `children` in an interruptible render, after the rest of the screen has responded. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}

/** Mounts `children` in an interruptible render, for details that the user does not wait for. */
export function DeferredMount({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
