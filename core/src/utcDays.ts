const DAY_MS = 86_400_000;

/** Returns the number of whole days from 1 January 1970 (UTC) to `timeMs`. */
export function getUtcDay(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS);
}

export function getUtcDayStartMs(utcDay: number): number {
  return utcDay * DAY_MS;
}
