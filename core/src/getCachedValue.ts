/** A `Map`, a `WeakMap` or a `QuickLRU`. */
interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** On a cache miss, stores and returns the result of `createValue`. */
export function getCachedValue<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;

  const value = createValue();
  cache.set(key, value);
  return value;
}
