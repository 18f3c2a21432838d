import { useDeferredValue, type ReactNode } from 'react';

/** Updates `children` in an interruptible render, after the rest of the screen has responded. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}
