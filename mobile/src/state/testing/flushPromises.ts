// Jest's fake timers do not replace this export.
import { setImmediate } from 'node:timers/promises';

/** Resolves when every promise chain that waits for no timer has run. */
export function flushPromises() {
  return setImmediate();
}
