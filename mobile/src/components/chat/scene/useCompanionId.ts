import { useEffect, useReducer } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../state/hooks';
import { selectCompanion } from '../../../state/timeline/companionSelectors';

/** Returns the item id of the companion of `userId`, and renders again when that expires. */
export function useCompanionId(conversationId: string, userId: string): string | null {
  const [renderCount, forceRender] = useReducer((count: number) => count + 1, 0);
  const companion = useAppSelector(
    state => selectCompanion(state, conversationId, userId),
    shallowEqual,
  );

  // `renderCount` restarts a timeout that fired before the device's clock reached `expiresAt`.
  useEffect(() => {
    if (companion === null) return;
    const timeoutId = setTimeout(forceRender, companion.expiresAt - Date.now());
    return () => clearTimeout(timeoutId);
  }, [companion, renderCount]);

  return companion?.itemId ?? null;
}
