import { v4 as createUuid } from 'uuid';
import { requireConnection } from '../session/requireConnection';
import type { AppThunk } from '../store';
import { selectIsPurchaseApplied } from './ownershipSelectors';
import {
  purchaseConfirmed,
  purchaseRequested,
  selectPurchaseRequest,
  type PurchaseRequest,
} from './purchaseRequestsSlice';

/** Returns the unconfirmed request for `itemId`, which can have been charged, or else a new one. */
export function preparePurchase(itemId: string): AppThunk<PurchaseRequest> {
  return (_dispatch, getState) =>
    selectPurchaseRequest(getState(), itemId) ?? { itemId, requestId: createUuid() };
}

/** The server charges `request` once, however often it is sent. */
export function purchaseItem(request: PurchaseRequest): AppThunk {
  return async (dispatch, getState, { firebaseClient }) => {
    requireConnection(getState());
    dispatch(purchaseRequested(request));
    try {
      await firebaseClient.callEndpoint('purchase', request);
    } catch (error) {
      // The listener can report a purchase whose reply is lost.
      if (!selectIsPurchaseApplied(getState(), request.requestId)) throw error;
    }
    dispatch(purchaseConfirmed(request));
  };
}
