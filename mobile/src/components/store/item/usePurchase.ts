import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useCallEndpoint } from '../../../hooks/useCallEndpoint';

/**
 * Returns the function that buys an item. A request that failed can still have been charged, so an
 * item keeps its `requestId` until the server confirms the purchase.
 */
export function usePurchase(): (itemId: string) => Promise<void> {
  const callEndpoint = useCallEndpoint();
  const requestIdsByItemId = useRef(new Map<string, string>());

  return async itemId => {
    const requestId = requestIdsByItemId.current.get(itemId) ?? createUuid();
    requestIdsByItemId.current.set(itemId, requestId);
    await callEndpoint('purchase', { itemId, requestId });
    requestIdsByItemId.current.delete(itemId);
  };
}
