import type { EndpointRequest } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { ownershipSlice } from '../sync/ownershipSlice';

export type PurchaseRequest = EndpointRequest<'purchase'>;

/** The requests that no reply or ownership document has confirmed, at most one for each item. */
const initialState: PurchaseRequest[] = [];

export const purchaseRequestsSlice = createSlice({
  name: 'purchaseRequests',
  initialState,
  reducers: {
    purchaseRequested(requests, { payload: request }: PayloadAction<PurchaseRequest>) {
      return [...requests.filter(({ itemId }) => itemId !== request.itemId), request];
    },
    purchaseConfirmed(requests, { payload: request }: PayloadAction<PurchaseRequest>) {
      return requests.filter(({ requestId }) => requestId !== request.requestId);
    },
  },
  extraReducers: builder =>
    builder.addCase(ownershipSlice.updateReceived, (requests, { payload: { documents } }) => {
      if (requests.length === 0) return requests;
      const appliedIds = documents.flatMap(({ appliedClientIds }) => appliedClientIds);
      return requests.filter(({ requestId }) => !appliedIds.includes(requestId));
    }),
  selectors: {
    selectPurchaseRequest: (requests, itemId: string) =>
      requests.find(request => request.itemId === itemId),
  },
});

export const { purchaseConfirmed, purchaseRequested } = purchaseRequestsSlice.actions;
export const { selectPurchaseRequest } = purchaseRequestsSlice.selectors;
