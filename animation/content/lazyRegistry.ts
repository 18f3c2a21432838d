import { findEntry } from './resolveEntry';

/**
 * Maps an id to a function that returns an imported value. Metro evaluates a module when its export
 * is first read, so an entry costs nothing until its function is called.
 */
export type LazyRegistry<Entry> = Record<string, () => Entry>;

/** Returns undefined for an `id` that this release does not know. */
export function loadEntry<Entry>(
  registry: LazyRegistry<Entry>,
  id: string | null,
): Entry | undefined {
  return findEntry(registry, id)?.();
}
