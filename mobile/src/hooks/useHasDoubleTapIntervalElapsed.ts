import { useEffect, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '../theme/tokens';

/**
 * Returns false for a moment after mounting. A control can appear at the position of the one that
 * opened it, where it would receive the second tap of a double tap.
 */
export function useHasDoubleTapIntervalElapsed(): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return hasElapsed;
}
