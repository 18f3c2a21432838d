import type { CoinLedgerDocument } from '@poppet/core';
import type { Page, PageCursor, WithId } from '../../api/firebaseClient';
import { defineRequest, requestApi } from '../requests/requestApi';
import { selectUserId } from '../session/sessionSlice';

export type LedgerEntry = WithId<CoinLedgerDocument>;

export const { useGetCoinLedgerInfiniteQuery } = requestApi.injectEndpoints({
  endpoints: build => ({
    // `balance` is the cache key: a new balance means a new entry, so the ledger loads again.
    getCoinLedger: build.infiniteQuery<Page<LedgerEntry>, { balance: number }, PageCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => (page.hasOlder ? page.documents.at(-1) : undefined),
      },
      ...defineRequest(({ pageParam }, { firebaseClient: { queries }, getState }) =>
        queries.getCoinLedgerPage(selectUserId(getState()), pageParam ?? undefined),
      ),
    }),
  }),
});
