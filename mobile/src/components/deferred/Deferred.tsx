import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

/** Updates `children` in an interruptible render, after the rest of the screen has responded. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}

/** Mounts `children` in an interruptible render, after the rest of the screen is shown. */
export function DeferredMount({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}

/** Mounts `children` in the commit after the screen's first, ahead of any interruptible render. */
export function NextCommitMount({ children }: { children: ReactNode }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => setIsMounted(true), []);
  return isMounted ? children : null;
}
