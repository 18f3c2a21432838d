import type { LazyRegistry } from '../lazyRegistry';

export function loadAllEntries<Entry>(registry: LazyRegistry<Entry>): Record<string, Entry> {
  return Object.fromEntries(Object.entries(registry).map(([id, load]) => [id, load()]));
}
