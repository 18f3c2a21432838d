const HOUR_MS = 3_600_000;

/** Runs every save and retry. `jest.runAllTimers` would never end, because the daily reward recurs. */
export function runSessionTimers() {
  return jest.advanceTimersByTimeAsync(HOUR_MS);
}
