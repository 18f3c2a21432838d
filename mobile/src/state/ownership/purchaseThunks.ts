import { v4 as createUuid } from 'uuid';
import { requireConnection } from '../session/requireConnection';
import type { AppThunk } from '../store';
import {
  purchaseConfirmed,
  purchaseRequested,
  selectPurchaseRequest,
} from './purchaseRequestsSlice';

/** A request that failed can still have been charged, so the next attempt reuses its `requestId`. */
export function purchaseItem(itemId: string): AppThunk {
  return async (dispatch, getState, { firebaseClient }) => {
    requireConnection(getState());
    const request = selectPurchaseRequest(getState(), itemId) ?? {
      itemId,
      requestId: createUuid(),
    };
    dispatch(purchaseRequested(request));
    await firebaseClient.callEndpoint('purchase', request);
    dispatch(purchaseConfirmed(request));
  };
}
