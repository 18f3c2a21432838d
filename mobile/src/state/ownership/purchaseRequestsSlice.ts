import type { EndpointRequest } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { eventQueued } from '../outbox/outboxSlice';

type PurchaseRequest = EndpointRequest<'purchase'>;

/** The requests that the server has not confirmed, at most one for each item. */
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
  extraReducers: builder => {
    // After the user spends a gift, a purchase of it is a new purchase and not a retry.
    builder.addCase(eventQueued, (requests, { payload: { event } }) => {
      const index = requests.findIndex(({ itemId }) => itemId === event.itemId);
      if (index !== -1) requests.splice(index, 1);
    });
  },
  selectors: {
    selectPurchaseRequest: (requests, itemId: string) =>
      requests.find(request => request.itemId === itemId),
  },
});

export const { purchaseConfirmed, purchaseRequested } = purchaseRequestsSlice.actions;
export const { selectPurchaseRequest } = purchaseRequestsSlice.selectors;
