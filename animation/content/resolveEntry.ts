export function findEntry<Entry>(
  entries: Record<string, Entry>,
  id: string | null,
): Entry | undefined {
  return id !== null && Object.hasOwn(entries, id) ? entries[id] : undefined;
}

/** Falls back to `defaultId`, because a friend's newer release can save an unknown `id`. */
export function resolveEntry<Entry>(
  entries: Record<string, Entry>,
  id: string,
  defaultId: string,
): Entry {
  const entry = findEntry(entries, id) ?? findEntry(entries, defaultId);
  if (entry === undefined) throw new Error(`defaultId ${defaultId} has no entry`);
  return entry;
}
