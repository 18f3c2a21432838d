function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/**
 * Returns a value equal to `next` that reuses each unchanged part of `previous`, so that memoized
 * components skip it. RTK Query has this function, but Metro would bundle all of RTK Query.
 */
export function shareStructure<Value>(previous: unknown, next: Value): Value {
  if (!isObject(previous) || !isObject(next)) return next;

  const fields = Object.entries(next).map(
    ([key, value]) => [key, shareStructure(previous[key], value)] as const,
  );
  const isUnchanged =
    fields.length === Object.keys(previous).length &&
    fields.every(([key, value]) => value === previous[key]);
  if (isUnchanged) return previous as Value;

  return (
    Array.isArray(next) ? fields.map(([, value]) => value) : Object.fromEntries(fields)
  ) as Value;
}
