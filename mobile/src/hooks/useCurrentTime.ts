import { useEffect, useState } from 'react';

const ONE_MINUTE_MS = 60_000;

/** Returns the device time in milliseconds, refreshed every `intervalMs`. */
export function useCurrentTime(intervalMs = ONE_MINUTE_MS): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return currentTime;
}
